import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DateSheet } from '@/components/ui/DateTimeSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import { getWeekdayName } from '@/domain/dateFormat';
import { addDays, getWeekday, type LocalDate } from '@/domain/localDate';
import { getNearbyDayName } from '@/domain/todos/todoLabels';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';

interface DateStepperProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateStepper({ date, onChange }: DateStepperProps): ReactNode {
  const { formatWeekdayDate, formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nearbyDayName = getNearbyDayName(date, useToday());
  const title = nearbyDayName ?? getWeekdayName(getWeekday(date));
  const subtitle = nearbyDayName ? formatWeekdayDate(date) : formatDate(date);
  return (
    <Surface style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        size="md"
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <PressTarget
        label={`Date in view, ${title}, ${subtitle}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        <AppText weight="semibold" isCentered>
          {title}
        </AppText>
        <AppText variant="label" weight="regular" tone="mutedText" isCentered>
          {subtitle}
        </AppText>
      </PressTarget>
      <IconButton
        icon="chevron-forward"
        size="md"
        label="Next day"
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DateSheet
          title="Go to date"
          value={date}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  date: { flex: 1, paddingVertical: spacing.xs + spacing.xxs },
});
