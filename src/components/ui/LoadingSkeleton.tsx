import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii } from '@/constants/tokens';

import { useColors } from './theme';

interface LoadingSkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
}

/** A load that ends within this time shows no placeholder, so nothing flashes. */
const APPEARANCE_DELAY_MS = 80;

export function LoadingSkeleton({ height, width = '100%' }: LoadingSkeletonProps): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1, { duration: MOTION_DURATION_MS })));
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      style={[{ width, height, borderRadius: radii.sm, backgroundColor: colors.inset }, fadeStyle]}
    />
  );
}
