import type { ReactNode } from 'react';

import { useServices } from '@/state/appContext';
import { useNotificationPermission } from '@/state/notificationPermission';

import { Banner } from './Banner';

/** Renders only after the user has denied notifications. `message` says what that means for the reminder. */
export function NotificationBanner({ message }: { message: string }): ReactNode {
  const { links } = useServices();
  const { isDenied } = useNotificationPermission();
  return (
    isDenied && (
      <Banner
        icon="notifications-off-outline"
        title="Notifications are off"
        message={message}
        action={{ label: 'Open Settings', onPress: () => void links.openAppSettings() }}
      />
    )
  );
}
