import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NotificationBanner } from '@/components/ui/NotificationBanner';
import { ListGroup } from '@/components/ui/Surface';
import type { Todo } from '@/domain/todos/todo';

import { DueDateField, StartDateField } from './DateFields';
import { ReminderField } from './ReminderField';
import { RepeatField } from './RepeatField';
import type { TodoFieldProps } from './todoControl';
import { WeekdaysField } from './WeekdaysField';

export function TimingFields({ control, todo }: TodoFieldProps & { todo: Todo | undefined }): ReactNode {
  const recurrenceType = useWatch({ control, name: 'recurrenceType' });
  const reminderMinute = useWatch({ control, name: 'reminderMinute' });
  const isRecurring = recurrenceType !== 'none';
  const isOneTime = !isRecurring && !todo?.isStopped;
  return (
    <>
      <ListGroup>
        <RepeatField control={control} todo={todo} />
        {recurrenceType === 'chosenWeekdays' && <WeekdaysField control={control} />}
        {isRecurring && <StartDateField control={control} />}
        {isOneTime && <DueDateField control={control} />}
        {(isRecurring || isOneTime) && <ReminderField control={control} />}
      </ListGroup>
      {reminderMinute !== null && (
        <NotificationBanner message="This reminder is saved, but it can’t alert you." />
      )}
    </>
  );
}
