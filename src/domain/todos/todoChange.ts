import type { Folder, Todo, TodoSnapshot } from './todo';

/** One atomic edit. A saved item is new or replaces the one with its id; the deleted ids include descendants. */
export interface TodoChange {
  savedFolders?: readonly Folder[];
  savedTodos?: readonly Todo[];
  deletedFolderIds?: readonly string[];
  deletedTodoIds?: readonly string[];
}

function updateItems<Item extends { id: string }>(
  items: readonly Item[],
  savedItems: readonly Item[] = [],
  deletedIds: readonly string[] = [],
): readonly Item[] {
  if (savedItems.length === 0 && deletedIds.length === 0) return items;
  const itemsById = new Map<string, Item>();
  for (const item of [...items, ...savedItems]) itemsById.set(item.id, item);
  for (const id of deletedIds) itemsById.delete(id);
  return [...itemsById.values()];
}

/** Every todo and folder that `change` does not name keeps its identity. */
export function applyTodoChange({ todos, folders }: TodoSnapshot, change: TodoChange): TodoSnapshot {
  return {
    todos: updateItems(todos, change.savedTodos, change.deletedTodoIds),
    folders: updateItems(folders, change.savedFolders, change.deletedFolderIds),
  };
}
