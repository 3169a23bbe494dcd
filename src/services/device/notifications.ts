import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permissionStatus';

import { isRuntimeTimeZoneStale } from './runtimeTimeZone';

const CHANNEL_ID = 'todo-reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Todo reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Android 13 and later report `denied` before the first request too. */
function toPermissionStatus({ status }: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  return status;
}

function getResponseUrl(response: ExpoNotifications.NotificationResponse | null): string | null {
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Native code delivers the latest tap again after a restart, which is right only for that of a zone change. */
function clearDeliveredTap(): void {
  if (!isRuntimeTimeZoneStale()) ExpoNotifications.clearLastNotificationResponse();
}

/** Replaces the pending notification with the same `id`, if there is one. */
function scheduleNotification({ id, title, body, fireAtMs, url }: LocalNotification): Promise<string> {
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

/** Cancels only the obsolete notifications, so that a run that is cut short leaves the others pending. */
async function replacePending(notifications: readonly LocalNotification[]): Promise<void> {
  await createAndroidChannel();
  const nextIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!nextIds.has(identifier)) await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const notification of notifications) {
    // iOS rejects a date that has passed.
    if (notification.fireAtMs > Date.now()) await scheduleNotification(notification);
  }
}

export function createDeviceNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastReplacement = Promise.resolve();

  return {
    getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermissionStatus(
        await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },

    replaceScheduled(notifications) {
      // Two replacements that overlapped would leave a mix of both lists.
      const runReplacement = (): Promise<void> => replacePending(notifications);
      lastReplacement = lastReplacement.then(runReplacement, runReplacement);
      return lastReplacement;
    },

    getLaunchUrl() {
      const url = getResponseUrl(ExpoNotifications.getLastNotificationResponse());
      clearDeliveredTap();
      return url;
    },

    subscribeToTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
        clearDeliveredTap();
        const url = getResponseUrl(response);
        if (url !== null) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
