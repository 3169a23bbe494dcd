import { getOccurrenceReference, type CalendarEvent, type DeviceCalendar } from '@/domain/calendarEvent';
import { getChangedFields, toEventFields, type EventFormValues } from '@/domain/events/eventForm';
import type { ColorChoice } from '@/domain/events/eventOverlay';
import { getCalendarRole } from '@/domain/visibleEvent';
import type { EventChanges, EventDetails, WriteScope } from '@/services/calendarStore';
import type { AppContextValue } from '@/state/appContext';
import { createEvent, recolorEvent, updateEvent } from '@/state/events/eventWrites';
import { revealEvent } from '@/state/events/revealEvent';
import { getSettingsStore } from '@/state/settings';
import { getToastStore } from '@/state/toast';

import { toScopeChoices, type AskScope } from '../useScopeSheet';
import { quoteTitle } from '../writeMessages';
import type { EditorSource } from './editorSource';

interface Submission {
  source: EditorSource;
  values: EventFormValues;
  calendar: DeviceCalendar;
}

interface EventEdit {
  details: EventDetails;
  askScope: AskScope;
}

function isTrackedCalendar(context: AppContextValue, calendarId: string): boolean {
  return (
    getCalendarRole(getSettingsStore(context).getState().settings.calendarRoles, calendarId) === 'tracked'
  );
}

/** Makes `calendar` the default, and says why the event will not appear when that calendar is hidden. */
function noteTargetCalendar(context: AppContextValue, calendar: DeviceCalendar): void {
  const { settings, updateSettings } = getSettingsStore(context).getState();
  if (getCalendarRole(settings.calendarRoles, calendar.id) === 'planned') {
    updateSettings({ lastPlannedCalendarId: calendar.id });
  }
  if (settings.hiddenCalendarIds.includes(calendar.id)) {
    const hiddenCalendarIds = settings.hiddenCalendarIds.filter((id) => id !== calendar.id);
    const showAction = { label: 'Show', onPress: () => void updateSettings({ hiddenCalendarIds }) };
    getToastStore(context)
      .getState()
      .showToast(`Saved to ${quoteTitle(calendar.title)}, which is hidden`, showAction);
  }
}

/** With `isCalendarCovered`, the user returns to a screen that does not show the new event, so a toast confirms it. */
export async function saveNewEvent(
  context: AppContextValue,
  { source, values, calendar }: Submission,
  { isCalendarCovered }: { isCalendarCovered: boolean },
): Promise<CalendarEvent> {
  const { color, ...fields } = toEventFields(values);
  const input = {
    ...fields,
    calendarId: calendar.id,
    notes: values.notes === source.initialValues.notes ? source.originalNotes : values.notes,
    reminderMinutes: isTrackedCalendar(context, calendar.id) ? [] : values.reminderMinutes,
  };
  const event = await createEvent(context, input, color);
  revealEvent(context, input.timing);
  if (isCalendarCovered)
    getToastStore(context)
      .getState()
      .showToast(`Saved to ${quoteTitle(calendar.title)}`);
  noteTargetCalendar(context, calendar);
  return event;
}

function getScopeMessage({ repeatRule }: EventChanges): string {
  if (repeatRule === null) return 'This event becomes the last one. The later ones are deleted.';
  return repeatRule
    ? 'The new repeat replaces the old one from this event on.'
    : 'Which events should change?';
}

async function chooseUpdateScope(
  context: AppContextValue,
  { details: { event }, askScope }: EventEdit,
  changes: EventChanges,
): Promise<WriteScope | null> {
  const reference = getOccurrenceReference(event);
  const options = await context.services.calendarStore.getUpdateScopes(reference, changes);
  if (!event.isRecurring) {
    const choices = toScopeChoices(options);
    return choices.scopes[0] ?? askScope({ title: 'This change can’t be made here', reference, ...choices });
  }
  // A repeat belongs to the series, so it cannot change for one occurrence in any calendar.
  const isRuleChange = changes.repeatRule !== undefined;
  return askScope({
    title: 'Edit a repeating event',
    message: getScopeMessage(changes),
    reference,
    ...toScopeChoices(options.filter(({ scope }) => !isRuleChange || scope !== 'thisEvent')),
  });
}

/** A color is not stored on the device event, so changing only the color never splits a series. */
async function saveColor(
  context: AppContextValue,
  { details: { event, recurrence }, askScope }: EventEdit,
  choice: ColorChoice,
): Promise<boolean> {
  // An occurrence without a rule was changed on its own, and may not name its series.
  const scope = recurrence?.rule
    ? await askScope({
        title: 'Color a repeating event',
        message: 'Which events should change?',
        reference: getOccurrenceReference(event),
        scopes: ['thisEvent', 'allEvents'],
      })
    : 'thisEvent';
  return scope !== null && recolorEvent(context, event, { scope, choice });
}

/** Writes only the changed fields. Resolves to the edited occurrence, or to null when nothing was saved. */
export async function saveEventEdit(
  context: AppContextValue,
  { source, values, calendar }: Submission,
  edit: EventEdit,
): Promise<CalendarEvent | null> {
  const { color, calendarId, ...changedFields } = getChangedFields(source.initialValues, values);
  const choice = color === undefined ? undefined : { color, calendarColor: calendar.color };
  const changes: EventChanges = { ...changedFields, ...(calendarId && { calendarId }) };
  if (calendarId && isTrackedCalendar(context, calendarId)) changes.reminderMinutes = [];

  if (Object.keys(changes).length === 0) {
    return !choice || (await saveColor(context, edit, choice)) ? edit.details.event : null;
  }
  const scope = await chooseUpdateScope(context, edit, changes);
  if (!scope) return null;
  const updatedEvent = await updateEvent(context, edit.details.event, { changes, scope, choice });
  if (changes.timing) revealEvent(context, changes.timing);
  if (calendarId) noteTargetCalendar(context, calendar);
  return updatedEvent;
}
