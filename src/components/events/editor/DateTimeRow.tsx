import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { DateSheet, TimeSheet } from '@/components/ui/DateTimeSheet';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { spacing } from '@/constants/tokens';
import { getYearRange, isDateInRange, type LocalDate } from '@/domain/localDate';
import { useToday } from '@/state/clock';
import { useDensityTokens, useFormatters } from '@/state/display';

interface DateTimeRowProps {
  title: string;
  /** The first word of the pickers' names: `Start` gives `Start date` and `Start time`. */
  name: string;
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
  time?: { minuteOfDay: number; onChange: (minuteOfDay: number) => void };
}

export function DateTimeRow({ title, name, date, onDateChange, time }: DateTimeRowProps): ReactNode {
  const { formatDate, formatShortDate, formatTime } = useFormatters();
  const { rowMinHeight, rowPadding, rowText } = useDensityTokens();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  // In a narrow window a date of this year drops its year, so that both chips stay on one line.
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const isThisYear = isDateInRange(date, getYearRange(useToday()));
  const closePicker = (): void => setOpenPicker(null);
  return (
    <View
      style={[
        isLargeText ? styles.column : styles.row,
        { minHeight: rowMinHeight, paddingVertical: rowPadding },
      ]}
    >
      <AppText variant={rowText} weight="regular">
        {title}
      </AppText>
      <View style={[styles.chips, !isLargeText && styles.trailingChips]}>
        <ChoiceChip
          text={isNarrow && isThisYear ? formatShortDate(date) : formatDate(date)}
          label={`${name} date, ${formatDate(date)}`}
          onPress={() => setOpenPicker('date')}
        />
        {time && (
          <ChoiceChip
            text={formatTime(time.minuteOfDay)}
            label={`${name} time, ${formatTime(time.minuteOfDay)}`}
            onPress={() => setOpenPicker('time')}
          />
        )}
      </View>
      {openPicker === 'date' && (
        <DateSheet title={`${name} date`} value={date} onChange={onDateChange} onClose={closePicker} />
      )}
      {openPicker === 'time' && time && (
        <TimeSheet
          title={`${name} time`}
          value={time.minuteOfDay}
          onChange={time.onChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  column: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  trailingChips: { flex: 1, justifyContent: 'flex-end' },
});
