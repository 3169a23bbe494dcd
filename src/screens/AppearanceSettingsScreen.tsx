import type { ReactNode } from 'react';

import { AccentPicker } from '@/components/settings/AccentPicker';
import { APPEARANCE_OPTIONS } from '@/components/settings/appearanceOptions';
import { SettingSegments } from '@/components/settings/SettingSegments';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SettingsNote } from '@/components/ui/SettingsNote';
import { ListGroup } from '@/components/ui/Surface';

const DENSITY_OPTIONS = [
  { value: 'compact', label: 'Compact' },
  { value: 'normal', label: 'Normal' },
  { value: 'comfortable', label: 'Comfortable' },
] as const;

export function AppearanceSettingsScreen(): ReactNode {
  return (
    <ScreenLayout header={<BackHeader title="Appearance" />}>
      <SectionTitle title="Light or dark" />
      <SettingSegments setting="appearance" label="Light or dark" options={APPEARANCE_OPTIONS} />

      <SectionTitle title="Accent color" />
      <AccentPicker />

      <SectionTitle title="Density" />
      <SettingSegments setting="density" label="Density" options={DENSITY_OPTIONS} />
      <SettingsNote>
        Sets the spacing and text size of events and lists. Pinch the timeline to zoom its hours.
      </SettingsNote>

      <SectionTitle title="On the calendar" />
      <ListGroup>
        <SettingSwitch setting="highlightToday" icon="today-outline" title="Highlight today" />
        <SettingSwitch setting="showWeekNumbers" icon="calendar-number-outline" title="Week numbers" />
        <SettingSwitch
          setting="showTodosOnCalendar"
          icon="checkmark-circle-outline"
          title="Todos on the calendar"
        />
      </ListGroup>
    </ScreenLayout>
  );
}
