import type { Folder, Todo, TodoSnapshot } from './todo';
import { getTree, listChildren, listDescendants } from './tree';

/** Whether the contents of a deleted folder move to its parent or are deleted with it. */
export type FolderDeletionMode = 'move' | 'delete';

export interface FolderDeletion {
  deletedFolderIds: string[];
  deletedTodoIds: string[];
  changedFolders: Folder[];
  changedTodos: Todo[];
}

function planMove({ todos, folders }: TodoSnapshot, { id, parentId }: Folder): FolderDeletion {
  const moveTodo = (todo: Todo): Todo => {
    const folderIds = todo.folderIds.flatMap((folderId) => (folderId === id ? (parentId ?? []) : folderId));
    return { ...todo, folderIds: [...new Set(folderIds)].sort() };
  };
  return {
    deletedFolderIds: [id],
    deletedTodoIds: [],
    changedFolders: listChildren(getTree(folders), id).map((child) => ({ ...child, parentId })),
    changedTodos: todos.filter((todo) => todo.folderIds.includes(id)).map(moveTodo),
  };
}

function planDelete({ todos, folders }: TodoSnapshot, { id }: Folder): FolderDeletion {
  const deletedFolderIds = [id, ...listDescendants(getTree(folders), id).map((folder) => folder.id)];
  const deletedTodoIds = new Set<string>();
  const changedTodos: Todo[] = [];

  for (const todo of listDescendants(getTree(todos), null)) {
    const folderIds = todo.folderIds.filter((folderId) => !deletedFolderIds.includes(folderId));
    const isParentDeleted = todo.parentId !== null && deletedTodoIds.has(todo.parentId);
    if (folderIds.length === todo.folderIds.length && !isParentDeleted) continue;

    if (folderIds.length === 0) deletedTodoIds.add(todo.id);
    else changedTodos.push({ ...todo, folderIds, parentId: isParentDeleted ? null : todo.parentId });
  }
  return { deletedFolderIds, deletedTodoIds: [...deletedTodoIds], changedFolders: [], changedTodos };
}

/** In either mode, a todo that also sits in a surviving folder is kept there. */
export function planFolderDeletion(
  snapshot: TodoSnapshot,
  folder: Folder,
  mode: FolderDeletionMode,
): FolderDeletion {
  return mode === 'move' ? planMove(snapshot, folder) : planDelete(snapshot, folder);
}
