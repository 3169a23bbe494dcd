import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function CalendarSettingsScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="CalendarSettings" />}>{null}</ScreenLayout>;
}
