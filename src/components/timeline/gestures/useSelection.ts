import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { READ_ONLY_MESSAGE } from '@/components/events/writeMessages';
import type { TimedTiming } from '@/domain/calendarEvent';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { Span, TimelinePoint } from '@/domain/timeline/dragSpan';
import { getDraftTiming, getRescheduledTiming } from '@/domain/timeline/spanTiming';
import type { VisibleTimedEvent } from '@/domain/visibleEvent';
import { useAppContext } from '@/state/appContext';
import { getCurrentPage, useCurrentPage } from '@/state/calendarView';
import { getSettingsStore } from '@/state/settings';
import { useShowToast } from '@/state/toast';

import type { AxisRect } from '../geometry';
import { useTimelineContext } from '../timelineContext';
import type { HitArea } from './hitAreas';
import type { EventFinder } from './useHitAreas';

/** A draft, or an event that was lifted. */
export interface Selection {
  /** Null for a draft. */
  event: VisibleTimedEvent | null;
  /** Where the lifted event's block is drawn. */
  source: { pageFirstDate: LocalDate; rect: AxisRect } | null;
  span: Span;
  timing: TimedTiming;
}

interface SelectionState {
  selection: Selection | null;
  isDragging: boolean;
}

/** Only the drag preview subscribes to it, so a drag renders nothing else. */
export type SelectionStore = StoreApi<SelectionState>;

/** What the gestures report from the UI thread. */
export interface SelectionHandlers {
  store: SelectionStore;
  holdSlot: (span: Span) => void;
  holdEvent: (hitArea: HitArea) => void;
  startDrag: () => void;
  changeSpan: (span: Span) => void;
  finishDrag: (isCanceled: boolean) => void;
  /** `draftSpan` is the draft that the tap would place, or null for a tap on a block or beside a selection. */
  handleTap: (point: TimelinePoint, draftSpan: Span | null) => void;
}

const NO_SELECTION: SelectionState = { selection: null, isDragging: false };

function containsPoint(span: Span, { dayIndex, minute }: TimelinePoint): boolean {
  return dayIndex === span.dayIndex && minute >= span.startMinute && minute < span.endMinute;
}

export function useSelection(findEvent: EventFinder): SelectionHandlers {
  const context = useAppContext();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { openEvent, rescheduleEvent } = useTimelineContext();
  const { firstDate, lastDate } = useCurrentPage().visibleRange;
  const [store] = useState(() => createStore(() => NO_SELECTION));
  const { playHaptic } = context.services;

  // A selection ends with its page, unless a drag carries it to the next one, and when its event changes.
  useEffect(() => {
    if (!store.getState().isDragging) store.setState(NO_SELECTION);
  }, [store, firstDate, lastDate]);
  useEffect(() => {
    const { selection, isDragging } = store.getState();
    if (!isDragging && selection?.event && findEvent(selection.event.key) !== selection.event) {
      store.setState(NO_SELECTION);
    }
  }, [store, findEvent]);

  function selectSpan({ event, source, span }: Omit<Selection, 'timing'>): void {
    const date = addDays(getCurrentPage(context).visibleRange.firstDate, span.dayIndex);
    const timing = event ? getRescheduledTiming(event, date, span) : getDraftTiming(date, span);
    store.setState({ selection: { event, source, span, timing } });
  }

  function openSelection({ event, timing }: Selection): void {
    store.setState(NO_SELECTION);
    if (event) return openEvent(event);
    navigation.navigate('EventEditor', { draft: { timing } });
  }

  function holdEvent({ eventKey, isWritable, rect, span }: HitArea): void {
    const event = findEvent(eventKey);
    if (!isWritable) showToast(READ_ONLY_MESSAGE);
    if (event && isWritable) selectSpan({ event, source: { pageFirstDate: firstDate, rect }, span });
  }

  function startDrag(): void {
    playHaptic('impact');
    store.setState({ isDragging: true });
  }

  function changeSpan(span: Span): void {
    const { selection } = store.getState();
    playHaptic('selection');
    if (selection) selectSpan({ ...selection, span });
  }

  function finishDrag(isCanceled: boolean): void {
    const { selection } = store.getState();
    if (!selection || isCanceled) return store.setState(NO_SELECTION);

    const { event, timing } = selection;
    const isUnmoved = timing.startMs === event?.startMs && timing.endMs === event.endMs;
    if (isUnmoved) return store.setState({ isDragging: false });

    const { settings, updateSettings } = getSettingsStore(context).getState();
    if (!settings.hasDismissedGestureHint) updateSettings({ hasDismissedGestureHint: true });
    if (!event) return openSelection(selection);
    playHaptic('impact');
    void rescheduleEvent(event, timing);
    store.setState(NO_SELECTION);
  }

  function handleTap(point: TimelinePoint, draftSpan: Span | null): void {
    const { selection } = store.getState();
    if (selection && containsPoint(selection.span, point)) return openSelection(selection);
    if (selection) return store.setState(NO_SELECTION);
    if (draftSpan) selectSpan({ event: null, source: null, span: draftSpan });
  }

  const holdSlot = (span: Span): void => selectSpan({ event: null, source: null, span });
  return { store, holdSlot, holdEvent, startDrag, changeSpan, finishDrag, handleTap };
}
