import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagerTrack } from '@/components/calendar/PagerTrack';
import type { Pager } from '@/components/calendar/usePager';
import { useTodoDates } from '@/components/calendarTodos/useTodoDates';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, spacing } from '@/constants/tokens';
import type { CalendarPage } from '@/domain/calendarPage';
import { listDates, type DateRange } from '@/domain/localDate';
import { calculateTotals } from '@/domain/totals';
import { useCurrentPage } from '@/state/calendarView';
import { useVisibleEvents } from '@/state/visibleEvents';

import { AllDayStrip, getAllDayStripHeight } from './AllDayStrip';
import { DayLabel, getDayLabelHeight } from './DayLabel';
import { useTimelineContext } from './timelineContext';
import { WeekNumber } from './WeekNumber';

function getLabelHeight(fontScale: number): number {
  return spacing.md + getDayLabelHeight(fontScale);
}

function ColumnHeaderPage({ firstDate, lastDate }: DateRange): ReactNode {
  const styles = useStyles();
  const { geometry, rate } = useTimelineContext();
  const range = { firstDate, lastDate };
  const { events } = useVisibleEvents(range);
  const todoDates = useTodoDates(listDates(range));
  return (
    <>
      <View style={[styles.labels, { height: getLabelHeight(geometry.fontScale) }]}>
        {calculateTotals(events, range, rate).days.map(({ date, planned }) => (
          <DayLabel key={date} date={date} planned={planned} width={geometry.daySize} />
        ))}
      </View>
      <AllDayStrip range={range} events={events} todoDates={todoDates} />
    </>
  );
}

function renderPage({ visibleRange }: CalendarPage): ReactNode {
  return <ColumnHeaderPage {...visibleRange} />;
}

/** The day labels and the all-day strip above the columns of a vertical page of several days. */
export function ColumnHeaders({ pager }: { pager: Pager }): ReactNode {
  const styles = useStyles();
  const { axisSize, fontScale } = useTimelineContext().geometry;
  const range = useCurrentPage().visibleRange;
  const { events } = useVisibleEvents(range);
  const todoDates = useTodoDates(listDates(range));
  const labelHeight = getLabelHeight(fontScale);
  const height = labelHeight + getAllDayStripHeight({ range, events, todoDates }) + spacing.xxs;
  return (
    <View style={styles.header}>
      <WeekNumber width={axisSize} height={labelHeight} />
      <PagerTrack pager={pager} renderPage={renderPage} style={{ flex: 1, height }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', borderBottomWidth: BORDER_WIDTH, borderBottomColor: colors.gridLine },
  labels: { flexDirection: 'row', paddingTop: spacing.xs },
}));
