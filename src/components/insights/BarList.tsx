import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/ui/Surface';
import { MIN_TARGET_SIZE, spacing } from '@/constants/tokens';
import { formatMonth } from '@/domain/dateFormat';
import { useFormatters } from '@/state/display';

import { BarButton } from './BarButton';
import type { BarsProps } from './BarChart';
import { FigureLine } from './FigureLine';
import { TotalFigures } from './TotalFigures';

/** The text alternative of the chart. */
export function BarList({ scope, bars }: BarsProps): ReactNode {
  const formatters = useFormatters();
  const formatTitle = scope === 'year' ? formatMonth : formatters.formatWeekdayDate;
  return (
    <View style={styles.list}>
      {bars.map((bar) => (
        <View key={bar.range.firstDate}>
          <Separator />
          <BarButton scope={scope} bar={bar} style={styles.row}>
            <FigureLine title={formatTitle(bar.range.firstDate)}>
              <TotalFigures total={bar.total} />
            </FigureLine>
          </BarButton>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm, marginBottom: -spacing.md },
  row: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: spacing.sm },
});
