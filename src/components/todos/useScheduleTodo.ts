import { useNavigation } from '@react-navigation/native';

import type { LocalDate } from '@/domain/localDate';
import { findNextFreeHour } from '@/domain/todos/nextFreeHour';
import type { Todo } from '@/domain/todos/todo';
import { useServices } from '@/state/appContext';
import { useVisibleEvents } from '@/state/visibleEvents';

interface TodoScheduling {
  /** Opens the event editor at the next free hour. */
  scheduleTodo: (todo: Pick<Todo, 'title' | 'notes'>) => void;
  /** True until the events that decide the free hour are known. */
  isLoading: boolean;
}

export function useScheduleTodo(date: LocalDate): TodoScheduling {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { events, isLoading } = useVisibleEvents({ firstDate: date, lastDate: date });
  return {
    isLoading,
    scheduleTodo: ({ title, notes }) => {
      const plannedEvents = events.filter((event) => event.role === 'planned');
      const timing = findNextFreeHour(plannedEvents, date, clock.getNowMs());
      navigation.navigate('EventEditor', { draft: { title, notes, timing } });
    },
  };
}
