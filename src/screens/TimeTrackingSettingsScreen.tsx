import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function TimeTrackingSettingsScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="TimeTrackingSettings" />}>{null}</ScreenLayout>;
}
