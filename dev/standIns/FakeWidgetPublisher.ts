import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import type { WidgetPublisher } from '@/services/widgetPublisher';

export class FakeWidgetPublisher implements WidgetPublisher {
  shouldFail = false;
  publishCount = 0;
  snapshot: WidgetSnapshot | null = null;

  async publish(snapshot: WidgetSnapshot): Promise<void> {
    if (this.shouldFail) throw new Error('shouldFail is set, so the snapshot was not published');
    this.publishCount++;
    this.snapshot = snapshot;
  }
}
