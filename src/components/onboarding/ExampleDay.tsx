import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CostChip } from '@/components/timeline/CostChip';
import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { EVENT_SWATCHES, getEventPalette } from '@/constants/eventColors';
import { radii, spacing } from '@/constants/tokens';
import type { HourlyRate } from '@/domain/cost';
import { formatDuration } from '@/domain/timeFormat';
import { getDurationCost } from '@/domain/totals';
import { useFormatters } from '@/state/display';

interface ExampleEvent {
  title: string;
  startMinute: number;
  durationMinutes: number;
  color: string;
}

const [, ORANGE, , , GREEN, , BLUE] = EVENT_SWATCHES;

const EXAMPLE_EVENTS: ExampleEvent[] = [
  { title: 'Team meeting', startMinute: 540, durationMinutes: 120, color: BLUE.color },
  { title: 'Lunch', startMinute: 720, durationMinutes: 60, color: GREEN.color },
  { title: 'Commute', startMinute: 1050, durationMinutes: 45, color: ORANGE.color },
];

const HEIGHT_PER_MINUTE = 0.65;
const STRIPE_WIDTH = 3;

function ExampleBlock({ event, rate }: { event: ExampleEvent; rate: HourlyRate | null }): ReactNode {
  const { title, startMinute, durationMinutes, color } = event;
  const { solid, tint, onTint } = getEventPalette(color, useColors());
  const { formatMoney, formatTimeRange } = useFormatters();
  const cost = getDurationCost(durationMinutes, rate);
  return (
    <View
      accessible
      style={[styles.block, { minHeight: durationMinutes * HEIGHT_PER_MINUTE, backgroundColor: tint }]}
    >
      <View style={[styles.stripe, { backgroundColor: solid }]} />
      <View style={styles.text}>
        <AppText variant="label" weight="semibold" color={onTint}>
          {title}
        </AppText>
        <AppText variant="caption" color={onTint}>
          {formatTimeRange(startMinute, startMinute + durationMinutes)}
        </AppText>
      </View>
      <CostChip text={cost === null ? formatDuration(durationMinutes) : formatMoney(cost)} />
    </View>
  );
}

/** Three events priced at `rate`. Without a rate they show their durations. */
export function ExampleDay({ rate }: { rate: HourlyRate | null }): ReactNode {
  return (
    <Surface style={styles.day}>
      {EXAMPLE_EVENTS.map((event) => (
        <ExampleBlock key={event.title} event={event} rate={rate} />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.xs, padding: spacing.md },
  block: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE_WIDTH },
  text: { flex: 1 },
});
