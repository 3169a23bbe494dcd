import { createContext, use, type ReactNode } from 'react';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { MINUTES_PER_HOUR } from '@/domain/time';
import type { MinuteRange } from '@/domain/timeline/spanTiming';

import { BlockText, type BlockTextProps } from './BlockText';
import { useTimelineContext } from './timelineContext';
import type { TimeAxis } from './useTimeAxis';

export const TimeAxisContext = createContext<TimeAxis | null>(null);

/** The size of the text along the time axis. */
const TEXT_SIZES = { vertical: 92, horizontal: 160 };

/** The text of a long block, which stays in view while the block's start is scrolled out of it. */
export function StickyBlockText({
  startMinute,
  endMinute,
  ...textProps
}: BlockTextProps & MinuteRange): ReactNode {
  const timeAxis = use(TimeAxisContext);
  if (!timeAxis) throw new Error('StickyBlockText requires a TimeAxisContext provider');
  const { hourSize, scrollOffset } = timeAxis;
  const { isVertical } = useTimelineContext().geometry;
  const width = isVertical ? textProps.width : Math.min(textProps.width, TEXT_SIZES.horizontal);
  const textSize = isVertical ? TEXT_SIZES.vertical : width;

  const stickyStyle = useAnimatedStyle(() => {
    const minuteSize = hourSize.get() / MINUTES_PER_HOUR;
    const maxOffset = Math.max(0, (endMinute - startMinute) * minuteSize - textSize);
    const offset = clamp(scrollOffset.get() - startMinute * minuteSize, 0, maxOffset);
    return { transform: [{ translateX: isVertical ? 0 : offset }, { translateY: isVertical ? offset : 0 }] };
  });

  return (
    <Animated.View style={[{ width }, stickyStyle]}>
      <BlockText {...textProps} width={width} />
    </Animated.View>
  );
}
