import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles, useColors } from '@/components/ui/theme';
import { BORDER_WIDTH, radii, spacing, textVariants } from '@/constants/tokens';
import { formatAxisLabel } from '@/domain/insights/insightLabels';
import type { InsightScope } from '@/domain/insights/period';
import type { ChartBar } from '@/domain/insights/periodInsights';
import { isDateInRange } from '@/domain/localDate';
import { estimateTextWidth } from '@/domain/textWidth';
import { useToday } from '@/state/clock';

import { BarButton } from './BarButton';
import { getSegmentColor } from './segmentColor';
import { useCardTextWidth } from './useCardTextWidth';
import { useTotalFormat } from './useTotalFormat';

export interface BarsProps {
  scope: InsightScope;
  bars: readonly ChartBar[];
}

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const PLOT_HEIGHT = MAX_BAR_HEIGHT + spacing.xl;
/** Wider than a month's column, so that a two-digit day does not wrap. */
const AXIS_LABEL_WIDTH = 44;
export const CHART_HEIGHT = PLOT_HEIGHT + spacing.sm + textVariants.caption.lineHeight;

interface BarStackProps {
  bar: ChartBar;
  height: number;
  isNarrow: boolean;
}

function BarStack({ bar, height, isNarrow }: BarStackProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.stack,
        isNarrow && styles.narrowStack,
        bar.segments.length === 0 && styles.emptyStack,
        { height },
      ]}
    >
      {bar.segments.map(({ calendar, total }) => (
        <View
          key={calendar?.id ?? 'other'}
          style={{ flex: total.minutes, backgroundColor: getSegmentColor(calendar, colors) }}
        />
      ))}
    </View>
  );
}

function AxisLabels({ scope, bars }: BarsProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <View aria-hidden style={styles.axis}>
      {bars.map(({ range }) => {
        const label = formatAxisLabel(scope, range.firstDate);
        const isCurrent = isDateInRange(today, range);
        return (
          <View key={range.firstDate} style={styles.axisCell}>
            {label !== '' && (
              <AppText
                variant="caption"
                weight={isCurrent ? 'bold' : 'medium'}
                tone={isCurrent ? 'text' : 'mutedText'}
                isCentered
                isScaleCapped
                style={styles.axisLabel}
              >
                {label}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Bars stacked by calendar. Each shows its figure if all figures fit; otherwise a line marks the highest. */
export function BarChart({ scope, bars }: BarsProps): ReactNode {
  const styles = useStyles();
  const { formatShortFigure } = useTotalFormat();
  const columnWidth = useCardTextWidth() / bars.length;

  const highestTotal = bars
    .map(({ total }) => total)
    .reduce((highest, total) => (total.minutes > highest.minutes ? total : highest));
  const showsFigures = bars.every(
    ({ total }) => estimateTextWidth(formatShortFigure(total), textVariants.caption.fontSize) <= columnWidth,
  );

  return (
    <View>
      {!showsFigures && (
        <View aria-hidden style={styles.highestLine}>
          <AppText variant="caption" tone="mutedText" isScaleCapped>
            {`Highest ${formatShortFigure(highestTotal)}`}
          </AppText>
        </View>
      )}
      <View style={styles.plot}>
        {bars.map((bar) => (
          <BarButton key={bar.range.firstDate} scope={scope} bar={bar} style={styles.column}>
            {showsFigures && bar.total.minutes > 0 && (
              <AppText variant="caption" tone="mutedText" isScaleCapped>
                {formatShortFigure(bar.total)}
              </AppText>
            )}
            <BarStack
              bar={bar}
              height={Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * bar.total.minutes) / highestTotal.minutes)}
              isNarrow={scope !== 'week'}
            />
          </BarButton>
        ))}
      </View>
      <AxisLabels scope={scope} bars={bars} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { height: PLOT_HEIGHT, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  stack: {
    width: '74%',
    flexDirection: 'column-reverse',
    gap: BORDER_WIDTH,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  narrowStack: { borderRadius: radii.xs },
  emptyStack: { backgroundColor: colors.inset },
  highestLine: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT - MAX_BAR_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.border,
  },
  axis: { flexDirection: 'row', paddingTop: spacing.sm },
  axisCell: { flex: 1, alignItems: 'center' },
  axisLabel: { width: AXIS_LABEL_WIDTH },
}));
