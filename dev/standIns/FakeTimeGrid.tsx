import { format, getHours, getMinutes, setHours, setMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import type { DateTimePickerProps } from '@/services/dateTimeInput';

import { FakePickerCell } from './FakePickerCell';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const CELL_WIDTH = '16.66%';

export function FakeTimeGrid({ valueMs, is24Hour, onChange }: DateTimePickerProps): ReactNode {
  return (
    <View style={styles.sections}>
      <View style={styles.grid}>
        {HOURS.map((hour) => (
          <FakePickerCell
            key={hour}
            text={format(setHours(valueMs, hour), is24Hour ? 'HH' : 'haaa')}
            width={CELL_WIDTH}
            isSelected={getHours(valueMs) === hour}
            onPress={() => onChange(setHours(valueMs, hour).getTime())}
          />
        ))}
      </View>
      <Separator />
      <View style={styles.grid}>
        {MINUTES.map((minute) => (
          <FakePickerCell
            key={minute}
            text={format(setMinutes(valueMs, minute), ':mm')}
            width={CELL_WIDTH}
            isSelected={getMinutes(valueMs) === minute}
            onPress={() => onChange(setMinutes(valueMs, minute).getTime())}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
