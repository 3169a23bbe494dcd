import { useNavigation } from '@react-navigation/native';

import type { LocalDate } from '@/domain/localDate';

export function useOpenTodo(date: LocalDate): (todoId: string) => void {
  const navigation = useNavigation();
  return (todoId) => navigation.navigate('TodoEditor', { todoId, date });
}
