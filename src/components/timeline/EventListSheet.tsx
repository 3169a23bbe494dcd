import type { ReactNode } from 'react';

import { EventRow } from '@/components/events/EventRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ListGroup } from '@/components/ui/Surface';
import type { LocalDate } from '@/domain/localDate';
import { compareEvents, type VisibleEvent } from '@/domain/visibleEvent';

import { useTimelineContext } from './timelineContext';

interface EventListSheetProps {
  date: LocalDate;
  events: VisibleEvent[];
  onClose: () => void;
}

/** Lists events for which the timeline has too little room. */
export function EventListSheet({ date, events, onClose }: EventListSheetProps): ReactNode {
  const { formatters, openEvent } = useTimelineContext();

  function handleEventPress(event: VisibleEvent): void {
    onClose();
    openEvent(event);
  }

  return (
    <ModalSheet title={formatters.formatLongWeekdayDate(date)} onClose={onClose}>
      <ListGroup>
        {[...events].sort(compareEvents).map((event) => (
          <EventRow key={event.key} event={event} date={date} onPress={handleEventPress} />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
