import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagerTrack } from '@/components/calendar/PagerTrack';
import type { Pager } from '@/components/calendar/usePager';
import { useTodoDates } from '@/components/calendarTodos/useTodoDates';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, spacing } from '@/constants/tokens';
import type { CalendarPage } from '@/domain/calendarPage';
import { listDates, type DateRange } from '@/domain/localDate';
import { calculateTotals } from '@/domain/totals';
import { useVisibleEvents } from '@/state/visibleEvents';

import { AllDayLine } from './AllDayLine';
import { DayLabel } from './DayLabel';
import { DAY_LABEL_WIDTH } from './geometry';
import { useTimelineContext } from './timelineContext';
import { filterAllDayEvents } from './usePageDays';
import { WeekNumber } from './WeekNumber';

function RowHeaderPage({ firstDate, lastDate }: DateRange): ReactNode {
  const styles = useStyles();
  const { rate } = useTimelineContext();
  const range = { firstDate, lastDate };
  const { events } = useVisibleEvents(range);
  const todoDates = useTodoDates(listDates(range));
  return calculateTotals(events, range, rate).days.map(({ date, planned }) => (
    <View key={date} style={styles.row}>
      <DayLabel date={date} planned={planned} width={DAY_LABEL_WIDTH} />
      <View style={styles.allDay}>
        <AllDayLine
          date={date}
          events={filterAllDayEvents(events, date)}
          hasTodos={todoDates.includes(date)}
        />
      </View>
    </View>
  ));
}

function renderPage({ visibleRange }: CalendarPage): ReactNode {
  return <RowHeaderPage {...visibleRange} />;
}

/** Lies over the horizontal timeline, so that each row's label and all-day line stay put while time scrolls. */
export function RowHeaders({ pager }: { pager: Pager }): ReactNode {
  const styles = useStyles();
  const { axisSize } = useTimelineContext().geometry;
  return (
    <View style={styles.overlay}>
      <WeekNumber width={DAY_LABEL_WIDTH} height={axisSize} />
      <PagerTrack pager={pager} renderPage={renderPage} style={styles.track} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  track: { flex: 1 },
  row: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.gridLine,
    pointerEvents: 'box-none',
  },
  allDay: { flex: 1, paddingTop: spacing.xxs, pointerEvents: 'box-none' },
}));
