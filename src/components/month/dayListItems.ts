import type { TreeRow } from '@/domain/todos/todoRows';
import { compareEvents, type VisibleEvent } from '@/domain/visibleEvent';

export type DayListItem = { key: string } & (
  | { type: 'noEvents' | 'trackedTitle' | 'todosTitle' }
  | { type: 'event'; event: VisibleEvent }
  | { type: 'todo'; row: TreeRow }
);

function toEventItem(event: VisibleEvent): DayListItem {
  return { type: 'event', key: event.key, event };
}

function createSection(type: 'trackedTitle' | 'todosTitle', items: DayListItem[]): DayListItem[] {
  return items.length > 0 ? [{ type, key: type }, ...items] : [];
}

/** Returns the plan, then the tracked records and the todos, each under a title. */
export function listDayItems(events: readonly VisibleEvent[], todoRows: readonly TreeRow[]): DayListItem[] {
  const sortedEvents = [...events].sort(compareEvents);
  const planItems = sortedEvents.filter((event) => event.role !== 'tracked').map(toEventItem);
  const recordItems = sortedEvents.filter((event) => event.role === 'tracked').map(toEventItem);
  const todoItems = todoRows.map((row): DayListItem => ({ type: 'todo', key: row.todo.id, row }));
  return [
    ...(planItems.length > 0 ? planItems : [{ type: 'noEvents', key: 'noEvents' } as const]),
    ...createSection('trackedTitle', recordItems),
    ...createSection('todosTitle', todoItems),
  ];
}
