import { CalendarStoreError, type CalendarErrorCode, type WriteRestriction } from '@/services/calendarStore';

const MAX_QUOTED_CODE_POINTS = 40;

export const READ_ONLY_MESSAGE = 'This calendar is read-only';

const ERROR_MESSAGES: Partial<Record<CalendarErrorCode, string>> = {
  accessDenied: 'Calendar access is off. Turn it on in Settings and try again.',
  readOnly: READ_ONLY_MESSAGE,
  notFound: 'This event or its calendar was changed or deleted in another app',
  restricted: 'This change can only be made safely in the system calendar',
};

export const RESTRICTION_MESSAGES: Record<WriteRestriction, string> = {
  hasAttendees: 'This event has guests, who would be dropped if it were changed that way here.',
  customRule: 'This series has a custom repeat, which splitting it here could damage.',
  allDaySeries: 'This phone doesn’t let other apps change an all-day series that way.',
  detachedOccurrence:
    'This event was changed on its own, so the rest of its series can’t be reached from it.',
  pinnedDays: 'This series repeats on fixed days, so it can’t be moved to another day here.',
  ruleChange: 'This series’ repeat can’t be rewritten here without losing part of it.',
};

/** `fallbackMessage` is for a failure whose cause is unknown. */
export function getWriteErrorMessage(error: unknown, fallbackMessage: string): string {
  return (error instanceof CalendarStoreError && ERROR_MESSAGES[error.code]) || fallbackMessage;
}

/** Quotes a title for use in a sentence, shortened so that the rest of the sentence stays visible. */
export function quoteTitle(title: string): string {
  const codePoints = Array.from(title);
  const ellipsis = codePoints.length > MAX_QUOTED_CODE_POINTS ? '…' : '';
  return `“${codePoints.slice(0, MAX_QUOTED_CODE_POINTS).join('')}${ellipsis}”`;
}
