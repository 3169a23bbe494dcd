import { foldText, matchesAllTerms, parseSearchTerms } from '../search/textMatch';
import type { Todo } from './todo';
import { isFinished } from './todoStatus';
import { findParentViolation, getTree } from './tree';

interface CandidateOptions {
  /** Null for a new todo. */
  todoId: string | null;
  parentId: string | null;
  query: string;
}

/** Returns the todos that match `query` and can hold `todoId`: its parent first, then unfinished ones, newest first. */
export function listParentCandidates(
  todos: readonly Todo[],
  { todoId, parentId, query }: CandidateOptions,
): Todo[] {
  const tree = getTree(todos);
  const terms = parseSearchTerms(query);
  return todos
    .filter(
      (todo) =>
        matchesAllTerms(foldText(todo.title), terms) && findParentViolation(tree, todoId, todo.id) === null,
    )
    .sort(
      (left, right) =>
        Number(right.id === parentId) - Number(left.id === parentId) ||
        Number(isFinished(left)) - Number(isFinished(right)) ||
        right.sortIndex - left.sortIndex,
    );
}
