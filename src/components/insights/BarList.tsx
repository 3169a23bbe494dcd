import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { Separator } from '@/components/ui/Surface';
import { MIN_TARGET_SIZE, spacing } from '@/constants/tokens';
import { formatMonth } from '@/domain/dateFormat';
import { formatBarName } from '@/domain/insights/insightLabels';
import { useFormatters } from '@/state/display';

import type { BarsProps } from './BarChart';
import { FigureLine } from './FigureLine';
import { TotalFigures } from './TotalFigures';
import { useTotalFormat } from './useTotalFormat';

/** The text alternative of the chart. */
export function BarList({ scope, bars, onOpenBar }: BarsProps): ReactNode {
  const formatters = useFormatters();
  const { describeTotal } = useTotalFormat();
  const formatTitle = scope === 'year' ? formatMonth : formatters.formatWeekdayDate;
  return (
    <View style={styles.list}>
      {bars.map((bar) => (
        <View key={bar.range.firstDate}>
          <Separator />
          <PressTarget
            label={`${formatBarName(scope, bar.range.firstDate, formatters)}, ${describeTotal(bar.total)}`}
            accessibilityHint="Opens in the calendar"
            onPress={() => onOpenBar(bar)}
            style={styles.row}
          >
            <FigureLine title={formatTitle(bar.range.firstDate)}>
              <TotalFigures total={bar.total} />
            </FigureLine>
          </PressTarget>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm, marginBottom: -spacing.md },
  row: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: spacing.sm },
});
