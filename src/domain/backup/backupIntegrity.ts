import { findTreeViolation, MAX_NESTING_DEPTH, type TreeNode, type TreeViolation } from '../todos/tree';
import type { BackupFile, BackupTodo } from './backupSchema';

/** A fault in the item at `index` of one list of the file. `description` completes a sentence about it. */
export interface BackupFault {
  listName: 'folders' | 'todos' | 'themes';
  index: number;
  description: string;
}

const TREE_DESCRIPTIONS: Record<TreeViolation, string> = {
  missingParent: 'has a parent that is not in the file',
  cycle: 'is nested inside itself',
  tooDeep: `is nested more than ${MAX_NESTING_DEPTH} levels deep`,
};

function findDuplicateIndex(keys: readonly string[]): number {
  const seenKeys = new Set<string>();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) return index;
    seenKeys.add(key);
  }
  return -1;
}

function findTreeFault(listName: 'folders' | 'todos', nodes: readonly TreeNode[]): BackupFault | null {
  const ids = nodes.map(({ id }) => id);
  const duplicateIndex = findDuplicateIndex(ids);
  if (duplicateIndex >= 0)
    return { listName, index: duplicateIndex, description: 'has the id of an earlier one' };

  const violation = findTreeViolation(nodes);
  return (
    violation && {
      listName,
      index: ids.indexOf(violation.id),
      description: TREE_DESCRIPTIONS[violation.type],
    }
  );
}

function hasOverlappingPeriods({ recurrencePeriods }: BackupTodo): boolean {
  return recurrencePeriods.some(({ lastDate }, index) => {
    const nextPeriod = recurrencePeriods[index + 1];
    return nextPeriod !== undefined && (lastDate === null || lastDate >= nextPeriod.firstDate);
  });
}

function describeTodoFault(todo: BackupTodo, folderIds: ReadonlySet<string>): string | null {
  if (todo.folderIds.some((id) => !folderIds.has(id))) return 'is in a folder that is not in the file';
  if (findDuplicateIndex(todo.folderIds) >= 0) return 'lists a folder twice';
  if (hasOverlappingPeriods(todo)) return 'has repeat periods that overlap or are out of order';
  if (todo.isStopped && todo.recurrencePeriods.at(-1)?.lastDate === null)
    return 'is stopped but still repeats';

  const dates = [...todo.checks.map(({ date }) => date), ...todo.skippedDates];
  const duplicateDate = dates[findDuplicateIndex(dates)];
  return duplicateDate === undefined ? null : `has more than one check or skip on ${duplicateDate}`;
}

function findTodoFault({ folders, todos }: BackupFile): BackupFault | null {
  const folderIds = new Set(folders.map(({ id }) => id));
  for (const [index, todo] of todos.entries()) {
    const description = describeTodoFault(todo, folderIds);
    if (description !== null) return { listName: 'todos', index, description };
  }
  return null;
}

function findThemeFault({ themes }: BackupFile): BackupFault | null {
  const index = findDuplicateIndex(themes.map(({ periodKey }) => periodKey));
  return index < 0
    ? null
    : { listName: 'themes', index, description: 'is for the same period as an earlier one' };
}

/** Checks the rules that span several values of a file that matches the schema. */
export function findIntegrityFault(file: BackupFile): BackupFault | null {
  return (
    findTreeFault('folders', file.folders) ??
    findTreeFault('todos', file.todos) ??
    findTodoFault(file) ??
    findThemeFault(file)
  );
}
