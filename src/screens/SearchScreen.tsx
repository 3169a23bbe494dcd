import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function SearchScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="Search" />}>{null}</ScreenLayout>;
}
