import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ListItem } from '@/components/ui/ListItem';
import { describeAlarms } from '@/domain/events/reminders';
import { useNotificationPermission } from '@/state/notificationPermission';

import { RemindersSheet } from './RemindersSheet';
import type { EventFormControl } from './useEventForm';

export function RemindersField({
  control,
  otherAlarmCount,
}: {
  control: EventFormControl;
  otherAlarmCount: number;
}): ReactNode {
  const { field } = useController({ control, name: 'reminderMinutes' });
  const { requestOnce } = useNotificationPermission();
  const [isOpen, setIsOpen] = useState(false);
  const reminderMinutes = field.value;
  const description = describeAlarms(reminderMinutes, otherAlarmCount) || 'None';
  const fitsBesideTitle = reminderMinutes.length <= 1 && otherAlarmCount === 0;

  function changeReminders(nextMinutes: number[]): void {
    field.onChange(nextMinutes);
    if (nextMinutes.length > reminderMinutes.length) void requestOnce();
  }

  return (
    <>
      <ListItem
        title="Reminders"
        icon="notifications-outline"
        value={fitsBesideTitle ? description : undefined}
        subtitle={fitsBesideTitle ? undefined : description}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RemindersSheet
          reminderMinutes={reminderMinutes}
          otherAlarmCount={otherAlarmCount}
          onChange={changeReminders}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
