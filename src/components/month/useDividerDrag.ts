import { useEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/tokens';
import { MAX_MONTH_WEEKS } from '@/domain/settings';
import { useServices } from '@/state/appContext';
import { useSetting } from '@/state/settings';

import { useSetWeekCount } from './useSetWeekCount';

export interface DividerDrag {
  gesture: PanGesture;
  /** The position of the divider in weeks, which is fractional while it moves. */
  position: SharedValue<number>;
  /** The number of weeks that a release would save, or null outside a drag. */
  pendingWeekCount: number | null;
}

const ACTIVATION_DISTANCE = 4;
const SNAP_ANIMATION = { duration: MOTION_DURATION_MS };

export function useDividerDrag(weekHeight: number): DividerDrag {
  const { playHaptic } = useServices();
  const weekCount = useSetting('monthWeeks');
  const setWeekCount = useSetWeekCount();
  const [pendingWeekCount, setPendingWeekCount] = useState<number | null>(null);
  const position = useSharedValue(weekCount);
  const startPosition = useSharedValue(weekCount);

  useEffect(() => {
    position.set(withTiming(weekCount, SNAP_ANIMATION));
  }, [position, weekCount]);

  function handleSnap(snappedWeekCount: number): void {
    playHaptic('selection');
    setPendingWeekCount(snappedWeekCount);
  }

  function handleRelease(releasedWeekCount: number): void {
    setPendingWeekCount(null);
    if (!setWeekCount(releasedWeekCount)) position.set(withTiming(weekCount, SNAP_ANIMATION));
  }

  const gesture = usePanGesture({
    testID: 'month-divider',
    maxPointers: 1,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      startPosition.set(position.get());
      scheduleOnRN(handleSnap, Math.round(position.get()));
    },
    onUpdate: (event) => {
      'worklet';
      const nextPosition = clamp(startPosition.get() + event.translationY / weekHeight, 1, MAX_MONTH_WEEKS);
      if (Math.round(nextPosition) !== Math.round(position.get())) {
        scheduleOnRN(handleSnap, Math.round(nextPosition));
      }
      position.set(nextPosition);
    },
    onDeactivate: (event) => {
      'worklet';
      const releasedWeekCount = event.canceled ? weekCount : Math.round(position.get());
      position.set(withTiming(releasedWeekCount, SNAP_ANIMATION));
      scheduleOnRN(handleRelease, releasedWeekCount);
    },
  });

  return { gesture, position, pendingWeekCount };
}
