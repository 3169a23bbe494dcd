export interface WidgetPublisher {
  publish(snapshot: unknown): Promise<void>;
}
