import { filterEventsByRange, getEventDateRange, type EventTiming } from '@/domain/calendarEvent';
import { getCalendarPage } from '@/domain/calendarPage';

import type { AppContextValue } from '../appContext';
import { getCalendarViewStore } from '../calendarView';
import { getSettingsStore } from '../settings';

/** Turns the calendar to the event's first date, unless the visible page already shows the event. */
export function revealEvent(context: AppContextValue, timing: EventTiming): void {
  const { anchorDate, actions } = getCalendarViewStore(context).getState();
  const { lastView: view, firstWeekday, monthWeeks } = getSettingsStore(context).getState().settings;
  const { visibleRange } = getCalendarPage(anchorDate, { view, firstWeekday, monthWeeks });
  if (filterEventsByRange([timing], visibleRange).length === 0)
    actions.goToDate(getEventDateRange(timing).firstDate);
}
