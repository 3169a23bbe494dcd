import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/tokens';
import { getRowShift, type RowMove } from '@/domain/todos/rowReorder';

export const RowMoveContext = createContext<RowMove | null>(null);

type ReorderCellProps = ComponentProps<typeof View> & { index: number };

/**
 * The list's cell, which slides aside for a dragged row. The shift is a prop with a transition, so that it ends
 * in the same commit as the new order begins.
 */
export function ReorderCell({ index, children, ...viewProps }: ReorderCellProps): ReactNode {
  const move = use(RowMoveContext);
  const isMotionReduced = useReducedMotion();
  const isLifted = move !== null && index >= move.source.startIndex && index < move.source.endIndex;
  return (
    <View {...viewProps}>
      <Animated.View
        style={{
          opacity: isLifted ? 0 : 1,
          transform: [{ translateY: move ? getRowShift(move, index) : 0 }],
          transitionProperty: move && !isMotionReduced ? 'transform' : 'none',
          transitionDuration: MOTION_DURATION_MS,
        }}
      >
        {children}
      </Animated.View>
    </View>
  );
}
