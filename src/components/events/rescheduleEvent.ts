import {
  getOccurrenceKey,
  getOccurrenceReference,
  type CalendarEvent,
  type TimedTiming,
} from '@/domain/calendarEvent';
import { createDateFormatter } from '@/domain/dateFormat';
import { toLocalDate } from '@/domain/localDate';
import { getMinuteOfDay } from '@/domain/time';
import { createTimeFormatter } from '@/domain/timeFormat';
import type { VisibleTimedEvent } from '@/domain/visibleEvent';
import type { WriteScope } from '@/services/calendarStore';
import type { AppContextValue } from '@/state/appContext';
import { refreshCalendarData } from '@/state/calendarAccess';
import { applyEventChanges, replaceCachedEvent } from '@/state/events/eventCache';
import { updateEvent } from '@/state/events/eventWrites';
import { getOverlayStore } from '@/state/overlays';
import { getSettingsStore } from '@/state/settings';
import { getToastStore } from '@/state/toast';

import { toScopeChoices, type AskScope } from './useScopeSheet';
import { getWriteErrorMessage, quoteTitle, READ_ONLY_MESSAGE } from './writeMessages';

interface Reschedule {
  event: VisibleTimedEvent;
  timing: TimedTiming;
}

interface TimingWrite {
  event: CalendarEvent;
  timing: TimedTiming;
  getScope: () => Promise<WriteScope | null>;
}

function describeReschedule(
  context: AppContextValue,
  { event, timing }: Reschedule,
): Record<'title' | 'question' | 'result', string> {
  const { dateFormat, use24h } = getSettingsStore(context).getState().settings;
  const { formatTime, formatTimeRange } = createTimeFormatter(use24h);
  const title = quoteTitle(event.displayTitle);
  const startMinute = getMinuteOfDay(timing.startMs);
  const timeRange = formatTimeRange(startMinute, getMinuteOfDay(timing.endMs));
  if (timing.endMs - timing.startMs !== event.endMs - event.startMs) {
    return {
      title: 'Resize a repeating event',
      question: `${title} will run ${timeRange}.`,
      result: `Resized ${title} to ${timeRange}`,
    };
  }
  const date = toLocalDate(timing.startMs);
  const datePrefix =
    date === toLocalDate(event.startMs) ? '' : `${createDateFormatter(dateFormat).formatWeekdayDate(date)}, `;
  return {
    title: 'Move a repeating event',
    question: `${title} moves to ${datePrefix}${timeRange}.`,
    result: `Moved ${title} to ${datePrefix}${formatTime(startMinute)}`,
  };
}

/** Shows `event` at `timing` without writing it, and returns the function that puts it back. */
function previewTiming(context: AppContextValue, event: CalendarEvent, timing: TimedTiming): () => void {
  const { eventColors, previewOverlay } = getOverlayStore(context).getState();
  const movedEvent = applyEventChanges(event, { timing });
  // The color of one occurrence is keyed by its start.
  const color = eventColors.get(getOccurrenceKey(getOccurrenceReference(event)));
  if (color) previewOverlay({ ...getOccurrenceReference(movedEvent), color });
  replaceCachedEvent(context.queryClient, event, movedEvent);
  return () => {
    if (color) previewOverlay(null);
    replaceCachedEvent(context.queryClient, movedEvent, applyEventChanges(movedEvent, { timing: event }));
  };
}

/** Shows `timing` before its first await. Resolves to null, with the event back in place, unless it was saved. */
async function writeTiming(
  context: AppContextValue,
  { event, timing, getScope }: TimingWrite,
): Promise<CalendarEvent | null> {
  const revertPreview = previewTiming(context, event, timing);
  try {
    const scope = await getScope();
    if (scope) return await updateEvent(context, event, { changes: { timing }, scope });
  } catch (error) {
    const message = getWriteErrorMessage(
      error,
      'Couldn’t save the new time. The event is back where it was.',
    );
    getToastStore(context).getState().showToast(message);
  }
  revertPreview();
  void refreshCalendarData(context);
  return null;
}

async function getSingleEventScope(): Promise<WriteScope> {
  return 'thisEvent';
}

export async function rescheduleEvent(
  context: AppContextValue,
  { event, timing }: Reschedule,
  askScope: AskScope,
): Promise<void> {
  const { showToast } = getToastStore(context).getState();
  const { startMs, endMs } = event;
  if (timing.startMs === startMs && timing.endMs === endMs) return;
  if (!event.isWritable) return showToast(READ_ONLY_MESSAGE);

  const { title, question, result } = describeReschedule(context, { event, timing });

  async function getSeriesScope(): Promise<WriteScope | null> {
    const reference = getOccurrenceReference(event);
    const options = await context.services.calendarStore.getUpdateScopes(reference, { timing });
    return askScope({ title, message: question, reference, ...toScopeChoices(options) });
  }

  const getScope = event.isRecurring ? getSeriesScope : getSingleEventScope;
  const updatedEvent = await writeTiming(context, { event, timing, getScope });
  if (!updatedEvent) return;

  const undoWrite: TimingWrite = {
    event: updatedEvent,
    timing: { isAllDay: false, startMs, endMs },
    getScope,
  };
  const undoAction = { label: 'Undo', onPress: () => void writeTiming(context, undoWrite) };
  showToast(result, event.isRecurring ? undefined : undoAction);
}
