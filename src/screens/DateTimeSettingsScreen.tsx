import type { ReactNode } from 'react';

import { DateFormatList } from '@/components/settings/DateFormatList';
import { SettingSegments } from '@/components/settings/SettingSegments';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { getWeekdayName } from '@/domain/dateFormat';
import { FIRST_WEEKDAYS, getFirstWeekdayIndex } from '@/domain/localDate';

const CLOCK_OPTIONS = [
  { value: false, label: '12-hour' },
  { value: true, label: '24-hour' },
];

const FIRST_WEEKDAY_OPTIONS = FIRST_WEEKDAYS.map((firstWeekday) => ({
  value: firstWeekday,
  label: getWeekdayName(getFirstWeekdayIndex(firstWeekday)),
}));

export function DateTimeSettingsScreen(): ReactNode {
  return (
    <ScreenLayout header={<BackHeader title="Date and time" />}>
      <SectionTitle title="Clock" />
      <SettingSegments setting="use24h" label="Clock" options={CLOCK_OPTIONS} />
      <SectionTitle title="Week starts on" />
      <SettingSegments setting="firstWeekday" label="Week starts on" options={FIRST_WEEKDAY_OPTIONS} />
      <SectionTitle title="Date format" />
      <DateFormatList />
    </ScreenLayout>
  );
}
