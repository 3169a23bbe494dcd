import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

export interface WidgetPublisher {
  /** Replaces everything that the home screen widgets have stored. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
