import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function WidgetHelpScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="WidgetHelp" />}>{null}</ScreenLayout>;
}
