export function useWidgetPublishing(): void {}
