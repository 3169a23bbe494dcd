import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import type { PeriodInsights } from '@/domain/insights/periodInsights';

import { FigureLine } from './FigureLine';
import { rowStyles } from './rowStyles';
import { ShareBar } from './ShareBar';
import { TotalFigures } from './TotalFigures';
import { useTotalFormat } from './useTotalFormat';

export function CalendarSection({ insights }: { insights: PeriodInsights }): ReactNode {
  const colors = useColors();
  const { describeTotal } = useTotalFormat();
  if (insights.calendarTotals.length === 0) return null;
  return (
    <>
      <SectionTitle title="By calendar" />
      <ListGroup>
        {insights.calendarTotals.map(({ calendar, total }) => (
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
              color={getEventPalette(calendar.color, colors).solid}
            />
          </View>
        ))}
      </ListGroup>
    </>
  );
}
