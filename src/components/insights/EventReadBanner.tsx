import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAppContext } from '@/state/appContext';
import { refreshCalendarData } from '@/state/calendarAccess';
import type { EventScan } from '@/state/eventScan';

/** Renders only when `scan` lacks some or all events. */
export function EventReadBanner({ scan }: { scan: EventScan<unknown> }): ReactNode {
  const context = useAppContext();
  if (!scan.isError && !scan.hasFailedCalendars) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title={scan.isError ? 'Your events couldn’t be read' : 'A calendar couldn’t be read'}
      message={scan.isError ? 'The phone’s calendar didn’t answer.' : 'Its events are missing here.'}
      action={{ label: 'Try again', onPress: () => void refreshCalendarData(context) }}
    />
  );
}
