import type { LocalNotification, Notifications } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permissionStatus';

import { Emitter } from './Emitter';

export class FakeNotifications implements Notifications {
  permission: PermissionStatus = 'undetermined';
  permissionResponse: PermissionStatus = 'granted';
  requestCount = 0;
  launchUrl: string | null = null;
  scheduled: readonly LocalNotification[] = [];
  readonly taps = new Emitter<string>();

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.requestCount++;
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async replaceScheduled(notifications: readonly LocalNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  getLaunchUrl(): string | null {
    return this.launchUrl;
  }

  subscribeToTaps(listener: (url: string) => void): () => void {
    return this.taps.subscribe(listener);
  }
}
