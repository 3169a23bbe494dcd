import type { WidgetPublisher } from '@/services/widgetPublisher';

type Snapshot = Parameters<WidgetPublisher['publish']>[0];

export class FakeWidgetPublisher implements WidgetPublisher {
  shouldFail = false;
  snapshot: Snapshot | null = null;

  async publish(snapshot: Snapshot): Promise<void> {
    if (this.shouldFail) throw new Error('shouldFail is set, so the snapshot was not published');
    this.snapshot = snapshot;
  }
}
