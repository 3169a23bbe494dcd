import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { useColors } from '@/components/ui/theme';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { getEventPalette } from '@/constants/eventColors';
import { radii, spacing } from '@/constants/tokens';
import { getEventDayLabels, type EventDayLabels } from '@/domain/eventDayLabels';
import type { LocalDate } from '@/domain/localDate';
import { getElapsedMinutes } from '@/domain/time';
import { formatDuration } from '@/domain/timeFormat';
import { getEventCost } from '@/domain/totals';
import type { VisibleEvent } from '@/domain/visibleEvent';
import { useDensityTokens, useDisplayedRate, useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';

interface EventRowProps {
  event: VisibleEvent;
  /** The date of the list, to which the times of a longer event are clipped. */
  date: LocalDate;
  onPress: (event: VisibleEvent) => void;
}

const TIME_COLUMN_WIDTH_12H = 64;
const TIME_COLUMN_WIDTH_24H = 44;
const STRIPE_WIDTH = 3;
const STRIPE_HEIGHT = 32;
const RECORD_STRIPE_SEGMENT_COUNT = 4;
/** A cost that takes more of the window's width than this moves below the title. */
const MAX_COST_WIDTH_FRACTION = 0.27;
const COST_CHARACTER_WIDTH = 9;

function formatRecordLabel(event: VisibleEvent): string | null {
  if (event.role !== 'tracked') return null;
  return event.isAllDay
    ? 'Tracked'
    : `Tracked ${formatDuration(getElapsedMinutes(event.startMs, event.endMs))}`;
}

function TimeColumn({ times }: Pick<EventDayLabels, 'times'>): ReactNode {
  const minWidth = useSetting('use24h') ? TIME_COLUMN_WIDTH_24H : TIME_COLUMN_WIDTH_12H;
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.times, { minWidth: minWidth * fontScale }]}>
      <AppText variant="label" isTabular>
        {times?.start ?? 'All day'}
      </AppText>
      {times && (
        <AppText variant="label" weight="regular" tone="mutedText" isTabular>
          {times.end}
        </AppText>
      )}
    </View>
  );
}

/** Solid for a planned event and dashed for a tracked record. */
function ColorStripe({ event }: { event: VisibleEvent }): ReactNode {
  const backgroundColor = getEventPalette(event.color, useColors()).solid;
  const segmentCount = event.role === 'tracked' ? RECORD_STRIPE_SEGMENT_COUNT : 1;
  return (
    <View style={styles.stripe}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.stripeSegment, { backgroundColor }]} />
      ))}
    </View>
  );
}

/** An event in the list of one date. It uses no navigation context, so it also works inside a sheet. */
export function EventRow({ event, date, onPress }: EventRowProps): ReactNode {
  const { rowMinHeight, rowPadding, rowText } = useDensityTokens();
  const formatters = useFormatters();
  const cost = getEventCost(event, useDisplayedRate());
  const { width, fontScale } = useWindowDimensions();
  // With large text, the times and the cost leave no room for a title between them.
  const isStacked = useIsLargeText();

  const { times, continuation } = getEventDayLabels(event, date, formatters);
  const timeText = times ? `${times.start} – ${times.end}` : 'All day';
  const costText = cost === null ? null : formatters.formatMoney(cost);
  const costWidth = (costText?.length ?? 0) * COST_CHARACTER_WIDTH * fontScale;
  const isCostBelow = isStacked || costWidth > width * MAX_COST_WIDTH_FRACTION;
  const details = [formatRecordLabel(event), continuation, event.location.trim()].filter(Boolean);
  const subtitle = (isStacked ? [timeText, ...details] : details).join(' · ');
  const costLabel = costText && (
    <AppText variant="callout" weight="semibold" tone="cost" isTabular>
      {costText}
    </AppText>
  );

  return (
    <PressTarget
      label={[event.displayTitle, timeText, ...details, costText].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      style={[styles.row, { minHeight: rowMinHeight, paddingVertical: rowPadding }]}
    >
      {!isStacked && <TimeColumn times={times} />}
      <ColorStripe event={event} />
      <View style={styles.titles}>
        <AppText variant={rowText} weight="regular" numberOfLines={2}>
          {event.displayTitle}
        </AppText>
        {subtitle ? (
          <AppText variant="label" weight="regular" tone="mutedText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {isCostBelow && costLabel}
      </View>
      {!isCostBelow && costLabel}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  times: { alignItems: 'flex-end' },
  stripe: { width: STRIPE_WIDTH, height: STRIPE_HEIGHT, gap: spacing.xxs },
  stripeSegment: { flex: 1, borderRadius: radii.full },
  titles: { flex: 1 },
});
