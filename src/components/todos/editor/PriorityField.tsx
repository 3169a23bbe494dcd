import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PRIORITIES } from '@/domain/todos/todo';
import { PRIORITY_LABELS } from '@/domain/todos/todoLabels';

import type { TodoFieldProps } from './todoControl';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

export function PriorityField({ control }: TodoFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'priority' }).field;
  return (
    <>
      <SectionTitle title="Priority" />
      <SegmentedControl label="Priority" options={PRIORITY_OPTIONS} value={value} onChange={onChange} />
    </>
  );
}
