import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { NotificationBanner } from '@/components/ui/NotificationBanner';
import { EditorHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { getOccurrenceReference } from '@/domain/calendarEvent';
import { isHtml } from '@/domain/htmlText';
import { getCalendarRole } from '@/domain/visibleEvent';
import { useSetting } from '@/state/settings';

import { CalendarField } from './CalendarField';
import { ColorField } from './ColorField';
import type { EditorSource } from './editorSource';
import { getCalendarLock, getRepeatLock } from './fieldLocks';
import { RemindersField } from './RemindersField';
import { RepeatFields } from './RepeatFields';
import { TargetBanner } from './TargetBanner';
import { LocationField, NotesField, TitleField } from './TextFields';
import { TimingFields } from './TimingFields';
import { useEventForm } from './useEventForm';

interface EventEditorProps {
  source: EditorSource;
  /** True once the stored event no longer exists. */
  isMissing?: boolean;
}

export function EventEditor({ source, isMissing = false }: EventEditorProps): ReactNode {
  const { control, calendar, isSaved, save, askScope, scopeSheet, discardSheet } = useEventForm(
    source,
    isMissing,
  );
  const hasReminders = useWatch({ control, name: 'reminderMinutes' }).length > 0;
  const role = getCalendarRole(useSetting('calendarRoles'), calendar?.id ?? '');
  const isRecord = role === 'tracked';
  // A save that moves the event also makes its old reference missing.
  const isDeletedElsewhere = isMissing && !isSaved;
  const details = isDeletedElsewhere ? null : source.details;

  function createLockHandler(title: string, restrictionMessage: string | null): (() => void) | undefined {
    if (!details || !restrictionMessage) return undefined;
    const reference = getOccurrenceReference(details.event);
    return () => void askScope({ title, reference, scopes: [], restrictionMessage });
  }

  return (
    <ScreenLayout
      header={
        <EditorHeader title={`${details ? 'Edit' : 'New'} ${isRecord ? 'record' : 'event'}`} onSave={save} />
      }
    >
      {isDeletedElsewhere && (
        <Banner
          icon="alert-circle-outline"
          title="This event was deleted or moved in another app"
          message="Your input is still here. Save adds it as a new event."
        />
      )}
      {!calendar && <TargetBanner />}
      <TitleField control={control} autoFocus={source.initialValues.title === ''} />
      <TimingFields control={control} role={role} isAllDayLocked={details?.event.isRecurring ?? false} />
      <DeferredMount>
        <ListGroup>
          <CalendarField
            control={control}
            calendar={calendar}
            onLockedPress={createLockHandler(
              'This event stays in its calendar',
              details && getCalendarLock(details),
            )}
          />
          <RepeatFields
            control={control}
            onLockedPress={createLockHandler('This event has a custom repeat', getRepeatLock(source))}
          />
          {!isRecord && <RemindersField control={control} otherAlarmCount={details?.otherAlarmCount ?? 0} />}
          <LocationField control={control} />
        </ListGroup>
        {hasReminders && !isRecord && (
          <NotificationBanner message="Reminders are still saved on the event, and your calendar app can show them." />
        )}
        <SectionTitle title="Color" />
        <ColorField control={control} calendarColor={calendar?.color} />
        <SectionTitle title="Notes" />
        <NotesField control={control} isHtml={isHtml(source.originalNotes)} />
      </DeferredMount>
      {scopeSheet}
      {discardSheet}
    </ScreenLayout>
  );
}
