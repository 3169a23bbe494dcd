import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { addPages, getCalendarPage, type CalendarPage, type PageOptions } from '@/domain/calendarPage';
import { isDateInRange, type LocalDate } from '@/domain/localDate';
import type { CalendarView } from '@/domain/settings';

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
  turnPage: (pageCount: number) => void;
  setView: (view: CalendarView) => void;
}

interface CalendarViewState {
  selectedDate: LocalDate;
  /** The date from which the visible page is derived; see `getCalendarPage`. */
  anchorDate: LocalDate;
  /** Increases whenever the timeline is asked to scroll to the current time. */
  todayRequestCount: number;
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
    if (view) settingsStore.getState().updateSettings({ lastView: view });
  }

  // A calendar that shows today keeps showing today after midnight.
  clockStore.subscribe(({ today }, previous) => {
    if (today !== previous.today && get().selectedDate === previous.today) goToDate(today);
  });

  return {
    selectedDate: clockStore.getState().today,
    anchorDate: clockStore.getState().today,
    todayRequestCount: 0,
    actions: {
      goToDate,
      goToToday: () => {
        goToDate(clockStore.getState().today);
        set({ todayRequestCount: get().todayRequestCount + 1 });
      },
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
