import { getCalendarPage } from '@/domain/calendarPage';
import { getResizedAnchorDate } from '@/domain/monthResize';
import { useAppContext } from '@/state/appContext';
import { getCalendarViewStore, usePageOptions } from '@/state/calendarView';
import { useUpdateSettings } from '@/state/settings';

/** Returns a function that saves the number of weeks and keeps the selected date in view, or returns false. */
export function useSetWeekCount(): (weekCount: number) => boolean {
  const viewStore = getCalendarViewStore(useAppContext());
  const pageOptions = usePageOptions();
  const updateSettings = useUpdateSettings();

  return (weekCount) => {
    if (weekCount === pageOptions.monthWeeks) return true;
    if (!updateSettings({ monthWeeks: weekCount })) return false;

    const { anchorDate, selectedDate, actions } = viewStore.getState();
    const { firstDate } = getCalendarPage(anchorDate, pageOptions).visibleRange;
    actions.goToDate(getResizedAnchorDate({ firstDate, selectedDate, weekCount }));
    actions.selectDate(selectedDate);
    return true;
  };
}
