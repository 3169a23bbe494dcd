import { memo, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Separator } from '@/components/ui/Surface';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';
import type { MoveTodo } from '@/state/todos/listOrder';
import { useTodoActions } from '@/state/todos/todoHooks';

import { TodoRow, type RowAction, type TodoRowProps } from '../TodoRow';
import { useSkipAction } from '../useSkipAction';
import { DragHandle } from './DragHandle';
import { SwipeActions } from './SwipeActions';
import type { ReorderControls } from './useRowReorder';

interface SwipeableTodoRowProps extends Omit<TodoRowProps, 'accessibilityActions' | 'trailing'> {
  isFirst: boolean;
  isLast: boolean;
  /** Whether this is the one row of the list that shows its actions. */
  isSwiped: boolean;
  onSwipeChange: (todoId: string, isSwiped: boolean) => void;
  /** Null for a row that cannot be reordered. */
  reorderControls: ReorderControls | null;
  onMove: MoveTodo;
}

/** One slice of a section's card. */
export const SwipeableTodoRow = memo(function SwipeableTodoRow({
  isFirst,
  isLast,
  isSwiped,
  onSwipeChange,
  reorderControls,
  onMove,
  ...rowProps
}: SwipeableTodoRowProps): ReactNode {
  const { todo, date } = rowProps;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasSwipedRef = useRef(false);
  const { deleteTodo } = useTodoActions();
  const skipAction = useSkipAction(todo, date);

  // The list recycles this component for other todos.
  useEffect(() => swipeableRef.current?.reset(), [todo.id]);

  useEffect(() => {
    if (wasSwipedRef.current && !isSwiped) swipeableRef.current?.close();
    wasSwipedRef.current = isSwiped;
  }, [isSwiped]);

  function runSwipeAction(action: (() => void) | undefined): void {
    onSwipeChange(todo.id, false);
    action?.();
  }

  const deleteAction = { label: 'Delete', onPress: () => deleteTodo(todo.id) };
  const moveActions: RowAction[] = [
    { label: 'Move up', onPress: () => onMove(todo.id, -1) },
    { label: 'Move down', onPress: () => onMove(todo.id, 1) },
  ];

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Separator />}
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        childrenContainerStyle={styles.row}
        onSwipeableWillOpen={() => onSwipeChange(todo.id, true)}
        onSwipeableWillClose={() => onSwipeChange(todo.id, false)}
        renderRightActions={(_progress, translationX) => (
          <SwipeActions
            translationX={translationX}
            isRevealed={isSwiped}
            skipAction={skipAction}
            onSkip={() => runSwipeAction(skipAction?.onPress)}
            onDelete={() => runSwipeAction(deleteAction.onPress)}
          />
        )}
      >
        <TodoRow
          {...rowProps}
          accessibilityActions={[
            ...(skipAction ? [skipAction] : []),
            ...(reorderControls ? moveActions : []),
            deleteAction,
          ]}
          trailing={reorderControls && <DragHandle todoId={todo.id} controls={reorderControls} />}
        />
      </ReanimatedSwipeable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  slice: {
    marginHorizontal: spacing.lg,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstSlice: { borderTopWidth: BORDER_WIDTH, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastSlice: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  row: { backgroundColor: colors.surface },
}));
