import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { spacing } from '@/constants/tokens';
import { calculateTotals } from '@/domain/totals';
import { useSelectedDate } from '@/state/calendarView';
import { useDisplayedRate, useFormatters } from '@/state/display';
import { useVisibleEvents } from '@/state/visibleEvents';

import { TotalText } from './TotalText';

/** The selected date and its planned total. */
export function DayListHeader(): ReactNode {
  const date = useSelectedDate();
  const range = { firstDate: date, lastDate: date };
  const { events } = useVisibleEvents(range);
  const { formatLongWeekdayDate } = useFormatters();
  const { planned } = calculateTotals(events, range, useDisplayedRate());
  // On a small phone the add button can lie over the end of this row.
  const isStacked = useIsNarrow();
  return (
    <View style={[styles.header, !isStacked && styles.row]}>
      <AppText role="heading" weight="semibold" isScaleCapped>
        {formatLongWeekdayDate(date)}
      </AppText>
      <TotalText total={planned} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
