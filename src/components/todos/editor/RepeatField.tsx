import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ListItem } from '@/components/ui/ListItem';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getWeekday } from '@/domain/localDate';
import { RECURRENCE_TYPES, type RecurrenceType } from '@/domain/todoRecurrence';
import { hasPastHistory } from '@/domain/todos/recurrencePeriods';
import type { Todo } from '@/domain/todos/todo';
import type { TodoFormValues } from '@/domain/todos/todoForm';
import { formatRecurrence } from '@/domain/todos/todoLabels';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';

import type { TodoFieldProps } from './todoControl';

export function RepeatField({ control, todo }: TodoFieldProps & { todo: Todo | undefined }): ReactNode {
  const today = useToday();
  const firstWeekday = useSetting('firstWeekday');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: recurrenceType, onChange: setRecurrenceType } = useController({
    control,
    name: 'recurrenceType',
  }).field;
  const { value: weekdays, onChange: setWeekdays } = useController({ control, name: 'weekdays' }).field;
  const startDate = useWatch({ control, name: 'startDate' });

  const noneTitle = todo?.isStopped ? 'Stopped' : 'Never';
  const describeType = (type: RecurrenceType): string =>
    type === 'chosenWeekdays' ? 'Chosen days' : formatRecurrence({ type, weekdays, startDate }, firstWeekday);
  const options = RECURRENCE_TYPES.map((type) => ({ value: type, title: describeType(type) }));

  function chooseType(type: TodoFormValues['recurrenceType']): void {
    if (type === 'chosenWeekdays' && weekdays.length === 0) setWeekdays([getWeekday(startDate)]);
    setRecurrenceType(type);
  }

  return (
    <>
      <ListItem
        title="Repeat"
        icon="repeat"
        value={recurrenceType === 'none' ? noneTitle : describeType(recurrenceType)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<TodoFormValues['recurrenceType']>
          title="Repeat"
          message={
            todo && hasPastHistory(todo, today)
              ? 'A change applies from today. Your past checks stay.'
              : undefined
          }
          options={[{ value: 'none', title: noneTitle }, ...options]}
          value={recurrenceType}
          onChange={chooseType}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
