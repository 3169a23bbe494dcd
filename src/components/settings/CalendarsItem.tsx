import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { filterShownCalendars } from '@/domain/visibleEvent';
import { useCalendarAccess } from '@/state/calendarAccess';
import { useSetting } from '@/state/settings';

function useCalendarSummary(): string | undefined {
  const { permission, calendars } = useCalendarAccess();
  const shownCount = filterShownCalendars(calendars, useSetting('hiddenCalendarIds')).length;
  if (permission === null) return undefined;
  if (permission !== 'granted') return 'Access is off';
  return calendars.length === 0 ? 'None' : `${shownCount} of ${calendars.length} shown`;
}

export function CalendarsItem(): ReactNode {
  const navigation = useNavigation();
  const summary = useCalendarSummary();
  return (
    <ListItem
      icon="layers-outline"
      title="Calendars"
      value={summary}
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  );
}
