import { createPeriod } from '@/domain/todos/recurrencePeriods';
import { createTodo } from '@/domain/todos/todoForm';

export function buildRecurrence(fields = {}) {
  return { type: 'daily', weekdays: [], startDate: '2027-01-01', ...fields };
}

/** The title defaults to the id. */
export function buildTodo(id, fields = {}) {
  return createTodo({ id, title: id, sortIndex: 0, createdAt: '2027-01-01T12:00:00.000Z', ...fields });
}

export function buildHabit(id, recurrence = {}, fields = {}) {
  return buildTodo(id, { recurrencePeriods: [createPeriod(buildRecurrence(recurrence))], ...fields });
}

export function buildFolder(id, fields = {}) {
  return { id, name: id, parentId: null, sortIndex: 0, ...fields };
}

/** Returns nodes `1` to `depth`, each the child of the one before. */
export function buildChain(depth, buildNode = buildTodo) {
  return Array.from({ length: depth }, (_, index) =>
    buildNode(String(index + 1), { parentId: index === 0 ? null : String(index) }),
  );
}

export function listIds(items) {
  return items.map((item) => item.id);
}
