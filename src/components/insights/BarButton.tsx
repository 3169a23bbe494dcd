import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { formatBarName } from '@/domain/insights/insightLabels';
import type { InsightScope } from '@/domain/insights/period';
import type { ChartBar } from '@/domain/insights/periodInsights';
import { useFormatters } from '@/state/display';

import { useOpenPeriod } from './useOpenPeriod';
import { useTotalFormat } from './useTotalFormat';

interface BarButtonProps {
  scope: InsightScope;
  bar: ChartBar;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A column of the chart or a row of its list, which opens the day or month of `bar` in the calendar. */
export function BarButton({ scope, bar, ...targetProps }: BarButtonProps): ReactNode {
  const formatters = useFormatters();
  const { describeTotal } = useTotalFormat();
  const openPeriod = useOpenPeriod();
  const { firstDate } = bar.range;
  return (
    <PressTarget
      {...targetProps}
      label={`${formatBarName(scope, firstDate, formatters)}, ${describeTotal(bar.total)}`}
      accessibilityHint="Opens in the calendar"
      onPress={() => openPeriod(firstDate, scope === 'year' ? 'month' : 'day')}
    />
  );
}
