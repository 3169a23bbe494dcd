import type { AndroidCalendarProvider, NativeCalendar, NativeEvent } from './calendarProvider';
import type { ListedOccurrence } from './nativeListing';

/** Account types with a sync adapter. Vendors give their on-device calendars many other types. */
const SYNCED_ACCOUNT_TYPES = [
  'com.google',
  'com.google.android.gm.exchange',
  'com.android.exchange',
  'bitfire.at.davdroid',
];

export interface AndroidOccurrence extends ListedOccurrence {
  provider: AndroidCalendarProvider;
  /** The Events row. Only it has the alarms, and for a series it has the first start. */
  row: NativeEvent;
  /** An `exception` row replaces one occurrence of a series. */
  rowType: 'single' | 'series' | 'exception';
  hasAttendees: boolean;
}

/** An exception in a series that no sync adapter has uploaded hides the whole series. */
export function supportsExceptions({ source }: NativeCalendar): boolean {
  return SYNCED_ACCOUNT_TYPES.includes(source?.type ?? '');
}

export function isFirstOccurrence({ row, nativeEvent }: AndroidOccurrence): boolean {
  return row.startDate === nativeEvent.startDate;
}

/**
 * The class API reports no rule for an hourly series, for one defined by RDATE, and for a daily one under a
 * Turkish locale. Such a row has a DURATION in place of an end, which the class API reads as a zero length
 * and the legacy API as an empty `endDate`.
 */
async function hasHiddenRule(provider: AndroidCalendarProvider, row: NativeEvent): Promise<boolean> {
  return row.startDate === row.endDate && (await provider.getEventAsync(row.id)).endDate === '';
}

async function getRowType(
  provider: AndroidCalendarProvider,
  row: NativeEvent,
): Promise<AndroidOccurrence['rowType']> {
  if (row.recurrenceRule || (await hasHiddenRule(provider, row))) {
    return 'series';
  }
  return row.originalId ? 'exception' : 'single';
}

export async function readAndroidOccurrence(
  provider: AndroidCalendarProvider,
  occurrence: ListedOccurrence,
): Promise<AndroidOccurrence> {
  const row = await provider.ExpoCalendarEvent.get(occurrence.event.id);
  const rowType = await getRowType(provider, row);
  const attendees = await row.getAttendees();
  return {
    ...occurrence,
    event: { ...occurrence.event, isRecurring: rowType !== 'single' },
    provider,
    row,
    rowType,
    // Some calendar apps list the owner as the only attendee.
    hasAttendees: attendees.some(({ email }) => !email || email !== occurrence.calendar.ownerAccount),
  };
}
