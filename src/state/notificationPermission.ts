import { useQuery } from '@tanstack/react-query';

import { useAppContext } from './appContext';
import { getSettingsStore, useSetting } from './settings';

export const NOTIFICATION_PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** True only after the user has been asked: Android reports a denial before the first request too. */
  isDenied: boolean;
  /** Shows the system prompt, unless the app has shown it before. Call it when the user sets a reminder. */
  requestOnce: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const context = useAppContext();
  const { notifications } = context.services;
  const hasRequested = useSetting('hasRequestedNotifications');
  const { data: permission } = useQuery({
    queryKey: NOTIFICATION_PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  async function requestOnce(): Promise<void> {
    const { settings, updateSettings } = getSettingsStore(context).getState();
    if (settings.hasRequestedNotifications) return;
    context.queryClient.setQueryData(
      NOTIFICATION_PERMISSION_QUERY_KEY,
      await notifications.requestPermission(),
    );
    updateSettings({ hasRequestedNotifications: true });
  }

  return { isDenied: hasRequested && permission === 'denied', requestOnce };
}
