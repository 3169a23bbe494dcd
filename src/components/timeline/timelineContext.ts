import { createContext, use } from 'react';

import type { DensityTokens } from '@/constants/tokens';
import type { TimedTiming } from '@/domain/calendarEvent';
import type { HourlyRate } from '@/domain/cost';
import type { Formatters } from '@/domain/formatters';
import type { VisibleEvent, VisibleTimedEvent } from '@/domain/visibleEvent';

import type { TimelineGeometry } from './geometry';

/** What every block needs. One context costs far less than a store subscription in each of hundreds of blocks. */
export interface TimelineContextValue {
  geometry: TimelineGeometry;
  hourSize: number;
  density: DensityTokens;
  formatters: Formatters;
  rate: HourlyRate | null;
  openEvent: (event: VisibleEvent) => void;
  rescheduleEvent: (event: VisibleTimedEvent, timing: TimedTiming) => Promise<void>;
}

export const TimelineContext = createContext<TimelineContextValue | null>(null);

export function useTimelineContext(): TimelineContextValue {
  const context = use(TimelineContext);
  if (!context) throw new Error('useTimelineContext requires a TimelineContext provider');
  return context;
}
