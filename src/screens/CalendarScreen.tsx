import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function CalendarScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="Calendar" />}>{null}</ScreenLayout>;
}
