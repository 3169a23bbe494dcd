import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { TodoListItem } from '@/domain/todos/todoRows';
import { useServices } from '@/state/appContext';
import type { MoveTodo } from '@/state/todos/listOrder';

import { createDragSession, type DragSession, type DropTarget } from './dragSession';

/** What a drag handle drives. Its identity does not change during a drag, on a check or on a date step. */
export interface ReorderControls {
  translationY: SharedValue<number>;
  startDrag: (todoId: string) => void;
  endDrag: (translationY: number, isCanceled: boolean) => void;
}

interface RowReorder {
  controls: ReorderControls;
  session: DragSession | null;
  dropTarget: DropTarget | null;
}

const DRAG_POLL_INTERVAL_MS = 16;

/** The lifted row follows the finger on the UI thread. React renders only when the drop position changes. */
export function useRowReorder(
  listRef: RefObject<FlashListRef<TodoListItem> | null>,
  onMove: MoveTodo,
): RowReorder {
  const { playHaptic } = useServices();
  const translationY = useSharedValue(0);
  const sessionRef = useRef<DragSession | null>(null);
  const [drag, setDrag] = useState<{ session: DragSession; dropTarget: DropTarget } | null>(null);
  const isDragging = drag !== null;
  const onMoveRef = useRef(onMove);
  useEffect(() => {
    onMoveRef.current = onMove;
  });

  function startDrag(todoId: string): void {
    const session = listRef.current && createDragSession(listRef.current, todoId);
    if (!session) return;
    sessionRef.current = session;
    playHaptic('selection');
    setDrag({ session, dropTarget: session.findDropTarget(0) });
  }

  function endDrag(finalTranslationY: number, isCanceled: boolean): void {
    const session = sessionRef.current;
    sessionRef.current = null;
    setDrag(null);
    if (!session || isCanceled) return;
    playHaptic('impact');
    onMoveRef.current(session.item.todo.id, session.findDropTarget(finalTranslationY).offset);
  }

  const followDrag = useEffectEvent(() => {
    const session = sessionRef.current;
    if (!session) return;
    const currentTranslationY = translationY.get();
    session.scrollAtEdge(currentTranslationY);
    const dropTarget = session.findDropTarget(currentTranslationY);
    if (dropTarget.offset === drag?.dropTarget.offset) return;
    playHaptic('selection');
    setDrag({ session, dropTarget });
  });

  // A timer rather than gesture events, since the list must keep scrolling under a finger that rests at an edge.
  useEffect(() => {
    if (!isDragging) return undefined;
    const intervalId = setInterval(() => followDrag(), DRAG_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isDragging]);

  return {
    controls: { translationY, startDrag, endDrag },
    session: drag?.session ?? null,
    dropTarget: drag?.dropTarget ?? null,
  };
}
