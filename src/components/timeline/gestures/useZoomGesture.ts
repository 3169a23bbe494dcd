import { useState } from 'react';
import { usePinchGesture, type NativeGesture, type PinchGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_HOUR_HEIGHT, MIN_HOUR_HEIGHT } from '@/domain/settings';
import { MINUTES_PER_HOUR } from '@/domain/time';
import { useUpdateSettings } from '@/state/settings';

import { toViewportPoint } from '../geometry';
import { useTimelineContext } from '../timelineContext';
import type { TimeAxis } from '../useTimeAxis';

/** Pinch to change the size of an hour, keeping the minute between the fingers under them. */
export function useZoomGesture(
  { hourSize, getMinuteAt, scrollToOffset }: TimeAxis,
  scrollGesture: NativeGesture,
): { zoomGesture: PinchGesture; isZooming: boolean } {
  const { geometry, hourSize: storedHourSize } = useTimelineContext();
  const { isVertical } = geometry;
  const updateSettings = useUpdateSettings();
  const [isZooming, setIsZooming] = useState(false);
  const origin = useSharedValue({ hourSizePerScale: 0, focalMinute: 0 });

  function finishZoom(isCanceled: boolean, hourHeight: number): void {
    setIsZooming(false);
    if (isCanceled || !updateSettings({ hourHeight })) hourSize.set(storedHourSize);
  }

  const zoomGesture = usePinchGesture({
    testID: 'timeline-pinch',
    simultaneousWith: scrollGesture,
    onActivate: (event) => {
      'worklet';
      const focalPosition = toViewportPoint(event.focalX, event.focalY, isVertical).time;
      origin.set({ hourSizePerScale: hourSize.get() / event.scale, focalMinute: getMinuteAt(focalPosition) });
      scheduleOnRN(setIsZooming, true);
    },
    onUpdate: (event) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return;
      const { hourSizePerScale, focalMinute } = origin.get();
      const size = Math.round(clamp(hourSizePerScale * event.scale, MIN_HOUR_HEIGHT, MAX_HOUR_HEIGHT));
      const focalPosition = toViewportPoint(event.focalX, event.focalY, isVertical).time;
      hourSize.set(size);
      scrollToOffset((focalMinute / MINUTES_PER_HOUR) * size - focalPosition);
    },
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(finishZoom, event.canceled, hourSize.get());
    },
  });

  return { zoomGesture, isZooming };
}
