import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import type { LocalDate } from '@/domain/localDate';
import { getParentError } from '@/domain/todos/parentError';
import { sortTodos } from '@/domain/todos/todoOrder';
import { useChildTodos, useTodos } from '@/state/todos/todoHooks';

import { TodoRow } from '../TodoRow';

export function ChildTodos({ todoId, date }: { todoId: string; date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const children = sortTodos(useChildTodos(todoId), 'priority');
  const parentError = getParentError(useTodos(), null, todoId);
  // `navigate` would reuse this editor instead of opening a second one above it.
  return (
    <>
      <SectionTitle title="Sub-todos" />
      <ListGroup>
        {children.map((child) => (
          <TodoRow
            key={child.id}
            todo={child}
            date={date}
            onOpen={(childId) =>
              navigation.dispatch(StackActions.push('TodoEditor', { todoId: childId, date }))
            }
          />
        ))}
        <ListItem
          title="Add a sub-todo"
          subtitle={parentError ?? undefined}
          icon="add"
          trailing={null}
          isDisabled={parentError !== null}
          onPress={() => navigation.dispatch(StackActions.push('TodoEditor', { parentId: todoId }))}
        />
      </ListGroup>
    </>
  );
}
