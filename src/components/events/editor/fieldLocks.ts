import type { EventDetails } from '@/services/calendarStore';

import type { EditorSource } from './editorSource';

/** Returns why the event cannot move to another calendar, or null when it can. */
export function getCalendarLock({ event, hasAttendees }: EventDetails): string | null {
  if (event.isRecurring) return 'Moving a series here would lose the events that were changed on their own.';
  return hasAttendees ? 'This event has guests, who would be dropped if it moved here.' : null;
}

/** Returns why the repeat cannot be changed, or null when it can. */
export function getRepeatLock({ initialValues }: EditorSource): string | null {
  return initialValues.repeat.preset === 'custom'
    ? 'Hourworth leaves a custom repeat exactly as it is.'
    : null;
}
