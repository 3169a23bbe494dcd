import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { TimeSheet } from '@/components/ui/DateTimeSheet';
import { addDays, toLocalDate } from '@/domain/localDate';
import { getMinuteOfDay, MINUTES_PER_HOUR } from '@/domain/time';
import { useServices } from '@/state/appContext';
import { useFormatters } from '@/state/display';
import { useNotificationPermission } from '@/state/notificationPermission';

import { ClearableItem } from './ClearableItem';
import type { TodoFieldProps } from './todoControl';

const INITIAL_REMINDER_MINUTE = 9 * MINUTES_PER_HOUR;

export function ReminderField({ control }: TodoFieldProps): ReactNode {
  const { clock } = useServices();
  const { formatTime } = useFormatters();
  const { requestOnce } = useNotificationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: reminderMinute, onChange } = useController({ control, name: 'reminderMinute' }).field;
  const { value: dueDate, onChange: setDueDate } = useController({ control, name: 'dueDate' }).field;
  const isUndated = useWatch({ control, name: 'recurrenceType' }) === 'none' && dueDate === null;

  function chooseMinute(minute: number): void {
    onChange(minute);
    // A reminder needs a date, so an undated todo becomes due when that time next comes.
    const nowMs = clock.getNowMs();
    if (isUndated) setDueDate(addDays(toLocalDate(nowMs), minute > getMinuteOfDay(nowMs) ? 0 : 1));
    void requestOnce();
  }

  return (
    <>
      <ClearableItem
        title="Reminder"
        subtitle={isUndated && reminderMinute !== null ? 'Needs a due date or a repeat' : undefined}
        icon="notifications-outline"
        value={reminderMinute === null ? null : formatTime(reminderMinute)}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && (
        <TimeSheet
          title="Reminder"
          value={reminderMinute ?? INITIAL_REMINDER_MINUTE}
          onChange={chooseMinute}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
