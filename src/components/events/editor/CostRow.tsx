import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { MIN_TARGET_SIZE, spacing } from '@/constants/tokens';
import type { EventTiming } from '@/domain/calendarEvent';
import { formatEventDuration } from '@/domain/events/eventTimeLines';
import { MINUTES_PER_HOUR } from '@/domain/time';
import { getDurationCost, getEventCost } from '@/domain/totals';
import type { CalendarRole } from '@/domain/visibleEvent';
import { useDisplayedRate, useFormatters } from '@/state/display';

/** Shows the duration, with its cost where one applies. */
export function CostRow({ timing, role }: { timing: EventTiming; role: CalendarRole }): ReactNode {
  const styles = useStyles();
  const rate = useDisplayedRate();
  const { formatMoney } = useFormatters();
  const cost = getEventCost({ ...timing, role }, rate);
  const hourlyCost = cost === null ? null : getDurationCost(MINUTES_PER_HOUR, rate);
  const duration = formatEventDuration(timing);
  return (
    <View accessible aria-live="polite" style={[styles.row, cost !== null && styles.tintedRow]}>
      <AppText variant="label" tone="mutedText">
        {hourlyCost === null ? duration : `${duration} at ${formatMoney(hourlyCost)} an hour`}
      </AppText>
      {cost !== null && (
        <AppText weight="bold" tone="cost" isTabular>
          {formatMoney(cost)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
  tintedRow: { backgroundColor: colors.costTint },
}));
