import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { CalendarAccessBanner } from '@/components/ui/CalendarAccessBanner';
import { useAppContext } from '@/state/appContext';
import { useCalendarAccess } from '@/state/calendarAccess';
import { createCalendar, useTargetCalendars } from '@/state/events/targetCalendars';

import { useCalendarAction } from '../useCalendarAction';

/** Says why the editor has no calendar to save to, and offers the way to one. */
export function TargetBanner(): ReactNode {
  const context = useAppContext();
  const { permission } = useCalendarAccess();
  const { defaultCalendar } = useTargetCalendars('planned');
  const runAction = useCalendarAction();

  async function createPlannedCalendar(): Promise<void> {
    await createCalendar(context, 'planned');
  }

  if (permission !== 'granted') return <CalendarAccessBanner message="Turn it on to save this event." />;
  return (
    !defaultCalendar && (
      <Banner
        icon="calendar-clear-outline"
        title="No calendar to save to"
        message="Hourworth can create one on this phone."
        action={{
          label: 'Create calendar',
          onPress: () => runAction(createPlannedCalendar, 'Couldn’t create a calendar'),
        }}
      />
    )
  );
}
