import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Separator } from '@/components/ui/Surface';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { continueRecurrence, getCurrentRecurrence } from '@/domain/todos/recurrencePeriods';
import { getFormRecurrence } from '@/domain/todos/todoForm';
import { formatRecurrence } from '@/domain/todos/todoLabels';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';
import { useTodo } from '@/state/todos/todoHooks';

import type { TodoFieldProps } from './todoControl';

/** Renders only under a recurring parent, whose recurrence a child does not inherit. */
export function RepeatLikeParentSwitch({ control }: TodoFieldProps): ReactNode {
  const today = useToday();
  const firstWeekday = useSetting('firstWeekday');
  const parent = useTodo(useWatch({ control, name: 'parentId' }));
  const { value: recurrenceType, onChange: setRecurrenceType } = useController({
    control,
    name: 'recurrenceType',
  }).field;
  const { value: weekdays, onChange: setWeekdays } = useController({ control, name: 'weekdays' }).field;
  const { value: startDate, onChange: setStartDate } = useController({ control, name: 'startDate' }).field;

  const parentRecurrence = parent && getCurrentRecurrence(parent);
  if (!parentRecurrence) return null;

  const recurrence = getFormRecurrence({ recurrenceType, weekdays, startDate });
  const parentLabel = formatRecurrence(parentRecurrence, firstWeekday);
  const isOn = recurrence !== null && formatRecurrence(recurrence, firstWeekday) === parentLabel;

  const changeRecurrence = (isRepeating: boolean): void => {
    setRecurrenceType(isRepeating ? parentRecurrence.type : 'none');
    if (!isRepeating) return;
    setWeekdays([...parentRecurrence.weekdays]);
    setStartDate(continueRecurrence(parentRecurrence, today).startDate);
  };

  return (
    <>
      <Separator />
      <SwitchItem
        title="Repeat like the parent"
        subtitle={recurrence === null ? 'Otherwise it stays checked' : parentLabel}
        isOn={isOn}
        onChange={changeRecurrence}
      />
    </>
  );
}
