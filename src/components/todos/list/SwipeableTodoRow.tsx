import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Separator } from '@/components/ui/Surface';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';

import { ListTodoRow, type ListTodoRowProps } from './ListTodoRow';
import { SwipeActions } from './SwipeActions';

interface SwipeableTodoRowProps extends ListTodoRowProps {
  isFirst: boolean;
  isLast: boolean;
  /** Whether this is the one row of the list that shows its actions. */
  isSwiped: boolean;
  onSwipeChange: (todoId: string, isSwiped: boolean) => void;
}

/** One slice of a section's card. */
export const SwipeableTodoRow = memo(function SwipeableTodoRow({
  isFirst,
  isLast,
  isSwiped,
  onSwipeChange,
  ...rowProps
}: SwipeableTodoRowProps): ReactNode {
  const { todo } = rowProps;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasSwipedRef = useRef(false);
  // The list recycles this component for other todos, which start closed.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [todo.id]);
  useEffect(() => swipeableRef.current?.reset(), [todo.id]);

  useEffect(() => {
    if (wasSwipedRef.current && !isSwiped) swipeableRef.current?.close();
    wasSwipedRef.current = isSwiped;
  }, [isSwiped]);

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Separator />}
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        childrenContainerStyle={styles.row}
        onSwipeableOpenStartDrag={() => setIsRevealed(true)}
        onSwipeableWillOpen={() => onSwipeChange(todo.id, true)}
        onSwipeableWillClose={() => onSwipeChange(todo.id, false)}
        onSwipeableClose={() => setIsRevealed(false)}
        renderRightActions={() => (
          <SwipeActions todo={todo} isRevealed={isRevealed} onClose={() => onSwipeChange(todo.id, false)} />
        )}
      >
        <ListTodoRow {...rowProps} />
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
