import { useEffect, useRef } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import { useCalendarViewActions } from '@/state/calendarView';

/** Returns a press handler that selects a date at once, and opens its day view on a second press soon after. */
export function useDayPress(): (date: LocalDate) => void {
  const { selectDate, goToDate } = useCalendarViewActions();
  const lastPressedDateRef = useRef<LocalDate | null>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return (date) => {
    if (lastPressedDateRef.current === date) {
      goToDate(date, 'day');
      return;
    }
    selectDate(date);
    lastPressedDateRef.current = date;
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      lastPressedDateRef.current = null;
    }, DOUBLE_TAP_TIMEOUT_MS);
  };
}
