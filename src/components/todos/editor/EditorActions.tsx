import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { ListGroup } from '@/components/ui/Surface';
import type { LocalDate } from '@/domain/localDate';
import { getCurrentRecurrence } from '@/domain/todos/recurrencePeriods';
import type { Todo } from '@/domain/todos/todo';
import { useFormatters } from '@/state/display';

import { useScheduleTodo } from '../useScheduleTodo';
import { useSkipAction } from '../useSkipAction';

interface EditorActionsProps {
  todo: Todo;
  date: LocalDate;
  /** Returns the title and notes as typed, which may be unsaved. */
  getText: () => Pick<Todo, 'title' | 'notes'>;
  onStopRepeating: () => void;
  onDelete: () => void;
}

export function EditorActions({
  todo,
  date,
  getText,
  onStopRepeating,
  onDelete,
}: EditorActionsProps): ReactNode {
  const dateText = useFormatters().formatWeekdayDate(date);
  const { scheduleTodo, isLoading } = useScheduleTodo(date);
  const skipAction = useSkipAction(todo, date);
  return (
    <ListGroup>
      <ListItem
        title="Schedule"
        subtitle={`At the next free hour on ${dateText}`}
        icon="time-outline"
        isDisabled={isLoading}
        onPress={() => scheduleTodo(getText())}
      />
      {skipAction && (
        <ListItem
          title={skipAction.label}
          subtitle={dateText}
          icon={skipAction.icon}
          trailing={null}
          onPress={skipAction.onPress}
        />
      )}
      {getCurrentRecurrence(todo) && (
        <ListItem
          title="Stop repeating"
          subtitle="Keeps its history under Completed"
          icon="stop-circle-outline"
          trailing={null}
          onPress={onStopRepeating}
        />
      )}
      <ListItem title="Delete todo" icon="trash-outline" isDanger trailing={null} onPress={onDelete} />
    </ListGroup>
  );
}
