import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ListGroup } from '@/components/ui/Surface';
import type { LocalDate } from '@/domain/localDate';
import { getParentError } from '@/domain/todos/parentError';
import type { Todo } from '@/domain/todos/todo';
import { useFormatters } from '@/state/display';
import { useTodoActions, useTodos } from '@/state/todos/todoHooks';

import { useScheduleTodo } from './useScheduleTodo';
import { useSkipAction } from './useSkipAction';

interface TodoActionsSheetProps {
  todo: Todo;
  date: LocalDate;
  onClose: () => void;
}

export function TodoActionsSheet({ todo, date, onClose }: TodoActionsSheetProps): ReactNode {
  const navigation = useNavigation();
  const { formatLongWeekdayDate } = useFormatters();
  const { deleteTodo } = useTodoActions();
  const { scheduleTodo, isLoading } = useScheduleTodo(date);
  const skipAction = useSkipAction(todo, date);
  const canAddChild = getParentError(useTodos(), null, todo.id) === null;

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <ModalSheet title={todo.title} message={formatLongWeekdayDate(date)} onClose={onClose}>
      <ListGroup>
        <ListItem
          title="Schedule"
          subtitle="Put it on the calendar at the next free hour"
          icon="time-outline"
          trailing={null}
          isDisabled={isLoading}
          onPress={() => runAction(() => scheduleTodo(todo))}
        />
        {skipAction && (
          <ListItem
            title={skipAction.label}
            subtitle="A skipped day doesn’t break the streak"
            icon={skipAction.icon}
            trailing={null}
            onPress={() => runAction(skipAction.onPress)}
          />
        )}
        {canAddChild && (
          <ListItem
            title="Add a sub-todo"
            icon="add"
            trailing={null}
            onPress={() => runAction(() => navigation.navigate('TodoEditor', { parentId: todo.id }))}
          />
        )}
        <ListItem
          title="Delete todo"
          icon="trash-outline"
          isDanger
          trailing={null}
          onPress={() => runAction(() => deleteTodo(todo.id))}
        />
      </ListGroup>
    </ModalSheet>
  );
}
