import {
  addDays,
  addMonths,
  format,
  isSameDay,
  isSameMonth,
  startOfMonth,
  startOfWeek,
  type Day,
} from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { DateTimePickerProps } from '@/services/dateTimeInput';

import { FakePickerCell } from './FakePickerCell';

const CELL_WIDTH = '14.28%';

export function FakeDateGrid({ valueMs, firstWeekdayIndex, onChange }: DateTimePickerProps): ReactNode {
  const firstDay = startOfWeek(startOfMonth(valueMs), { weekStartsOn: firstWeekdayIndex as Day });
  const days = Array.from({ length: 42 }, (_, index) => addDays(firstDay, index));
  const stepMonth = (monthCount: number): void => onChange(addMonths(valueMs, monthCount).getTime());
  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" size="md" label="Earlier month" onPress={() => stepMonth(-1)} />
        <AppText weight="semibold">{format(valueMs, 'MMMM yyyy')}</AppText>
        <IconButton icon="chevron-forward" size="md" label="Later month" onPress={() => stepMonth(1)} />
      </View>
      {days.slice(0, 7).map((day) => (
        <AppText key={day.getDay()} variant="caption" tone="mutedText" isCentered style={styles.weekday}>
          {format(day, 'EEE')}
        </AppText>
      ))}
      {days.map((day) => (
        <FakePickerCell
          key={day.getTime()}
          text={format(day, 'd')}
          width={CELL_WIDTH}
          isSelected={isSameDay(day, valueMs)}
          isMuted={!isSameMonth(day, valueMs)}
          onPress={() => onChange(day.getTime())}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  header: { width: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekday: { width: CELL_WIDTH },
});
