import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { CalendarDot } from '@/components/ui/CalendarDot';
import { Icon } from '@/components/ui/Icon';
import { ItemError } from '@/components/ui/ItemError';
import { ListItem } from '@/components/ui/ListItem';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { getCalendarRole } from '@/domain/visibleEvent';
import { useTargetCalendars } from '@/state/events/targetCalendars';
import { useSetting } from '@/state/settings';

import { ROLE_LABELS } from '../roleLabels';
import type { EventFormControl } from './useEventForm';

interface CalendarFieldProps {
  control: EventFormControl;
  calendar: DeviceCalendar | undefined;
  /** Replaces the picker, for an event that cannot leave its calendar. */
  onLockedPress?: () => void;
}

export function CalendarField({ control, calendar, onLockedPress }: CalendarFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'calendarId' });
  const { calendars } = useTargetCalendars('planned');
  const calendarRoles = useSetting('calendarRoles');
  const hiddenCalendarIds = useSetting('hiddenCalendarIds');
  const [isOpen, setIsOpen] = useState(false);

  function describeCalendar({ id, accountName }: DeviceCalendar): string {
    const labels = [
      accountName,
      ROLE_LABELS[getCalendarRole(calendarRoles, id)],
      hiddenCalendarIds.includes(id) && 'Hidden',
    ];
    return labels.filter(Boolean).join(' · ');
  }

  return (
    <>
      <ListItem
        title="Calendar"
        icon="calendar-clear-outline"
        value={calendar?.title ?? 'None'}
        trailing={
          <>
            {calendar && <CalendarDot color={calendar.color} />}
            <Icon name="chevron-forward" size="sm" tone="mutedText" />
          </>
        }
        isDisabled={calendars.length === 0}
        onPress={onLockedPress ?? (() => setIsOpen(true))}
      />
      <ItemError message={calendar ? undefined : fieldState.error?.message} />
      {isOpen && (
        <OptionSheet
          title="Calendar"
          value={calendar?.id}
          options={calendars.map((option) => ({
            value: option.id,
            title: option.title,
            subtitle: describeCalendar(option),
            leading: <CalendarDot color={option.color} />,
          }))}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
