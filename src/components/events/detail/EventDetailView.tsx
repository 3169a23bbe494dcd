import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { LinkedText } from '@/components/ui/LinkedText';
import { ListItem } from '@/components/ui/ListItem';
import { BackHeader, HeaderTextButton } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Surface } from '@/components/ui/Surface';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import {
  getEventTiming,
  getOccurrenceReference,
  type CalendarEvent,
  type DeviceCalendar,
} from '@/domain/calendarEvent';
import { getOverlayColor, toVisibleEvent } from '@/domain/visibleEvent';
import type { EventDetails } from '@/services/calendarStore';
import { useEventColors } from '@/state/overlays';
import { useSetting } from '@/state/settings';

import { useCompanionHandOff } from '../tracking/useCompanionHandOff';
import { useRecordHere } from '../tracking/useRecordHere';
import { EventActions } from './EventActions';
import { EventFacts } from './EventFacts';
import { EventHeading } from './EventHeading';
import { EventTotals } from './EventTotals';
import { useEventDeletion } from './useEventDeletion';

export interface ShownEvent {
  event: CalendarEvent;
  calendar: DeviceCalendar;
  /** Undefined while it loads. */
  details: EventDetails | undefined;
}

export function EventDetailView({
  event,
  calendar,
  details,
  onDeleted,
}: ShownEvent & { onDeleted: () => void }): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const calendarRoles = useSetting('calendarRoles');
  const eventColors = useEventColors();
  const visibleEvent = toVisibleEvent(event, calendar, { calendarRoles, eventColors });
  const recordHere = useRecordHere(event);
  const { trackEvent, installSheet } = useCompanionHandOff(event, recordHere);
  const { askToDelete, deleteSheet } = useEventDeletion(visibleEvent, onDeleted);

  function editEvent(): void {
    navigation.navigate('EventEditor', { reference: getOccurrenceReference(event) });
  }

  function duplicateEvent(): void {
    navigation.navigate('EventEditor', {
      draft: {
        title: event.title,
        timing: getEventTiming(event),
        calendarId: calendar.isWritable ? calendar.id : undefined,
        location: event.location,
        notes: event.notes,
        color: getOverlayColor(event, eventColors),
        reminderMinutes: details?.reminderMinutes,
      },
    });
  }

  const actions = (
    <EventActions
      onTrack={trackEvent}
      onDuplicate={duplicateEvent}
      onDelete={calendar.isWritable ? askToDelete : undefined}
    />
  );

  return (
    <ScreenLayout
      header={
        <BackHeader
          title=""
          trailing={calendar.isWritable && <HeaderTextButton label="Edit" onPress={editEvent} />}
        />
      }
      // With large text, pinned buttons would cover half of the screen.
      footer={!isLargeText && actions}
    >
      <EventHeading event={visibleEvent} calendar={calendar} />
      <EventTotals event={visibleEvent} details={details} />
      <DeferredMount>
        <EventFacts event={event} details={details} />
        <Surface>
          <ListItem title="Record here" icon="stopwatch-outline" onPress={recordHere} />
        </Surface>
        {event.notes.trim() !== '' && (
          <>
            <SectionTitle title="Notes" />
            <Surface isPadded>
              <LinkedText text={event.notes.trim()} />
            </Surface>
          </>
        )}
        {isLargeText && actions}
      </DeferredMount>
      {installSheet}
      {deleteSheet}
    </ScreenLayout>
  );
}
