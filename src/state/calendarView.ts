import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { addPages, getCalendarPage, type CalendarPage, type PageOptions } from '@/domain/calendarPage';
import { isDateInRange, type LocalDate } from '@/domain/localDate';
import type { CalendarView } from '@/domain/settings';
import { getMinuteOfDay } from '@/domain/time';

import { defineStore, useAppContext, type AppContextValue } from './appContext';
import { getClockStore } from './clock';
import { getSettingsStore, useSetting } from './settings';

interface CalendarViewActions {
  /** Selects `date` and shows its page, in `view` if one is given. */
  goToDate: (date: LocalDate, view?: CalendarView) => void;
  /** Selects today and scrolls the timeline to the current time. */
  goToToday: () => void;
  /** Selects a date of the visible page without moving the page. */
  selectDate: (date: LocalDate) => void;
  /** Scrolls the timeline to `minuteOfDay`, unless that is in view. */
  revealMinute: (minuteOfDay: number) => void;
  turnPage: (pageCount: number) => void;
  setView: (view: CalendarView) => void;
}

export interface ScrollRequest {
  minuteOfDay: number;
  /** False leaves a timeline that already shows `minuteOfDay` as it is. */
  isForced: boolean;
}

interface CalendarViewState {
  selectedDate: LocalDate;
  /** The date from which the visible page is derived; see `getCalendarPage`. */
  anchorDate: LocalDate;
  /** The latest request to scroll the timeline. Each request is a new object. */
  scrollRequest: ScrollRequest | null;
  actions: CalendarViewActions;
}

function getPageOptions(context: AppContextValue): PageOptions {
  const { lastView, firstWeekday, monthWeeks } = getSettingsStore(context).getState().settings;
  return { view: lastView, firstWeekday, monthWeeks };
}

export const getCalendarViewStore = defineStore<CalendarViewState>((context, set, get) => {
  const clockStore = getClockStore(context);
  const settingsStore = getSettingsStore(context);

  function goToDate(date: LocalDate, view?: CalendarView): void {
    set({ selectedDate: date, anchorDate: date });
    if (view) settingsStore.getState().setLastView(view);
  }

  function goToToday(): void {
    const { today, nowMs } = clockStore.getState();
    goToDate(today);
    set({ scrollRequest: { minuteOfDay: getMinuteOfDay(nowMs), isForced: true } });
  }

  // A calendar that shows today keeps showing today after midnight.
  clockStore.subscribe(({ today }, previous) => {
    if (today !== previous.today && get().selectedDate === previous.today) goToToday();
  });
  // Another first weekday can move the selected date to another week.
  settingsStore.subscribe(({ settings }, previous) => {
    if (settings.firstWeekday !== previous.settings.firstWeekday) goToDate(get().selectedDate);
  });

  return {
    selectedDate: clockStore.getState().today,
    anchorDate: clockStore.getState().today,
    scrollRequest: null,
    actions: {
      goToDate,
      goToToday,
      revealMinute: (minuteOfDay) => set({ scrollRequest: { minuteOfDay, isForced: false } }),
      selectDate: (date) => set({ selectedDate: date }),
      turnPage: (pageCount) => {
        const options = getPageOptions(context);
        const anchorDate = addPages(get().anchorDate, pageCount, options);
        const selectedDate = addPages(get().selectedDate, pageCount, options);
        // A day of a neighboring month can be selected, and a month later it is on neither page.
        const { totalRange } = getCalendarPage(anchorDate, options);
        set({
          anchorDate,
          selectedDate: isDateInRange(selectedDate, totalRange) ? selectedDate : totalRange.firstDate,
        });
      },
      setView: (view) => goToDate(get().selectedDate, view),
    },
  };
});

export function useSelectedDate(): LocalDate {
  return useStore(getCalendarViewStore(useAppContext()), (state) => state.selectedDate);
}

export function useAnchorDate(): LocalDate {
  return useStore(getCalendarViewStore(useAppContext()), (state) => state.anchorDate);
}

export function useCalendarViewActions(): CalendarViewActions {
  return getCalendarViewStore(useAppContext()).getState().actions;
}

/** Follows the chosen view in a background render, so that the view switcher responds before the grid is built. */
export function useRenderedView(): CalendarView {
  return useDeferredValue(useSetting('lastView'));
}

export function usePageOptions(): PageOptions {
  const view = useRenderedView();
  const firstWeekday = useSetting('firstWeekday');
  const monthWeeks = useSetting('monthWeeks');
  return { view, firstWeekday, monthWeeks };
}

/** Returns the current page at the time of the call, which can be ahead of the last render. */
export function getCurrentPage(context: AppContextValue): CalendarPage {
  return getCalendarPage(getCalendarViewStore(context).getState().anchorDate, getPageOptions(context));
}

export function useCurrentPage(): CalendarPage {
  return getCalendarPage(useAnchorDate(), usePageOptions());
}

/** Returns the date that names the page: the selected one, unless that is a neighboring month's. */
export function usePageDate(): LocalDate {
  const selectedDate = useSelectedDate();
  const { totalRange } = useCurrentPage();
  return isDateInRange(selectedDate, totalRange) ? selectedDate : totalRange.firstDate;
}
