import { useState, type ReactNode } from 'react';

import { getFirstWeekdayIndex, toInstantMs, toLocalDate, type LocalDate } from '@/domain/localDate';
import { getMinuteOfDay } from '@/domain/time';
import { useServices } from '@/state/appContext';
import { useSetting } from '@/state/settings';

import { ActionButton } from './ActionButton';
import { ModalSheet } from './ModalSheet';
import { useColors } from './theme';

interface PickerSheetProps<Value> {
  title: string;
  value: Value;
  /** Called once, on confirmation, right after `onClose`. */
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** No zone changed its clocks on this date, so every wall-clock minute exists on it. */
const TIME_PICKER_DATE = '2001-01-15';
const NOON_MINUTE = 720;

function DateTimeSheet({
  mode,
  title,
  value,
  onChange,
  onClose,
}: PickerSheetProps<number> & { mode: 'date' | 'time' }): ReactNode {
  const { presentation, Picker } = useServices().dateTimeInput;
  const colors = useColors();
  const is24Hour = useSetting('use24h');
  const firstWeekdayIndex = getFirstWeekdayIndex(useSetting('firstWeekday'));
  const [valueMs, setValueMs] = useState(value);

  function confirmValue(confirmedMs: number): void {
    onClose();
    onChange(confirmedMs);
  }

  const picker = (
    <Picker
      mode={mode}
      valueMs={valueMs}
      is24Hour={is24Hour}
      firstWeekdayIndex={firstWeekdayIndex}
      colorScheme={colors.scheme}
      accentColor={colors.accent}
      onChange={presentation === 'dialog' ? confirmValue : setValueMs}
      onDismiss={onClose}
    />
  );

  if (presentation === 'dialog') return picker;
  return (
    <ModalSheet title={title} onClose={onClose}>
      {picker}
      <ActionButton label="Done" onPress={() => confirmValue(valueMs)} />
    </ModalSheet>
  );
}

/** Mount it only while it is open. */
export function DateSheet({ value, onChange, ...sheetProps }: PickerSheetProps<LocalDate>): ReactNode {
  return (
    <DateTimeSheet
      {...sheetProps}
      mode="date"
      value={toInstantMs(value, NOON_MINUTE)}
      onChange={(valueMs) => onChange(toLocalDate(valueMs))}
    />
  );
}

/** Mount it only while it is open. `value` is a wall-clock minute of the day. */
export function TimeSheet({ value, onChange, ...sheetProps }: PickerSheetProps<number>): ReactNode {
  return (
    <DateTimeSheet
      {...sheetProps}
      mode="time"
      value={toInstantMs(TIME_PICKER_DATE, value)}
      onChange={(valueMs) => onChange(getMinuteOfDay(valueMs))}
    />
  );
}
