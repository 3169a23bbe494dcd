import type { PermissionStatus } from './permissionStatus';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAtMs: number;
  /** The app link that a tap on the notification opens. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Makes `notifications` the only pending notifications. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Returns the `url` of the notification whose tap launched the app, or null. */
  getLaunchUrl(): string | null;
  subscribeToTaps(listener: (url: string) => void): () => void;
}
