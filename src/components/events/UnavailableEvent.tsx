import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CalendarAccessBanner } from '@/components/ui/CalendarAccessBanner';
import { EmptyView } from '@/components/ui/EmptyView';
import { LoadingSkeleton } from '@/components/ui/LoadingSkeleton';
import { useAppContext } from '@/state/appContext';
import { refreshCalendarData, useCalendarAccess } from '@/state/calendarAccess';

interface UnavailableEventProps {
  isMissing: boolean;
  isError: boolean;
}

const PLACEHOLDER_HEIGHTS = [56, 120, 168];

/** The body of a screen whose event is loading, unreadable or gone. */
export function UnavailableEvent({ isMissing, isError }: UnavailableEventProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const { permission } = useCalendarAccess();

  if (permission !== null && permission !== 'granted') {
    return <CalendarAccessBanner message="Turn it on to see this event." />;
  }
  if (isMissing) {
    return (
      <EmptyView
        icon="calendar-clear-outline"
        title="This event is no longer here"
        message="It was deleted or moved to another time, probably in another app."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (isError) {
    return (
      <EmptyView
        icon="alert-circle-outline"
        title="This event couldn’t be read"
        message="The phone’s calendar didn’t answer. Nothing was changed."
        action={{ label: 'Try again', onPress: () => void refreshCalendarData(context) }}
      />
    );
  }
  return PLACEHOLDER_HEIGHTS.map((height) => <LoadingSkeleton key={height} height={height} />);
}
