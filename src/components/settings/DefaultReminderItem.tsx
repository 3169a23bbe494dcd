import { useState, type ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { formatReminder, REMINDER_PRESET_MINUTES } from '@/domain/events/reminders';
import { useNotificationPermission } from '@/state/notificationPermission';
import { useSetting, useUpdateSettings } from '@/state/settings';

function describeReminder(minutes: number | null): string {
  return minutes === null ? 'None' : formatReminder(minutes);
}

const REMINDER_OPTIONS = [null, ...REMINDER_PRESET_MINUTES].map((minutes) => ({
  value: minutes,
  title: describeReminder(minutes),
}));

export function DefaultReminderItem(): ReactNode {
  const reminderMinutes = useSetting('defaultReminderMinutes');
  const updateSettings = useUpdateSettings();
  const { requestOnce } = useNotificationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveReminder(minutes: number | null): void {
    if (updateSettings({ defaultReminderMinutes: minutes }) && minutes !== null) void requestOnce();
  }

  return (
    <>
      <ListItem
        icon="notifications-outline"
        title="Default reminder"
        value={describeReminder(reminderMinutes).replace(/ before$/, '')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Default reminder"
          message="New events start with this reminder."
          options={REMINDER_OPTIONS}
          value={reminderMinutes}
          onChange={saveReminder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
