import { getEventDateRange, type EventTiming } from '../calendarEvent';
import { addMonths, type LocalDate } from '../localDate';
import type { EventRecurrence, RepeatEnd, RepeatFrequency, RepeatRule } from '../repeatRule';
import { parseWholeNumber } from '../wholeNumber';

export const REPEAT_PRESETS = {
  daily: { frequency: 'daily', interval: 1 },
  weekly: { frequency: 'weekly', interval: 1 },
  everyTwoWeeks: { frequency: 'weekly', interval: 2 },
  monthly: { frequency: 'monthly', interval: 1 },
  yearly: { frequency: 'yearly', interval: 1 },
} as const satisfies Record<string, Omit<RepeatRule, 'end'>>;

export type RepeatPreset = keyof typeof REPEAT_PRESETS;
export const REPEAT_PRESET_NAMES = Object.keys(REPEAT_PRESETS) as RepeatPreset[];

export interface RepeatValues {
  /** `custom` is a recurrence that the editor cannot express, and therefore never writes. */
  preset: RepeatPreset | 'never' | 'custom';
  endType: RepeatEnd['type'];
  /** Null until the user picks a date; see `getRepeatLastDate`. */
  lastDate: LocalDate | null;
  occurrenceCountText: string;
}

const DEFAULT_OCCURRENCE_COUNT = 10;
const MAX_OCCURRENCE_COUNT = 730;
const DEFAULT_SPAN_MONTHS: Record<RepeatFrequency, number> = {
  daily: 1,
  weekly: 3,
  monthly: 12,
  yearly: 120,
};

function findPreset(recurrence: EventRecurrence | null): RepeatValues['preset'] {
  if (!recurrence) return 'never';
  const { rule, isCustom } = recurrence;
  const preset = REPEAT_PRESET_NAMES.find(
    (name) =>
      REPEAT_PRESETS[name].frequency === rule?.frequency && REPEAT_PRESETS[name].interval === rule.interval,
  );
  return preset && !isCustom ? preset : 'custom';
}

export function createRepeatValues(recurrence: EventRecurrence | null): RepeatValues {
  const end = recurrence?.rule?.end;
  return {
    preset: findPreset(recurrence),
    endType: end?.type ?? 'never',
    lastDate: end?.type === 'date' ? end.lastDate : null,
    occurrenceCountText: String(end?.type === 'count' ? end.occurrenceCount : DEFAULT_OCCURRENCE_COUNT),
  };
}

function getInterval({ preset }: RepeatValues): Omit<RepeatRule, 'end'> | null {
  return preset === 'never' || preset === 'custom' ? null : REPEAT_PRESETS[preset];
}

/** The suggested date follows the event's start and frequency until the user picks one. */
export function getRepeatLastDate(values: RepeatValues, timing: EventTiming): LocalDate {
  const spanMonths = DEFAULT_SPAN_MONTHS[getInterval(values)?.frequency ?? 'weekly'];
  return values.lastDate ?? addMonths(getEventDateRange(timing).firstDate, spanMonths);
}

function getRepeatEnd(values: RepeatValues, timing: EventTiming): RepeatEnd {
  switch (values.endType) {
    case 'never':
      return { type: 'never' };
    case 'date':
      return { type: 'date', lastDate: getRepeatLastDate(values, timing) };
    case 'count':
      return { type: 'count', occurrenceCount: parseWholeNumber(values.occurrenceCountText) ?? 0 };
  }
}

export function toRepeatRule(values: RepeatValues, timing: EventTiming): RepeatRule | null {
  const interval = getInterval(values);
  return interval && { ...interval, end: getRepeatEnd(values, timing) };
}

export const ENDLESS_ALL_DAY_MESSAGE = 'On this phone, a repeating all-day event needs an end';

export function getRepeatError(
  { end }: RepeatRule,
  timing: EventTiming,
  supportsEndlessAllDayRepeat: boolean,
): string | null {
  switch (end.type) {
    case 'never':
      return timing.isAllDay && !supportsEndlessAllDayRepeat ? ENDLESS_ALL_DAY_MESSAGE : null;
    case 'date':
      return end.lastDate < getEventDateRange(timing).firstDate
        ? 'The repeat can’t end before the event starts'
        : null;
    case 'count':
      return end.occurrenceCount < 1 || end.occurrenceCount > MAX_OCCURRENCE_COUNT
        ? `Enter a whole number from 1 to ${MAX_OCCURRENCE_COUNT}`
        : null;
  }
}
