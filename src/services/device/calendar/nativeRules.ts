import { addDays } from '@/domain/localDate';
import type { RepeatEnd, RepeatFrequency, RepeatRule } from '@/domain/repeatRule';
import { MS_PER_SECOND } from '@/domain/time';
import { getZonedDayStartMs, getZonedTime } from '@/domain/zonedTime';

import type { NativeRule } from './calendarProvider';
import { formatInstant, parseInstantMs } from './nativeTiming';

const FREQUENCIES: readonly RepeatFrequency[] = ['daily', 'weekly', 'monthly', 'yearly'];

function readEnd({ endDate, occurrence }: NativeRule, startMs: number, timeZone: string): RepeatEnd {
  if (endDate) {
    const until = getZonedTime(parseInstantMs(endDate), timeZone);
    const endsBeforeStartTime = until.minuteOfDay < getZonedTime(startMs, timeZone).minuteOfDay;
    return { type: 'date', lastDate: endsBeforeStartTime ? addDays(until.date, -1) : until.date };
  }
  return occurrence ? { type: 'count', occurrenceCount: occurrence } : { type: 'never' };
}

/** `startMs` is the start of any occurrence. Returns null for a frequency such as hourly. */
export function readRule(rule: NativeRule, startMs: number, timeZone: string): RepeatRule | null {
  const frequency = FREQUENCIES.find((candidate) => candidate === rule.frequency);
  return frequency
    ? { frequency, interval: rule.interval || 1, end: readEnd(rule, startMs, timeZone) }
    : null;
}

export function toNativeRule({ frequency, interval, end }: RepeatRule, timeZone: string): NativeRule {
  switch (end.type) {
    case 'never':
      return { frequency, interval };
    case 'count':
      return { frequency, interval, occurrence: end.occurrenceCount };
    case 'date': {
      const untilMs = getZonedDayStartMs(addDays(end.lastDate, 1), timeZone) - MS_PER_SECOND;
      return { frequency, interval, endDate: formatInstant(untilMs) };
    }
  }
}
