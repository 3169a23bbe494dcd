import type { FlashListRef } from '@shopify/flash-list';

import { findDropIndex, type RowMove, type VerticalBounds } from '@/domain/todos/rowReorder';
import { listSiblingSpans, type TodoListItem, type TodoRowItem } from '@/domain/todos/todoRows';

export interface DropTarget extends RowMove {
  /** The number of siblings passed, negative upward. */
  offset: number;
}

/** The geometry of one drag. `translationY` is the finger's distance from where the drag began. */
export interface DragSession {
  item: TodoRowItem;
  /** Where the row was within the list's viewport when the drag began. */
  viewportTop: number;
  findDropTarget: (translationY: number) => DropTarget;
  /** Scrolls one step while the row is near an edge and has siblings beyond it. */
  scrollAtEdge: (translationY: number) => void;
}

const EDGE_HEIGHT = 72;
const MAX_SCROLL_STEP = 14;

function getEdgeScrollStep(edgeOverlap: number): number {
  return MAX_SCROLL_STEP * Math.min(1, Math.max(0, edgeOverlap / EDGE_HEIGHT));
}

/** Layouts are read on every call, because the list only estimates those of rows that it has not drawn yet. */
export function createDragSession(list: FlashListRef<TodoListItem>, todoId: string): DragSession | null {
  const items = list.props.data ?? [];
  const itemIndex = items.findIndex((candidate) => candidate.type === 'todo' && candidate.todo.id === todoId);
  const item = items[itemIndex];
  const spans = listSiblingSpans(items, itemIndex);
  const sourceIndex = spans.findIndex((span) => span.startIndex === itemIndex);
  const source = spans[sourceIndex];
  const sourceBounds = getSiblingBounds(sourceIndex);
  if (item?.type !== 'todo' || !source || !sourceBounds) return null;

  function getSiblingBounds(index: number): VerticalBounds | undefined {
    const span = spans[index];
    const firstLayout = span && list.getLayout(span.startIndex);
    const lastLayout = span && list.getLayout(span.endIndex - 1);
    return firstLayout && lastLayout && { top: firstLayout.y, bottom: lastLayout.y + lastLayout.height };
  }

  const getScrollTop = (): number => list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const sourceHeight = sourceBounds.bottom - sourceBounds.top;
  const rowHeight = list.getLayout(itemIndex)?.height ?? sourceHeight;
  const viewportTop = sourceBounds.top - getScrollTop();

  return {
    item,
    viewportTop,
    findDropTarget: (translationY) => {
      const top = getScrollTop() + viewportTop + translationY;
      const dropIndex = findDropIndex(sourceIndex, { top, bottom: top + sourceHeight }, getSiblingBounds);
      return { source, target: spans[dropIndex] ?? source, sourceHeight, offset: dropIndex - sourceIndex };
    },
    scrollAtEdge: (translationY) => {
      const rowTop = viewportTop + translationY;
      const viewportHeight = list.getWindowSize().height;
      // The outermost siblings scroll clear of the edges, where a finger can reach past them.
      const minScrollTop = Math.max(0, (getSiblingBounds(0)?.top ?? 0) - EDGE_HEIGHT);
      const maxScrollTop = (getSiblingBounds(spans.length - 1)?.bottom ?? 0) + EDGE_HEIGHT - viewportHeight;
      const spaceAbove = getScrollTop() - minScrollTop;
      const spaceBelow = maxScrollTop - getScrollTop();
      const step =
        translationY < 0
          ? -Math.min(getEdgeScrollStep(EDGE_HEIGHT - rowTop), Math.max(0, spaceAbove))
          : Math.min(
              getEdgeScrollStep(rowTop + rowHeight + EDGE_HEIGHT - viewportHeight),
              Math.max(0, spaceBelow),
            );
      if (step !== 0)
        list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + step, animated: false });
    },
  };
}
