import type { EventTiming } from '@/domain/calendarEvent';
import {
  addDays,
  fromEpochDay,
  toEpochDay,
  toInstantMs,
  toLocalDate,
  type LocalDate,
} from '@/domain/localDate';
import { normalizeNumberText } from '@/domain/numberText';
import { MS_PER_DAY, MS_PER_SECOND } from '@/domain/time';

import type { NativeDate, NativeEventData } from './calendarProvider';

/** iOS stores an all-day event at midnights of the device zone, Android at UTC midnights. */
export type AllDayZone = 'device' | 'utc';

/** Android formats dates with the digits of the device locale. */
export function parseInstantMs(date: NativeDate): number {
  if (typeof date !== 'string') {
    return date.getTime();
  }
  return Date.parse(date) || Date.parse(normalizeNumberText(date));
}

/** The only text form that the native parsers of both platforms accept. */
export function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

function toAllDayDate(instantMs: number, allDayZone: AllDayZone): LocalDate {
  return allDayZone === 'utc' ? fromEpochDay(Math.floor(instantMs / MS_PER_DAY)) : toLocalDate(instantMs);
}

export function readTiming(event: NativeEventData, allDayZone: AllDayZone): EventTiming {
  const startMs = parseInstantMs(event.startDate);
  const endMs = Math.max(startMs, parseInstantMs(event.endDate));
  if (!event.allDay) {
    return { isAllDay: false, startMs, endMs };
  }
  return {
    isAllDay: true,
    firstDate: toAllDayDate(startMs, allDayZone),
    lastDate: toAllDayDate(Math.max(startMs, endMs - 1), allDayZone),
  };
}

/** Calendar accounts store whole seconds, and an occurrence is identified by its exact start. */
export function truncateToSeconds(timing: EventTiming): EventTiming {
  const truncate = (instantMs: number): number => Math.floor(instantMs / MS_PER_SECOND) * MS_PER_SECOND;
  return timing.isAllDay
    ? timing
    : { isAllDay: false, startMs: truncate(timing.startMs), endMs: truncate(timing.endMs) };
}

function getStoredBounds(timing: EventTiming, allDayZone: AllDayZone): { startMs: number; endMs: number } {
  if (!timing.isAllDay) {
    return timing;
  }
  const nextDate = addDays(timing.lastDate, 1);
  if (allDayZone === 'utc') {
    return { startMs: toEpochDay(timing.firstDate) * MS_PER_DAY, endMs: toEpochDay(nextDate) * MS_PER_DAY };
  }
  // EventKit reads an end at the next midnight as one more day.
  return { startMs: toInstantMs(timing.firstDate), endMs: toInstantMs(nextDate) - MS_PER_SECOND };
}

export function toNativeDates(
  timing: EventTiming,
  allDayZone: AllDayZone,
): { startDate: string; endDate: string } {
  const { startMs, endMs } = getStoredBounds(timing, allDayZone);
  return { startDate: formatInstant(startMs), endDate: formatInstant(endMs) };
}
