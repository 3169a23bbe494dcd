import type { ReactNode } from 'react';

import { useAppContext } from '@/state/appContext';
import { requestCalendarAccess, useCalendarAccess } from '@/state/calendarAccess';
import { useShowToast } from '@/state/toast';

import { Banner } from './Banner';

/** Renders only while calendar access is not granted. */
export function CalendarAccessBanner({ message }: { message: string }): ReactNode {
  const context = useAppContext();
  const showToast = useShowToast();
  const { permission } = useCalendarAccess();
  if (permission === null || permission === 'granted') return null;

  function requestAccess(): void {
    requestCalendarAccess(context).catch(() => showToast('Couldn’t ask for calendar access. Try again.'));
  }

  // The system settings have no calendar switch for an app that has never asked.
  const action =
    permission === 'denied'
      ? { label: 'Open Settings', onPress: () => void context.services.links.openAppSettings() }
      : { label: 'Allow access', onPress: requestAccess };
  return (
    <Banner icon="lock-closed-outline" title="Calendar access is off" message={message} action={action} />
  );
}
