import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayNumber } from '@/components/calendar/DayNumber';
import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { radii, spacing } from '@/constants/tokens';
import type { MonthDayLayout } from '@/domain/monthWeekLayout';

import { DATE_HEIGHT, type MonthMetrics } from './monthMetrics';

interface DayCellContentProps {
  day: MonthDayLayout;
  metrics: MonthMetrics;
  isHighlighted: boolean;
  isMuted: boolean;
}

/** A longer number would overlap the centered date, so it stands beside the date instead. */
const MAX_CORNER_COUNT = 9;
const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;
const STRIPE_WIDTH = 2;

function EventDots({ events }: Pick<MonthDayLayout, 'events'>): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.dots}>
      {events.slice(0, MAX_DOT_COUNT).map(({ key, color }) => (
        <View key={key} style={[styles.dot, { backgroundColor: getEventPalette(color, colors).solid }]} />
      ))}
    </View>
  );
}

export function DayCellContent({ day, metrics, isHighlighted, isMuted }: DayCellContentProps): ReactNode {
  const colors = useColors();
  const hasDots = metrics.lineCount === 0;
  return (
    <>
      <View style={styles.dateRow}>
        <DayNumber date={day.date} isHighlighted={isHighlighted} isMuted={isMuted} isSmall />
        {!hasDots && day.hiddenCount > 0 && (
          <AppText
            variant="grid"
            tone="mutedText"
            isScaleCapped
            style={day.hiddenCount <= MAX_CORNER_COUNT && styles.cornerCount}
          >
            {`+${day.hiddenCount}`}
          </AppText>
        )}
      </View>
      {hasDots && <EventDots events={day.events} />}
      {day.titles.map(({ event, rowIndex }) => (
        <AppText
          key={event.key}
          variant={metrics.textVariant}
          tone={isMuted ? 'mutedText' : 'text'}
          numberOfLines={1}
          isScaleCapped
          style={[
            styles.title,
            {
              top: DATE_HEIGHT + rowIndex * metrics.linePitch,
              borderLeftColor: getEventPalette(event.color, colors).solid,
            },
          ]}
        >
          {event.displayTitle}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { height: DATE_HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  cornerCount: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
  title: {
    position: 'absolute',
    left: spacing.xxs,
    right: 0,
    paddingLeft: spacing.xxs,
    borderLeftWidth: STRIPE_WIDTH,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxs, paddingTop: spacing.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
