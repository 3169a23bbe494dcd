import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldError } from '@/components/ui/FieldError';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/tokens';
import {
  formatReminder,
  MAX_REMINDER_COUNT,
  parseReminderMinutes,
  REMINDER_PRESET_MINUTES,
  sortReminders,
} from '@/domain/events/reminders';
import { formatCount } from '@/domain/text';

interface RemindersSheetProps {
  reminderMinutes: number[];
  otherAlarmCount: number;
  onChange: (reminderMinutes: number[]) => void;
  onClose: () => void;
}

export function RemindersSheet({
  reminderMinutes,
  otherAlarmCount,
  onChange,
  onClose,
}: RemindersSheetProps): ReactNode {
  // A custom offset stays listed after it is turned off, so that it can be turned on again.
  const [listedMinutes, setListedMinutes] = useState(
    sortReminders([...REMINDER_PRESET_MINUTES, ...reminderMinutes]),
  );
  const [customText, setCustomText] = useState('');
  const [error, setError] = useState<string>();

  function addReminder(minutes: number): boolean {
    const nextMinutes = sortReminders([...reminderMinutes, minutes]);
    const isOverLimit = nextMinutes.length > MAX_REMINDER_COUNT;
    setError(
      isOverLimit ? `An event can have ${MAX_REMINDER_COUNT} reminders. Turn one off first.` : undefined,
    );
    if (isOverLimit) return false;
    setListedMinutes(sortReminders([...listedMinutes, minutes]));
    onChange(nextMinutes);
    return true;
  }

  function removeReminder(minutes: number): void {
    setError(undefined);
    onChange(reminderMinutes.filter((item) => item !== minutes));
  }

  function addCustomReminder(): boolean {
    const result = parseReminderMinutes(customText);
    if ('error' in result) setError(result.error);
    const isAdded = 'minutes' in result && addReminder(result.minutes);
    if (isAdded) setCustomText('');
    return isAdded;
  }

  function handleDone(): void {
    if (customText.trim() === '' || addCustomReminder()) onClose();
  }

  const keptNote =
    otherAlarmCount > 0
      ? ` Hourworth keeps the ${formatCount(otherAlarmCount, 'alert')} set in another app.`
      : '';
  return (
    <ModalSheet
      title="Reminders"
      message={`Choose up to ${MAX_REMINDER_COUNT}, or add your own in minutes.${keptNote}`}
      onClose={onClose}
    >
      <View style={styles.chips}>
        {listedMinutes.map((minutes) => {
          const isSelected = reminderMinutes.includes(minutes);
          return (
            <ChoiceChip
              key={minutes}
              text={formatReminder(minutes)}
              isSelected={isSelected}
              onPress={() => (isSelected ? removeReminder(minutes) : addReminder(minutes))}
            />
          );
        })}
      </View>
      <Surface style={styles.customRow}>
        <TextField
          label="Custom minutes before"
          placeholder="Minutes"
          inputMode="numeric"
          isInSheet
          value={customText}
          onChangeText={setCustomText}
          onSubmitEditing={addCustomReminder}
          containerStyle={styles.customField}
        />
        <ActionButton label="Add" variant="secondary" isCompact onPress={addCustomReminder} />
      </Surface>
      <FieldError message={error} />
      <ActionButton label="Done" onPress={handleDone} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  customRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  customField: { flex: 1 },
});
