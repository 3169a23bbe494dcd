import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/domain/deviceLocale';
import type { FirstWeekday } from '@/domain/localDate';

function toFirstWeekday(weekday: Weekday | null): FirstWeekday {
  if (weekday === Weekday.SUNDAY) return 'sun';
  if (weekday === Weekday.SATURDAY) return 'sat';
  return 'mon';
}

/** Asks the operating system on every call, so `timeZone` is current even while `Date` keeps an old zone. */
export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: toFirstWeekday(firstWeekday),
  };
}
