import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function TodoEditorScreen(): ReactNode {
  return <ScreenLayout header={<BackHeader title="TodoEditor" />}>{null}</ScreenLayout>;
}
