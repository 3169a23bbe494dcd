import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { CalendarAccessBanner } from '@/components/ui/CalendarAccessBanner';
import { useAppContext } from '@/state/appContext';
import { refreshCalendarData, useCalendarAccess } from '@/state/calendarAccess';
import { useCurrentPage, useRenderedView } from '@/state/calendarView';
import { useSetting, useUpdateSettings } from '@/state/settings';
import { useVisibleEvents } from '@/state/visibleEvents';

/** The most urgent of: access is off, a read failed, and the one-time gesture hint. */
export function CalendarNotice(): ReactNode {
  const context = useAppContext();
  const updateSettings = useUpdateSettings();
  const { permission, calendars } = useCalendarAccess();
  const { isError, failedCalendarIds } = useVisibleEvents(useCurrentPage().visibleRange);
  const hasDismissedHint = useSetting('hasDismissedGestureHint');
  const isTimeline = useRenderedView() !== 'month';

  if (permission === 'denied' || permission === 'undetermined') {
    return <CalendarAccessBanner message="Todos still work." />;
  }
  if (isError || failedCalendarIds.length > 0) {
    const failedTitles = calendars
      .filter(({ id }) => failedCalendarIds.includes(id))
      .map(({ title }) => title);
    return (
      <Banner
        icon="warning-outline"
        title="Some events are missing"
        message={`${isError ? 'Your calendars' : failedTitles.join(', ')} couldn’t be read.`}
        action={{ label: 'Try again', onPress: () => void refreshCalendarData(context) }}
      />
    );
  }
  return (
    isTimeline &&
    !hasDismissedHint && (
      <Banner
        isInformational
        icon="hand-left-outline"
        title="Hold, then drag"
        message="Draw a new event on the timeline, or move one."
        action={{ label: 'Got it', onPress: () => updateSettings({ hasDismissedGestureHint: true }) }}
      />
    )
  );
}
