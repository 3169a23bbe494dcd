import { useState, type ReactNode } from 'react';

import { CalendarDot } from '@/components/ui/CalendarDot';
import { ListItem } from '@/components/ui/ListItem';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import type { CalendarAccount } from '@/domain/calendarFilters';
import { CALENDAR_ROLES, getCalendarRole, type CalendarRole } from '@/domain/visibleEvent';
import { useSetting, useUpdateSettings } from '@/state/settings';

const ROLE_DESCRIPTIONS: Record<CalendarRole, Omit<SheetOption<CalendarRole>, 'value'>> = {
  planned: {
    title: 'Planned',
    subtitle: 'What you mean to do. It adds to your hours and costs.',
    icon: 'calendar-clear-outline',
  },
  tracked: {
    title: 'Tracked time',
    subtitle: 'What you really did. It appears beside your plan, with its own total.',
    icon: 'timer-outline',
  },
  notCounted: {
    title: 'Not counted',
    subtitle: 'Someone else’s time, such as a partner’s. It appears without a cost.',
    icon: 'remove-circle-outline',
  },
};

const ROLE_OPTIONS = CALENDAR_ROLES.map((role) => ({ value: role, ...ROLE_DESCRIPTIONS[role] }));

function CalendarRoleItem({ calendar }: { calendar: DeviceCalendar }): ReactNode {
  const calendarRoles = useSetting('calendarRoles');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const role = getCalendarRole(calendarRoles, calendar.id);
  return (
    <>
      <ListItem
        title={calendar.title}
        leading={<CalendarDot color={calendar.color} />}
        value={ROLE_DESCRIPTIONS[role].title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={`What is in “${calendar.title}”?`}
          options={ROLE_OPTIONS}
          value={role}
          onChange={(newRole) =>
            updateSettings({ calendarRoles: { ...calendarRoles, [calendar.id]: newRole } })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The roles of one account's calendars. */
export function CalendarRoleSection({ account }: { account: CalendarAccount }): ReactNode {
  return (
    <>
      <SectionTitle title={account.name} />
      <ListGroup>
        {account.calendars.map((calendar) => (
          <CalendarRoleItem key={calendar.id} calendar={calendar} />
        ))}
      </ListGroup>
    </>
  );
}
