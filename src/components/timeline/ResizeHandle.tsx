import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles } from '@/components/ui/theme';
import { radii, spacing } from '@/constants/tokens';

import { useGrabGesture, type GrabOptions } from './gestures/useGrabGesture';
import { useTimelineContext } from './timelineContext';

interface ResizeHandleProps extends GrabOptions {
  mode: 'resizeStart' | 'resizeEnd';
  color: string;
}

const TARGET_SIZE = 44;
const DOT_SIZE = 12;
/** Most of the target lies outside the preview, so that a short preview can still be moved by its body. */
const TARGET_OUTSET = 32;
const DOT_INSET = TARGET_SIZE - TARGET_OUTSET - DOT_SIZE / 2;

const POSITIONS = {
  vertical: {
    resizeStart: { target: { top: -TARGET_OUTSET, right: 0 }, dot: { bottom: DOT_INSET, right: spacing.sm } },
    resizeEnd: { target: { bottom: -TARGET_OUTSET, left: 0 }, dot: { top: DOT_INSET, left: spacing.sm } },
  },
  horizontal: {
    resizeStart: { target: { left: -TARGET_OUTSET, top: 0 }, dot: { right: DOT_INSET, top: spacing.md } },
    resizeEnd: { target: { right: -TARGET_OUTSET, bottom: 0 }, dot: { left: DOT_INSET, bottom: spacing.md } },
  },
};

export function ResizeHandle({ color, ...grabOptions }: ResizeHandleProps): ReactNode {
  const styles = useStyles();
  const { isVertical } = useTimelineContext().geometry;
  const gesture = useGrabGesture(grabOptions);
  const { target, dot } = POSITIONS[isVertical ? 'vertical' : 'horizontal'][grabOptions.mode];
  return (
    <GestureDetector gesture={gesture}>
      <View testID={`handle-${grabOptions.mode}`} collapsable={false} style={[styles.target, target]}>
        <View style={[styles.dot, dot, { borderColor: color }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', width: TARGET_SIZE, height: TARGET_SIZE },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    backgroundColor: colors.surface,
  },
}));
