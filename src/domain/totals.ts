import type { EventTiming } from './calendarEvent';
import { calculateCost, type HourlyRate } from './cost';
import { findDayIndex, getDayBoundaries } from './dayBoundaries';
import { listDates, type DateRange, type LocalDate } from './localDate';
import { getElapsedMinutes } from './time';
import type { CalendarRole } from './visibleEvent';

type CountableEvent = EventTiming & { role: CalendarRole };

export interface Total {
  minutes: number;
  /** In minor units; 0 when the rate is null. */
  cost: number;
}

export interface RoleTotals {
  planned: Total;
  tracked: Total;
}

export interface DayTotals extends RoleTotals {
  date: LocalDate;
}

export interface RangeTotals extends RoleTotals {
  days: DayTotals[];
}

/** Returns the cost of `durationMinutes` in minor units, or null when `rate` is null. */
export function getDurationCost(durationMinutes: number, rate: HourlyRate | null): number | null {
  return (
    rate &&
    calculateCost({
      hourlyValueHundredths: rate.hourlyValueHundredths,
      currency: rate.currency,
      durationMinutes,
    })
  );
}

/** Returns the whole cost of `event` in minor units, or null when it shows none. */
export function getEventCost(event: CountableEvent, rate: HourlyRate | null): number | null {
  if (event.isAllDay || event.role === 'notCounted') {
    return null;
  }
  return getDurationCost(Math.max(0, getElapsedMinutes(event.startMs, event.endMs)), rate);
}

function createRoleTotals(): RoleTotals {
  return { planned: { minutes: 0, cost: 0 }, tracked: { minutes: 0, cost: 0 } };
}

/**
 * The source of every total in the app. An event that crosses midnight adds to each day the difference of its
 * rounded cumulative cost, so the parts sum to its whole cost and the last day takes the rounding remainder.
 */
export function calculateTotals(
  events: readonly CountableEvent[],
  range: DateRange,
  rate: HourlyRate | null,
): RangeTotals {
  const dates = listDates(range);
  const boundaries = getDayBoundaries(dates);
  const totals = { ...createRoleTotals(), days: dates.map((date) => ({ date, ...createRoleTotals() })) };

  for (const event of events) {
    if (event.isAllDay || event.role === 'notCounted' || event.endMs <= event.startMs) continue;

    for (let dayIndex = findDayIndex(boundaries, event.startMs); ; dayIndex++) {
      const boundary = boundaries[dayIndex];
      const day = totals.days[dayIndex];
      if (!boundary || !day || boundary.startMs >= event.endMs) break;

      const minutesBefore = getElapsedMinutes(event.startMs, Math.max(event.startMs, boundary.startMs));
      const minutesAfter = getElapsedMinutes(event.startMs, Math.min(event.endMs, boundary.endMs));
      const cost = (getDurationCost(minutesAfter, rate) ?? 0) - (getDurationCost(minutesBefore, rate) ?? 0);
      day[event.role].minutes += minutesAfter - minutesBefore;
      day[event.role].cost += cost;
      totals[event.role].minutes += minutesAfter - minutesBefore;
      totals[event.role].cost += cost;
    }
  }
  return totals;
}
