import type { Todo } from '../todos/todo';
import { isFinished } from '../todos/todoStatus';
import { createSearchText, type SearchText } from './searchText';
import { matchesAllTerms } from './textMatch';

export interface TodoResult {
  type: 'todo';
  todo: Todo;
  details: string;
}

/** A todo is replaced, never mutated, so its text is folded once. */
const textCache = new WeakMap<Todo, SearchText>();

function getSearchText(todo: Todo): SearchText {
  const text = textCache.get(todo) ?? createSearchText(todo);
  textCache.set(todo, text);
  return text;
}

/** Lists open todos before finished ones, each by descending priority. */
export function searchTodos(todos: readonly Todo[], terms: readonly string[]): TodoResult[] {
  return todos
    .filter((todo) => matchesAllTerms(getSearchText(todo).foldedText, terms))
    .sort(
      (left, right) => Number(isFinished(left)) - Number(isFinished(right)) || right.priority - left.priority,
    )
    .map((todo) => ({ type: 'todo', todo, details: getSearchText(todo).details }));
}
