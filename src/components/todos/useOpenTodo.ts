import { useNavigation } from '@react-navigation/native';

import type { LocalDate } from '@/domain/localDate';

export interface ExistingTodoParams {
  todoId: string;
  /** The date in view, for which the editor schedules the todo and checks its children. Today by default. */
  date?: LocalDate;
}

export function useOpenTodo(date: LocalDate): (todoId: string) => void {
  const navigation = useNavigation();
  return (todoId) => {
    const params: ExistingTodoParams = { todoId, date };
    navigation.navigate('TodoEditor', params);
  };
}
