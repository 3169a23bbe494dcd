import { getEventTiming, type EventTiming } from '@/domain/calendarEvent';
import type { EventFormValues } from '@/domain/events/eventForm';
import { sortReminders } from '@/domain/events/reminders';
import { createRepeatValues } from '@/domain/events/repeatForm';
import { toPlainNotes } from '@/domain/notes';
import { findNextFreeHour } from '@/domain/todos/nextFreeHour';
import { getOverlayColor } from '@/domain/visibleEvent';
import type { EventDraft } from '@/navigation/routes';
import type { EventDetails } from '@/services/calendarStore';
import type { AppContextValue } from '@/state/appContext';
import { getCalendarViewStore } from '@/state/calendarView';
import { getOverlayStore } from '@/state/overlays';
import { getSettingsStore } from '@/state/settings';

/** What the editor opened with. It never changes while the editor is open. */
export interface EditorSource {
  /** Null for a new event. */
  details: EventDetails | null;
  initialValues: EventFormValues;
  /** The notes as they were stored, which are saved again unless the user edits them. */
  originalNotes: string;
}

function getNextHour(context: AppContextValue): EventTiming {
  const { selectedDate } = getCalendarViewStore(context).getState();
  return findNextFreeHour([], selectedDate, context.services.clock.getNowMs());
}

export function createDraftSource(context: AppContextValue, draft: EventDraft): EditorSource {
  const { defaultReminderMinutes } = getSettingsStore(context).getState().settings;
  const defaultReminders = defaultReminderMinutes === null ? [] : [defaultReminderMinutes];
  const { title = '', location = '', notes = '', calendarId = null, color = null } = draft;
  return {
    details: null,
    originalNotes: notes,
    initialValues: {
      title,
      timing: draft.timing ?? getNextHour(context),
      calendarId,
      repeat: createRepeatValues(null),
      reminderMinutes: sortReminders(draft.reminderMinutes ?? defaultReminders),
      location,
      color,
      notes: toPlainNotes(notes),
    },
  };
}

export function createEventSource(context: AppContextValue, details: EventDetails): EditorSource {
  const { event } = details;
  return {
    details,
    originalNotes: event.notes,
    initialValues: {
      title: event.title,
      timing: getEventTiming(event),
      calendarId: event.calendarId,
      repeat: createRepeatValues(details.recurrence),
      reminderMinutes: sortReminders(details.reminderMinutes),
      location: event.location,
      color: getOverlayColor(event, getOverlayStore(context).getState().eventColors),
      notes: toPlainNotes(event.notes),
    },
  };
}
