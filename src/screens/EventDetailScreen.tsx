import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function EventDetailScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="EventDetail" />}>{null}</ScreenLayout>;
}
