import { getOccurrenceReference, type EventTiming, type OccurrenceReference } from '@/domain/calendarEvent';
import { getDeviceTimeZone } from '@/domain/zonedTime';
import type { CalendarStore, EventChanges, WriteScope } from '@/services/calendarStore';
import { isAllDayToggle, isDateChange, omitUndefinedValues } from '@/services/calendarWriteRules';

import type { LoadedOccurrence, WritePlan } from './calendarPlatform';
import type { IosCalendarProvider, NativeAlarm, NativeEvent, NativeEventFields } from './calendarProvider';
import { DeviceCalendarStore } from './DeviceCalendarStore';
import { getRuleAfterMove, hasPinnedDays, readIosRecurrence } from './iosRecurrence';
import { readAlarms, replaceReminders } from './nativeAlarms';
import { assertRemoved, type ListedOccurrence } from './nativeListing';
import { toNativeRule } from './nativeRules';
import { readTiming, toNativeDates } from './nativeTiming';

function toNativeFields(changes: EventChanges, alarms: readonly NativeAlarm[]): NativeEventFields {
  const { calendarId, title, location, notes, timing, reminderMinutes, repeatRule } = changes;
  return omitUndefinedValues({
    calendarId,
    title,
    location,
    notes,
    ...(timing && toNativeDates(timing, 'device')),
    alarms: reminderMinutes && replaceReminders(alarms, reminderMinutes),
    recurrenceRule: repeatRule && toNativeRule(repeatRule, getDeviceTimeZone()),
  });
}

/** Written only on creation and on an all-day toggle, so that an edit keeps the event's own zone. */
function getZoneFields({ isAllDay }: EventTiming): NativeEventFields {
  return { allDay: isAllDay, timeZone: isAllDay ? null : getDeviceTimeZone() };
}

/** After a save the object carries the new id, which a split, a detachment or a move can change. */
function readReference(event: NativeEvent): OccurrenceReference {
  return getOccurrenceReference({ id: event.id, ...readTiming(event, 'device') });
}

/** Passing `instanceStartDate` here would look the event up by its start alone. */
function applyScope(event: NativeEvent, scope: WriteScope): NativeEvent {
  return scope === 'futureEvents' ? event.getOccurrenceSync({ futureEvents: true }) : event;
}

async function saveChanges(
  { nativeEvent, event }: ListedOccurrence,
  changes: EventChanges,
  scope: WriteScope,
): Promise<OccurrenceReference> {
  const target = applyScope(nativeEvent, scope);
  const toggledTiming = isAllDayToggle(event, changes) ? changes.timing : undefined;
  await target.update({
    ...toNativeFields(changes, nativeEvent.alarms ?? []),
    ...(toggledTiming && getZoneFields(toggledTiming)),
  });
  // The library sets the dates before `allDay`, so EventKit may have rounded them to whole days.
  if (toggledTiming && !toggledTiming.isAllDay) {
    await target.update(toNativeDates(toggledTiming, 'device'));
  }
  return readReference(target);
}

function planFutureUpdate(
  occurrence: ListedOccurrence,
  changes: EventChanges,
): WritePlan<OccurrenceReference> {
  const { recurrenceRule, isDetached } = occurrence.nativeEvent;
  if (isDetached || !recurrenceRule) {
    return 'detachedOccurrence';
  }
  const keepsRule = changes.repeatRule === undefined;
  // EventKit may answer such a move by detaching the one occurrence.
  if (keepsRule && hasPinnedDays(recurrenceRule) && isDateChange(occurrence.event, changes)) {
    return 'pinnedDays';
  }
  const repeatRule =
    keepsRule && changes.timing ? getRuleAfterMove(occurrence, changes.timing) : changes.repeatRule;
  if (repeatRule !== undefined && readIosRecurrence(occurrence)?.isCustom) {
    return 'ruleChange';
  }
  return () => saveChanges(occurrence, { ...changes, repeatRule }, 'futureEvents');
}

function planDeletion(
  provider: IosCalendarProvider,
  occurrence: ListedOccurrence,
  scope: WriteScope,
): WritePlan<void> {
  const { nativeEvent, event } = occurrence;
  // No field of a detached occurrence names its series.
  if (nativeEvent.isDetached && scope !== 'thisEvent') {
    return 'detachedOccurrence';
  }
  if (scope !== 'allEvents') {
    return () => applyScope(nativeEvent, scope).delete();
  }
  return async () => {
    // Only the legacy function resolves this id, to the first occurrence.
    await provider.deleteEventAsync(event.id, { futureEvents: true });
    await assertRemoved(occurrence, 'device');
  };
}

async function loadOccurrence(
  provider: IosCalendarProvider,
  occurrence: ListedOccurrence,
): Promise<LoadedOccurrence> {
  const { nativeEvent, event } = occurrence;
  const hasAttendees = (await nativeEvent.getAttendees()).length > 0;
  return {
    event,
    hasAttendees,
    getDetails: async () => ({
      event,
      hasAttendees,
      recurrence: readIosRecurrence(occurrence),
      ...readAlarms(nativeEvent.alarms ?? []),
    }),
    planUpdate: async (changes, scope) =>
      scope === 'futureEvents'
        ? planFutureUpdate(occurrence, changes)
        : () => saveChanges(occurrence, changes, scope),
    planDeletion: async (scope) => planDeletion(provider, occurrence, scope),
  };
}

/** With iCloud calendars turned on, iOS hides local ones. Its reminders can be a second source of that name. */
async function createCalendar(
  provider: IosCalendarProvider,
  input: { title: string; color: string },
): Promise<string> {
  const calendars = await provider.getCalendars('event');
  const source =
    calendars.map((calendar) => calendar.source).find((item) => item?.name === 'iCloud') ??
    provider.getSourcesSync().find(({ type }) => type === 'local');
  const { id } = await provider.createCalendar({ ...input, entityType: 'event', sourceId: source?.id });
  return id;
}

export function createIosCalendarStore(provider: IosCalendarProvider): CalendarStore {
  return new DeviceCalendarStore(provider, {
    allDayZone: 'device',
    supportsEndlessAllDayRepeat: true,
    createCalendar: (input) => createCalendar(provider, input),
    createEvent: async (calendar, input) =>
      readReference(
        await calendar.createEvent({ ...toNativeFields(input, []), ...getZoneFields(input.timing) }),
      ),
    loadOccurrence: (occurrence) => loadOccurrence(provider, occurrence),
  });
}
