import type { ReactNode } from 'react';

import { CalendarAccountList, type CalendarListMode } from '@/components/settings/CalendarAccountList';
import { CalendarAccessBanner } from '@/components/ui/CalendarAccessBanner';
import { EmptyView } from '@/components/ui/EmptyView';
import { LoadingSkeleton } from '@/components/ui/LoadingSkeleton';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppContext } from '@/state/appContext';
import { refreshCalendarData, useCalendarAccess } from '@/state/calendarAccess';

const SKELETON_HEIGHTS = [36, 168, 112];

function CalendarSettingsContent({ initialMode }: { initialMode: CalendarListMode }): ReactNode {
  const context = useAppContext();
  const { permission, calendars, isLoading, isError } = useCalendarAccess();
  const refreshCalendars = (): void => void refreshCalendarData(context);

  if (isLoading) return SKELETON_HEIGHTS.map((height) => <LoadingSkeleton key={height} height={height} />);
  if (calendars.length > 0) return <CalendarAccountList calendars={calendars} initialMode={initialMode} />;
  if (isError) {
    return (
      <EmptyView
        icon="alert-circle-outline"
        title="Your calendars couldn’t be read"
        message="Your phone didn’t answer this time. Nothing was changed."
        action={{ label: 'Try again', onPress: refreshCalendars }}
      />
    );
  }
  if (permission !== 'granted') {
    return (
      <>
        <CalendarAccessBanner message="Todos still work." />
        <EmptyView
          icon="layers-outline"
          title="Your calendars belong here"
          message="Once access is on, you can choose which calendars show and how their time counts."
        />
      </>
    );
  }
  return (
    <EmptyView
      icon="layers-outline"
      title="No calendars on this phone"
      message="Add an account in your phone’s settings, or create an event and Hourworth will offer to make a calendar for it."
      action={{ label: 'Check again', onPress: refreshCalendars }}
    />
  );
}

export function CalendarSettingsScreen({ route }: RootScreenProps<'CalendarSettings'>): ReactNode {
  return (
    <ScreenLayout header={<BackHeader title="Calendars" />}>
      <CalendarSettingsContent initialMode={route.params?.mode ?? 'filters'} />
    </ScreenLayout>
  );
}
