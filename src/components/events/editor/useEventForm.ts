import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { getOccurrenceReference, type CalendarEvent, type DeviceCalendar } from '@/domain/calendarEvent';
import { createEventFormSchema, getChangedFields, type EventFormValues } from '@/domain/events/eventForm';
import { createRepeatValues } from '@/domain/events/repeatForm';
import type { RootStackParams } from '@/navigation/routes';
import { useAppContext } from '@/state/appContext';
import { useTargetCalendars } from '@/state/events/targetCalendars';
import { getToastStore } from '@/state/toast';

import { useCalendarAction } from '../useCalendarAction';
import { useScopeSheet, type AskScope } from '../useScopeSheet';
import type { EditorSource } from './editorSource';
import { saveEventEdit, saveNewEvent } from './saveEvent';

export type EventFormControl = Control<EventFormValues>;

interface EventForm {
  control: EventFormControl;
  /** The calendar that Save writes to, if there is one. */
  calendar: DeviceCalendar | undefined;
  isSaved: boolean;
  save: () => void;
  askScope: AskScope;
  scopeSheet: ReactNode;
  discardSheet: ReactNode;
}

type Navigation = NavigationProp<RootStackParams>;

/** Returns the key of the Event Detail screen that opened the editor, if one did. */
function findDetailRouteKey(navigation: Navigation): string | undefined {
  const route = navigation.getState().routes.at(-2);
  return route?.name === 'EventDetail' ? route.key : undefined;
}

/** A write can change the id and the start, so the Event Detail screen below needs the new reference. */
function updateDetailRoute(navigation: Navigation, event: CalendarEvent): void {
  const source = findDetailRouteKey(navigation);
  if (!source) return;
  navigation.dispatch({ ...CommonActions.setParams({ reference: getOccurrenceReference(event) }), source });
}

/** With `isMissing`, the stored event no longer exists, and Save creates a new one from the input. */
export function useEventForm(source: EditorSource, isMissing: boolean): EventForm {
  const context = useAppContext();
  const navigation = useNavigation<Navigation>();
  const { showToast, hideToast } = getToastStore(context).getState();
  const runAction = useCalendarAction();
  const { askScope, scopeSheet } = useScopeSheet();
  const { calendars, defaultCalendar } = useTargetCalendars('planned');
  const [isSaved, setIsSaved] = useState(false);
  const isSavedRef = useRef(false);
  const { initialValues } = source;
  const details = isMissing ? null : source.details;

  function findCalendar(calendarId: string | null): DeviceCalendar | undefined {
    return calendarId === null ? defaultCalendar : calendars.find(({ id }) => id === calendarId);
  }

  const { control, handleSubmit, getValues, setValue } = useForm<EventFormValues>({
    defaultValues: initialValues,
    mode: 'onChange',
    resolver: zodResolver(
      createEventFormSchema({
        storedValues: details ? initialValues : null,
        hasTargetCalendar: (calendarId) => findCalendar(calendarId) !== undefined,
        supportsEndlessAllDayRepeat: context.services.calendarStore.supportsEndlessAllDayRepeat,
      }),
    ),
  });
  const calendar = findCalendar(useWatch({ control, name: 'calendarId' }));
  const hasChanges = useWatch({
    control,
    compute: (values: EventFormValues) => Object.keys(getChangedFields(initialValues, values)).length > 0,
  });
  const { discardSheet, closeEditor } = useDiscardGuard(hasChanges);

  // The rest of the series may still exist, and a new event with the stored repeat would duplicate it.
  useEffect(() => {
    if (!isMissing || isSavedRef.current) return;
    const isRepeatEdited = 'repeatRule' in getChangedFields(initialValues, getValues());
    if (!isRepeatEdited) setValue('repeat', createRepeatValues(null));
  }, [isMissing, initialValues, getValues, setValue]);

  async function saveValues(values: EventFormValues): Promise<void> {
    if (!calendar || isSavedRef.current) return;
    // The message of an earlier attempt must not outlast this one.
    hideToast();
    const submission = { source, values, calendar };
    const savedEvent = details
      ? await saveEventEdit(context, submission, { details, askScope })
      : await saveNewEvent(context, submission, {
          isCalendarCovered: Boolean(findDetailRouteKey(navigation)),
        });
    if (!savedEvent) return;
    if (source.details) updateDetailRoute(navigation, savedEvent);
    isSavedRef.current = true;
    setIsSaved(true);
    context.services.playHaptic('success');
    closeEditor();
  }

  function save(): void {
    // The field with the error can be scrolled out of view.
    const submit = handleSubmit(saveValues, () =>
      showToast('Not saved yet. Check the fields marked in red.'),
    );
    runAction(submit, 'Couldn’t save the event. Your changes are still here.');
  }

  return { control, calendar, isSaved, save, askScope, scopeSheet, discardSheet };
}
