import { useState, type ReactNode } from 'react';

import { EventDetailView, type ShownEvent } from '@/components/events/detail/EventDetailView';
import { UnavailableEvent } from '@/components/events/UnavailableEvent';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { getOccurrenceKey } from '@/domain/calendarEvent';
import type { RootScreenProps } from '@/navigation/routes';
import { useCalendarAccess } from '@/state/calendarAccess';
import { useEventDetails } from '@/state/events/eventDetails';

export function EventDetailScreen({ navigation, route }: RootScreenProps<'EventDetail'>): ReactNode {
  const { event, details, isError } = useEventDetails(route.params.reference);
  const access = useCalendarAccess();
  // A deleted event stays on screen while the screen slides away.
  const [deletedEvent, setDeletedEvent] = useState<ShownEvent | null>(null);
  const calendar = access.calendars.find(({ id }) => id === event?.calendarId);
  const shownEvent =
    deletedEvent ?? (event && calendar && { event, calendar, details: details ?? undefined });

  if (!shownEvent) {
    return (
      <ScreenLayout header={<BackHeader title="" />}>
        <UnavailableEvent isMissing={details === null} isError={isError || access.isError} />
      </ScreenLayout>
    );
  }
  return (
    <EventDetailView
      // A link can replace the reference, and an open sheet must not carry over to another event.
      key={getOccurrenceKey(route.params.reference)}
      {...shownEvent}
      onDeleted={() => {
        setDeletedEvent(shownEvent);
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
