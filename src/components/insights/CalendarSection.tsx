import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { MAX_COLORED_CALENDAR_COUNT, type PeriodInsights } from '@/domain/insights/periodInsights';

import { FigureLine } from './FigureLine';
import { rowStyles } from './rowStyles';
import { getSegmentColor } from './segmentColor';
import { ShareBar } from './ShareBar';
import { TotalFigures } from './TotalFigures';
import { useTotalFormat } from './useTotalFormat';

/** The totals by calendar, which are also the legend of the chart. */
export function CalendarSection({ insights }: { insights: PeriodInsights }): ReactNode {
  const colors = useColors();
  const { describeTotal } = useTotalFormat();
  if (insights.calendarTotals.length === 0) return null;
  return (
    <>
      <SectionTitle title="By calendar" />
      <ListGroup>
        {insights.calendarTotals.map(({ calendar, total }, index) => (
          <View
            key={calendar.id}
            accessible
            aria-label={`${calendar.title}, ${describeTotal(total)}`}
            style={[rowStyles.row, rowStyles.withShareBar]}
          >
            <FigureLine title={calendar.title}>
              <TotalFigures total={total} />
            </FigureLine>
            <ShareBar
              share={total.minutes / insights.planned.minutes}
              color={getSegmentColor(index < MAX_COLORED_CALENDAR_COUNT ? calendar : null, colors)}
            />
          </View>
        ))}
      </ListGroup>
    </>
  );
}
