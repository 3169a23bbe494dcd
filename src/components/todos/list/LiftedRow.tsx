import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, FLOATING_SHADOW, radii, spacing } from '@/constants/tokens';

interface LiftedRowProps {
  top: number;
  translationY: SharedValue<number>;
  children: ReactNode;
}

/** The copy of a dragged row that floats above the list. */
export function LiftedRow({ top, translationY, children }: LiftedRowProps): ReactNode {
  const styles = useStyles();
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));
  return (
    <Animated.View aria-hidden style={[styles.row, { top }, dragStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
