import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SettingsNote } from '@/components/ui/SettingsNote';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { groupCalendarsByAccount } from '@/domain/calendarFilters';

import { CalendarFilterSection } from './CalendarFilterSection';
import { CalendarRoleSection } from './CalendarRoleSection';
import { TrackerGuide } from './TrackerGuide';

const MODE_OPTIONS = [
  { value: 'filters', label: 'Show or hide' },
  { value: 'roles', label: 'Roles' },
] as const;

export type CalendarListMode = (typeof MODE_OPTIONS)[number]['value'];

interface CalendarAccountListProps {
  calendars: DeviceCalendar[];
  initialMode: CalendarListMode;
}

export function CalendarAccountList({ calendars, initialMode }: CalendarAccountListProps): ReactNode {
  const [mode, setMode] = useState(initialMode);
  const accounts = groupCalendarsByAccount(calendars);
  return (
    <>
      <SegmentedControl label="Calendar options" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'filters' ? (
        <>
          <SettingsNote>
            A hidden calendar stays on your phone, but leaves your views, totals and widgets.
          </SettingsNote>
          {accounts.map((account) => (
            <CalendarFilterSection key={account.name} account={account} />
          ))}
        </>
      ) : (
        <>
          <SettingsNote>
            A calendar’s role says whether its events are your plan, time you tracked, or not yours to count.
          </SettingsNote>
          {accounts.map((account) => (
            <CalendarRoleSection key={account.name} account={account} />
          ))}
          <TrackerGuide />
        </>
      )}
    </>
  );
}
