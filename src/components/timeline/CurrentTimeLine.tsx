import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';
import { getMinuteOfDay } from '@/domain/time';
import { useNowMs } from '@/state/clock';

import { getRectStyle, toScreenSize, type TimelineGeometry } from './geometry';

const LINE_WIDTH = 2;
const DOT_SIZE = 8;

/** The only part of the calendar that renders every minute. */
export function CurrentTimeLine({ geometry }: { geometry: TimelineGeometry }): ReactNode {
  const styles = useStyles();
  const { isVertical, daySize } = geometry;
  const minute = getMinuteOfDay(useNowMs());
  const rect = { startMinute: minute, endMinute: minute, crossStart: 0, crossSize: daySize };
  return (
    <View
      testID="current-time-line"
      style={[styles.anchor, isVertical && styles.row, getRectStyle(rect, isVertical)]}
    >
      <View style={styles.dot} />
      <View style={[styles.line, toScreenSize(LINE_WIDTH, daySize - DOT_SIZE, isVertical)]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full, backgroundColor: colors.currentTime },
  line: { backgroundColor: colors.currentTime },
}));
