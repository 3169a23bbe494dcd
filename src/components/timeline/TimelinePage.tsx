import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '@/domain/localDate';

import { useTimelineContext } from './timelineContext';
import { TimelineDay } from './TimelineDay';
import { usePageDays } from './usePageDays';

export function TimelinePage({ firstDate, lastDate }: DateRange): ReactNode {
  const { geometry } = useTimelineContext();
  const days = usePageDays({ firstDate, lastDate }, geometry);
  return (
    <View style={geometry.isVertical ? styles.columns : styles.rows}>
      {days.map((day) => (
        <TimelineDay key={day.date} {...day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' }, rows: { flex: 1 } });
