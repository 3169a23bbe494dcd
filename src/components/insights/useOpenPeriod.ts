import { StackActions, useNavigation } from '@react-navigation/native';

import type { LocalDate } from '@/domain/localDate';
import type { CalendarView } from '@/domain/settings';
import { useCalendarViewActions } from '@/state/calendarView';

/** Returns a function that goes back to the Calendar tab and shows `date` in `view`. */
export function useOpenPeriod(): (date: LocalDate, view: CalendarView) => void {
  const navigation = useNavigation();
  const { goToDate } = useCalendarViewActions();
  return (date, view) => {
    goToDate(date, view);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar' }));
  };
}
