import { useCallback, type ReactNode } from 'react';

import type { TimedTiming } from '@/domain/calendarEvent';
import type { VisibleTimedEvent } from '@/domain/visibleEvent';
import { useAppContext } from '@/state/appContext';

import { rescheduleEvent } from './rescheduleEvent';
import { useScopeSheet } from './useScopeSheet';

interface EventReschedule {
  /** Saves a move or resize. It keeps its identity, so that the timeline's blocks do not render again. */
  rescheduleEvent: (event: VisibleTimedEvent, timing: TimedTiming) => Promise<void>;
  scopeSheet: ReactNode;
}

export function useEventReschedule(): EventReschedule {
  const context = useAppContext();
  const { askScope, scopeSheet } = useScopeSheet();
  const handleReschedule = useCallback(
    (event: VisibleTimedEvent, timing: TimedTiming) => rescheduleEvent(context, { event, timing }, askScope),
    [context, askScope],
  );
  return { rescheduleEvent: handleReschedule, scopeSheet };
}
