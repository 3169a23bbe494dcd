import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { TodoForm } from '@/components/todos/editor/TodoForm';
import { EmptyView } from '@/components/ui/EmptyView';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { getFormValues, getNewFormValues } from '@/domain/todos/todoForm';
import type { ExistingTodoParams, RootScreenProps } from '@/navigation/routes';
import { useToday } from '@/state/clock';
import { useTodo } from '@/state/todos/todoHooks';

function MissingTodo(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<BackHeader title="" />}>
      <EmptyView
        icon="help-circle-outline"
        title="This todo is gone"
        message="It was deleted, or replaced when a backup was restored."
        action={{ label: 'Close', onPress: () => navigation.goBack() }}
      />
    </ScreenLayout>
  );
}

function ExistingTodoEditor({ todoId, date }: ExistingTodoParams): ReactNode {
  const today = useToday();
  const storedTodo = useTodo(todoId);
  // Keeps the content on screen while the editor closes after a deletion.
  const [initialTodo] = useState(storedTodo);
  if (!initialTodo) return <MissingTodo />;
  return (
    <TodoForm
      todo={storedTodo ?? initialTodo}
      defaultValues={getFormValues(initialTodo, today)}
      date={date ?? today}
    />
  );
}

export function TodoEditorScreen({ route: { params } }: RootScreenProps<'TodoEditor'>): ReactNode {
  const today = useToday();
  return 'todoId' in params ? (
    <ExistingTodoEditor key={params.todoId} {...params} />
  ) : (
    <TodoForm todo={undefined} defaultValues={getNewFormValues(params, today)} date={today} />
  );
}
