/* Writes to the Events table. Android has no transactions here, so each function undoes its own steps. */
import {
  getEventTiming,
  getOccurrenceReference,
  type EventTiming,
  type OccurrenceReference,
} from '@/domain/calendarEvent';
import type { RepeatRule } from '@/domain/repeatRule';
import { MS_PER_SECOND } from '@/domain/time';
import { getDeviceTimeZone, isKnownTimeZone } from '@/domain/zonedTime';
import type { EventChanges } from '@/services/calendarStore';
import { isAllDayToggle, omitUndefinedValues } from '@/services/calendarWriteRules';

import type { AndroidOccurrence } from './androidOccurrence';
import { getStartMs, listSeriesEvents } from './androidSeries';
import type { AndroidCalendarProvider, NativeEvent, NativeEventFields } from './calendarProvider';
import { replaceReminders } from './nativeAlarms';
import { assertRemoved, isStillListed } from './nativeListing';
import { toNativeRule } from './nativeRules';
import { formatInstant, toNativeDates } from './nativeTiming';

interface NewRow {
  calendarId: string;
  timing: EventTiming;
  timeZone: string;
  repeatRule: RepeatRule | null;
  content: NativeEventFields;
}

export function getDefaultTimeZone({ isAllDay }: EventTiming): string {
  return isAllDay ? 'UTC' : getDeviceTimeZone();
}

export async function insertRow(
  provider: AndroidCalendarProvider,
  { calendarId, timing, timeZone, repeatRule, content }: NewRow,
): Promise<OccurrenceReference> {
  const dates = toNativeDates(timing, 'utc');
  const finalRule = repeatRule ? toNativeRule(repeatRule, timeZone) : undefined;
  // A series row must have a DURATION, which the library writes only for an endless rule, so the end follows
  // in a second step. An all-day row cannot take that route: the provider rejects the DURATION's format.
  const needsSecondStep = repeatRule && repeatRule.end.type !== 'never' && !timing.isAllDay;
  const recurrenceRule = needsSecondStep
    ? toNativeRule({ ...repeatRule, end: { type: 'never' } }, timeZone)
    : finalRule;
  const fields = { ...content, ...dates, allDay: timing.isAllDay, timeZone, endTimeZone: timeZone };
  // Only the legacy function sets HAS_ALARM.
  const id = await provider.createEventAsync(calendarId, omitUndefinedValues({ ...fields, recurrenceRule }));
  try {
    if (needsSecondStep) {
      const row = await provider.ExpoCalendarEvent.get(id);
      await row.update({ startDate: dates.startDate, recurrenceRule: finalRule });
    }
  } catch (error) {
    await provider.deleteEventAsync(id);
    throw error;
  }
  return getOccurrenceReference({ id, ...timing });
}

/** On a series row this changes every occurrence, so there `changes` must not contain `timing`. */
export async function updateRow(
  { row, event }: AndroidOccurrence,
  changes: EventChanges,
): Promise<OccurrenceReference> {
  const { title, location, notes, timing, reminderMinutes } = changes;
  const timeZone = timing && isAllDayToggle(event, changes) ? getDefaultTimeZone(timing) : undefined;
  await row.update(
    omitUndefinedValues({
      title,
      location,
      notes,
      alarms: reminderMinutes && replaceReminders(row.alarms ?? [], reminderMinutes),
      ...(timing && toNativeDates(timing, 'utc')),
      ...(timeZone && { allDay: !event.isAllDay, timeZone, endTimeZone: timeZone }),
    }),
  );
  return getOccurrenceReference({ id: event.id, ...(timing ?? event) });
}

/** Describes a copy of the occurrence with `changes` applied. It repeats only by `changes.repeatRule`. */
function buildCopy({ row, event }: AndroidOccurrence, changes: EventChanges): NewRow {
  const { reminderMinutes, timing = getEventTiming(event) } = changes;
  const alarms = row.alarms ?? [];
  const keepsZone = !timing.isAllDay && !event.isAllDay;
  const rowTimeZone = keepsZone && row.timeZone && isKnownTimeZone(row.timeZone) ? row.timeZone : null;
  return {
    calendarId: changes.calendarId ?? event.calendarId,
    timing,
    timeZone: rowTimeZone ?? getDefaultTimeZone(timing),
    repeatRule: changes.repeatRule ?? null,
    content: {
      title: changes.title ?? event.title,
      location: changes.location ?? event.location,
      notes: changes.notes ?? event.notes,
      alarms: reminderMinutes ? replaceReminders(alarms, reminderMinutes) : alarms,
      availability: row.availability,
      accessLevel: row.accessLevel,
    },
  };
}

/**
 * Inserts a copy of the occurrence and then calls `removeOriginal`. If that fails, the copy is deleted, but
 * only once the original is known to remain: a native call can reject after it has written.
 */
export async function replaceWithCopy(
  occurrence: AndroidOccurrence,
  changes: EventChanges,
  removeOriginal: () => Promise<void>,
): Promise<OccurrenceReference> {
  const copy = await insertRow(occurrence.provider, buildCopy(occurrence, changes));
  try {
    await removeOriginal();
  } catch (error) {
    if (await isStillListed(occurrence, 'utc')) {
      await occurrence.provider.deleteEventAsync(copy.eventId);
      throw error;
    }
  }
  return copy;
}

function cancelInstance(provider: AndroidCalendarProvider, instance: NativeEvent): Promise<void> {
  // The class API cannot do this: its `delete` removes the series, or fails to parse the start.
  return provider.deleteEventAsync(instance.id, { instanceStartDate: formatInstant(getStartMs(instance)) });
}

export async function cancelOccurrence(occurrence: AndroidOccurrence): Promise<void> {
  await cancelInstance(occurrence.provider, occurrence.nativeEvent);
  await assertRemoved(occurrence, 'utc');
}

/** Ends a simple, timed series before the occurrence. */
export function truncateSeries({ row, nativeEvent }: AndroidOccurrence, rule: RepeatRule): Promise<void> {
  const endDate = formatInstant(getStartMs(nativeEvent) - MS_PER_SECOND);
  // Without the start, the provider keeps the instances that it has already expanded.
  return row.update({
    startDate: formatInstant(getStartMs(row)),
    recurrenceRule: { frequency: rule.frequency, interval: rule.interval, endDate },
  });
}

export async function deleteSeries(occurrence: AndroidOccurrence): Promise<void> {
  const { provider, event } = occurrence;
  await provider.deleteEventAsync(event.seriesId);
  for (const { id } of await listSeriesEvents(occurrence)) {
    await provider.deleteEventAsync(id);
  }
}

/** Deleting an exception row can restore the occurrence that it replaced, whose start no field reveals. */
export async function deleteExceptionRow(occurrence: AndroidOccurrence): Promise<void> {
  const { provider, event } = occurrence;
  const listInstances = async (): Promise<NativeEvent[]> =>
    (await listSeriesEvents(occurrence)).filter(({ id }) => id === event.seriesId);
  const previousStarts = new Set((await listInstances()).map(getStartMs));
  await provider.deleteEventAsync(event.id);
  const restoredInstance = (await listInstances()).find((item) => !previousStarts.has(getStartMs(item)));
  if (restoredInstance) {
    await cancelInstance(provider, restoredInstance);
  }
}
