import type { ReactNode } from 'react';

import { CalendarDot } from '@/components/ui/CalendarDot';
import { ListItem } from '@/components/ui/ListItem';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { setCalendarsShown, type CalendarAccount } from '@/domain/calendarFilters';
import { useSetting, useUpdateSettings } from '@/state/settings';

/** The show and hide switches of one account. */
export function CalendarFilterSection({ account }: { account: CalendarAccount }): ReactNode {
  const hiddenCalendarIds = useSetting('hiddenCalendarIds');
  const updateSettings = useUpdateSettings();
  const listableIds = account.calendars.filter((calendar) => calendar.isListable).map(({ id }) => id);
  const hasHiddenCalendar = listableIds.some((id) => hiddenCalendarIds.includes(id));

  function setShown(calendarIds: string[], isShown: boolean): void {
    updateSettings({ hiddenCalendarIds: setCalendarsShown(hiddenCalendarIds, calendarIds, isShown) });
  }

  const toggleAllAction = {
    label: hasHiddenCalendar ? 'Show all' : 'Hide all',
    onPress: () => setShown(listableIds, hasHiddenCalendar),
  };

  return (
    <>
      <SectionTitle title={account.name} action={listableIds.length > 1 ? toggleAllAction : undefined} />
      <ListGroup>
        {account.calendars.map(({ id, title, color, isListable, isWritable }) =>
          isListable ? (
            <SwitchItem
              key={id}
              title={title}
              subtitle={isWritable ? undefined : 'Read-only'}
              leading={<CalendarDot color={color} />}
              isOn={!hiddenCalendarIds.includes(id)}
              onChange={(isShown) => setShown([id], isShown)}
            />
          ) : (
            <ListItem
              key={id}
              title={title}
              subtitle="Hidden or not synced on this phone. Turn it on in your phone’s calendar app."
              leading={<CalendarDot color={color} />}
            />
          ),
        )}
      </ListGroup>
    </>
  );
}
