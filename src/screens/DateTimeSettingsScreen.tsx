import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function DateTimeSettingsScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="DateTimeSettings" />}>{null}</ScreenLayout>;
}
