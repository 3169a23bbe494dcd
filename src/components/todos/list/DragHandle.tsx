import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { MIN_TARGET_SIZE } from '@/constants/tokens';

import type { ReorderControls } from './useRowReorder';

/** Below the distance at which either platform starts to scroll, so that the handle wins. */
const ACTIVATION_DISTANCE = 4;
/** A sideways movement belongs to the row's swipe. */
const FAILURE_DISTANCE = 8;

export function DragHandleIcon(): ReactNode {
  return (
    <View style={styles.handle}>
      <Icon name="reorder-two-outline" tone="mutedText" />
    </View>
  );
}

export function DragHandle({ todoId, controls }: { todoId: string; controls: ReorderControls }): ReactNode {
  const { translationY, startDrag, endDrag } = controls;
  const pan = usePanGesture({
    testID: `reorder-${todoId}`,
    maxPointers: 1,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetX: [-FAILURE_DISTANCE, FAILURE_DISTANCE],
    onActivate: () => {
      'worklet';
      translationY.set(0);
      scheduleOnRN(startDrag, todoId);
    },
    onUpdate: (event) => {
      'worklet';
      translationY.set(event.translationY);
    },
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(endDrag, translationY.get(), event.canceled);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View testID={`drag-handle-${todoId}`} collapsable={false} style={styles.handle}>
        <DragHandleIcon />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
