import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldError } from '@/components/ui/FieldError';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/constants/tokens';
import { getWeekdayInitial, getWeekdayName } from '@/domain/dateFormat';
import { listWeekdays } from '@/domain/localDate';
import { NO_WEEKDAY_MESSAGE, toggleSortedItem } from '@/domain/todos/todoForm';
import { useSetting } from '@/state/settings';

import type { TodoFieldProps } from './todoControl';

export function WeekdaysField({ control }: TodoFieldProps): ReactNode {
  const isLargeText = useIsLargeText();
  const firstWeekday = useSetting('firstWeekday');
  const { value: weekdays, onChange } = useController({ control, name: 'weekdays' }).field;

  function toggleWeekday(weekday: number): void {
    onChange(toggleSortedItem(weekdays, weekday));
  }

  return (
    <View style={styles.field}>
      <View style={[styles.chips, isLargeText && styles.wrappedChips]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <ChoiceChip
            key={weekday}
            text={getWeekdayInitial(weekday)}
            label={getWeekdayName(weekday)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <FieldError message={weekdays.length === 0 ? NO_WEEKDAY_MESSAGE : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md, gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  wrappedChips: { justifyContent: 'center', columnGap: spacing.sm },
});
