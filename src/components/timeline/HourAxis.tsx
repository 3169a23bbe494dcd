import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, spacing, textVariants } from '@/constants/tokens';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time';

import { useTimelineContext } from './timelineContext';

const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);
const LABEL_WIDTH = 44;

/** The hour labels and the hour lines, which stay behind the pages as they slide. */
export function HourAxis(): ReactNode {
  const styles = useStyles();
  const { geometry, hourSize, formatters } = useTimelineContext();
  const { isVertical, axisSize, fontScale } = geometry;
  const labelWidth = LABEL_WIDTH * fontScale;
  const labelInterval = isVertical ? 1 : Math.ceil(labelWidth / hourSize);
  const labelStyle = isVertical
    ? {
        top: (-textVariants.caption.lineHeight * fontScale) / 2,
        width: axisSize - spacing.xs,
        textAlign: 'right' as const,
      }
    : { top: spacing.xs, left: -labelWidth / 2, width: labelWidth, textAlign: 'center' as const };
  const lineStyle = isVertical
    ? { marginLeft: axisSize, height: BORDER_WIDTH }
    : { marginTop: axisSize, width: BORDER_WIDTH, flex: 1 };

  return (
    <View aria-hidden style={[styles.axis, !isVertical && styles.row]}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          {hour > 0 && <View style={[styles.line, lineStyle]} />}
          {hour > 0 && hour % labelInterval === 0 && (
            <AppText
              variant="caption"
              tone="mutedText"
              numberOfLines={1}
              isScaleCapped
              style={[styles.label, labelStyle]}
            >
              {formatters.formatHour(hour * MINUTES_PER_HOUR)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  axis: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  hour: { flex: 1 },
  line: { backgroundColor: colors.gridLine },
  label: { position: 'absolute' },
}));
