import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DateSheet } from '@/components/ui/DateTimeSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import { addPeriods, type DatedScope } from '@/domain/goalTheme';
import type { LocalDate } from '@/domain/localDate';

import { usePeriodFormat } from './usePeriodFormat';

interface PeriodPickerProps {
  scope: DatedScope;
  /** Any date of the period. */
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Keeps the arrows still under the finger while the label changes. */
const MIN_LABEL_WIDTH = 104;

export function PeriodPicker({ scope, date, onChange }: PeriodPickerProps): ReactNode {
  const formatPeriod = usePeriodFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const periodLabel = formatPeriod(scope, date);

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-back"
        size="sm"
        label={`Previous ${scope}`}
        onPress={() => onChange(addPeriods(scope, date, -1))}
      />
      <PressTarget
        label={`Choose ${scope}, ${periodLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.label}
      >
        <AppText variant="label" isCentered isScaleCapped>
          {periodLabel}
        </AppText>
      </PressTarget>
      <IconButton
        icon="chevron-forward"
        size="sm"
        label={`Next ${scope}`}
        onPress={() => onChange(addPeriods(scope, date, 1))}
      />
      {isSheetOpen && (
        <DateSheet
          title={`Go to ${scope}`}
          value={date}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1, minWidth: MIN_LABEL_WIDTH, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
