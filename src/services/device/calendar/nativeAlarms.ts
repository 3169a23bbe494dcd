import type { EventDetails } from '@/services/calendarStore';

import type { NativeAlarm } from './calendarProvider';

/** Returns null for an alarm that the editor cannot show. */
function getReminderMinutes(alarm: NativeAlarm): number | null {
  const { relativeOffset, absoluteDate, structuredLocation, method } = alarm;
  const isNotification = !absoluteDate && !structuredLocation && method !== 'email' && method !== 'sms';
  const isBeforeStart =
    relativeOffset !== undefined && Number.isInteger(relativeOffset) && relativeOffset <= 0;
  return isNotification && isBeforeStart ? Math.abs(relativeOffset) : null;
}

/** iOS reports a fractional offset and a `coord`, but accepts only an integer and `coords`. */
function toWritableAlarm({ structuredLocation, ...alarm }: NativeAlarm): NativeAlarm {
  const writableAlarm = { ...alarm, relativeOffset: Math.round(alarm.relativeOffset ?? 0) };
  if (typeof structuredLocation?.coord?.latitude !== 'number') {
    return writableAlarm;
  }
  const { coord, title, ...location } = structuredLocation;
  return { ...writableAlarm, structuredLocation: { ...location, title: title ?? '', coords: coord } };
}

export function readAlarms(
  alarms: readonly NativeAlarm[],
): Pick<EventDetails, 'reminderMinutes' | 'otherAlarmCount'> {
  const reminderMinutes = alarms.map(getReminderMinutes).filter((minutes) => minutes !== null);
  return {
    reminderMinutes: [...new Set(reminderMinutes)].sort((a, b) => a - b),
    otherAlarmCount: alarms.length - reminderMinutes.length,
  };
}

/** Writing `alarms` replaces the whole list, so the result repeats every alarm that stays. */
export function replaceReminders(
  alarms: readonly NativeAlarm[],
  reminderMinutes: readonly number[],
): NativeAlarm[] {
  const keptAlarms = alarms.filter((alarm) => {
    const minutes = getReminderMinutes(alarm);
    return minutes === null || reminderMinutes.includes(minutes);
  });
  const keptMinutes = keptAlarms.map(getReminderMinutes);
  const addedAlarms = [...new Set(reminderMinutes)]
    .filter((minutes) => !keptMinutes.includes(minutes))
    // Some Android calendar apps do not fire a reminder that has the default method.
    .map((minutes) => ({ relativeOffset: 0 - minutes, method: 'alert' }));
  return [...keptAlarms.map(toWritableAlarm), ...addedAlarms];
}
