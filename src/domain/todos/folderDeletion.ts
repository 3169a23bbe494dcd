import type { Folder, Todo, TodoSnapshot } from './todo';
import type { TodoChange } from './todoChange';
import { getTree, listChildren, listDescendants } from './tree';

/** Whether the contents of a deleted folder move to its parent or are deleted with it. */
export type FolderDeletionMode = 'move' | 'delete';

function planMove({ todos, folders }: TodoSnapshot, { id, parentId }: Folder): Required<TodoChange> {
  const moveTodo = (todo: Todo): Todo => {
    const folderIds = todo.folderIds.flatMap((folderId) => (folderId === id ? (parentId ?? []) : folderId));
    return { ...todo, folderIds: [...new Set(folderIds)].sort() };
  };
  return {
    deletedFolderIds: [id],
    deletedTodoIds: [],
    savedFolders: listChildren(getTree(folders), id).map((child) => ({ ...child, parentId })),
    savedTodos: todos.filter((todo) => todo.folderIds.includes(id)).map(moveTodo),
  };
}

function planDelete({ todos, folders }: TodoSnapshot, { id }: Folder): Required<TodoChange> {
  const deletedFolderIds = [id, ...listDescendants(getTree(folders), id).map((folder) => folder.id)];
  const deletedTodoIds = new Set<string>();
  const savedTodos: Todo[] = [];

  for (const todo of listDescendants(getTree(todos), null)) {
    const folderIds = todo.folderIds.filter((folderId) => !deletedFolderIds.includes(folderId));
    const isParentDeleted = todo.parentId !== null && deletedTodoIds.has(todo.parentId);
    if (folderIds.length === todo.folderIds.length && !isParentDeleted) continue;

    if (folderIds.length === 0) deletedTodoIds.add(todo.id);
    else savedTodos.push({ ...todo, folderIds, parentId: isParentDeleted ? null : todo.parentId });
  }
  return { deletedFolderIds, deletedTodoIds: [...deletedTodoIds], savedFolders: [], savedTodos };
}

/** In either mode, a todo that also sits in a surviving folder is kept there. */
export function planFolderDeletion(
  snapshot: TodoSnapshot,
  folder: Folder,
  mode: FolderDeletionMode,
): Required<TodoChange> {
  return mode === 'move' ? planMove(snapshot, folder) : planDelete(snapshot, folder);
}
