import { z } from 'zod';

import { getEventTiming, type EventTiming } from '../calendarEvent';
import type { RepeatRule } from '../repeatRule';
import { endsAfterStart } from './eventTimingEdit';
import { getRepeatError, toRepeatRule, type RepeatValues } from './repeatForm';

export interface EventFormValues {
  title: string;
  timing: EventTiming;
  /** Null selects the default calendar, which can appear while the editor is open. */
  calendarId: string | null;
  repeat: RepeatValues;
  reminderMinutes: number[];
  location: string;
  /** Null is the calendar's color. */
  color: string | null;
  /** HTML notes are edited as plain text. */
  notes: string;
}

/** The form's values as they are saved. */
type EventFields = Omit<EventFormValues, 'repeat'> & { repeatRule: RepeatRule | null };

interface EventFormRules {
  /** The values of the stored event, or null for a new one. */
  storedValues: EventFormValues | null;
  hasTargetCalendar: (calendarId: string | null) => boolean;
  supportsEndlessAllDayRepeat: boolean;
}

type FieldErrors = Partial<Record<keyof EventFormValues, string | null>>;

/** The compared objects are built by the same functions, so their keys are in the same order. */
function isSameValue(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export function toEventFields({ repeat, ...values }: EventFormValues): EventFields {
  return {
    ...values,
    title: values.title.trim(),
    timing: getEventTiming(values.timing),
    location: values.location.trim(),
    repeatRule: toRepeatRule(repeat, values.timing),
  };
}

export function getChangedFields(
  initialValues: EventFormValues,
  values: EventFormValues,
): Partial<EventFields> {
  const initialFields = toEventFields(initialValues);
  return Object.fromEntries(
    Object.entries(toEventFields(values)).filter(
      ([name, value]) => !isSameValue(value, initialFields[name as keyof EventFields]),
    ),
  );
}

/** A timing or repeat that another app stored is accepted as it is, until the user changes it. */
function getFieldErrors(values: EventFormValues, rules: EventFormRules): FieldErrors {
  const { storedValues, hasTargetCalendar, supportsEndlessAllDayRepeat } = rules;
  const changes = storedValues && getChangedFields(storedValues, values);
  const isTimingChecked = !changes || 'timing' in changes;
  const rule = !changes || 'repeatRule' in changes ? toRepeatRule(values.repeat, values.timing) : null;
  const timingError = values.timing.isAllDay
    ? 'The last day can’t be before the first'
    : 'The end must be after the start';
  return {
    title: values.title.trim() === '' ? 'Enter a title' : null,
    timing: isTimingChecked && !endsAfterStart(values.timing) ? timingError : null,
    calendarId: hasTargetCalendar(values.calendarId) ? null : 'Choose a calendar to save to',
    repeat: rule && getRepeatError(rule, values.timing, supportsEndlessAllDayRepeat),
  };
}

export function createEventFormSchema(rules: EventFormRules): z.ZodType<EventFormValues, EventFormValues> {
  return z.custom<EventFormValues>().superRefine((values, context) => {
    for (const [name, message] of Object.entries(getFieldErrors(values, rules))) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
