import { filterEventsByRange, getEventDateRange, type EventTiming } from '@/domain/calendarEvent';
import { isDateInRange } from '@/domain/localDate';
import { getMinuteOfDay } from '@/domain/time';

import type { AppContextValue } from '../appContext';
import { getCalendarViewStore, getCurrentPage } from '../calendarView';
import { getSettingsStore } from '../settings';

/** Brings an event into view: its page, its day's list in the month view, and its start on the timeline. */
export function revealEvent(context: AppContextValue, timing: EventTiming): void {
  const { selectedDate, actions } = getCalendarViewStore(context).getState();
  const { firstDate } = getEventDateRange(timing);
  const { visibleRange } = getCurrentPage(context);
  const isMonthView = getSettingsStore(context).getState().settings.lastView === 'month';
  const shownRange = isMonthView ? { firstDate: selectedDate, lastDate: selectedDate } : visibleRange;

  if (filterEventsByRange([timing], shownRange).length === 0) {
    const isOnPage = isDateInRange(firstDate, visibleRange);
    if (isOnPage) actions.selectDate(firstDate);
    else actions.goToDate(firstDate);
  }
  if (!timing.isAllDay) actions.revealMinute(getMinuteOfDay(timing.startMs));
}
