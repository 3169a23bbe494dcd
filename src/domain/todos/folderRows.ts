import type { Folder } from './todo';
import { getTree, listChildren, listPathToRoot } from './tree';

export interface FolderRow {
  folder: Folder;
  /** 0 for a top-level folder. */
  indentLevel: number;
  hasChildren: boolean;
}

/** Returns the folders in display order, without the contents of the collapsed ones. */
export function listFolderRows(folders: readonly Folder[], collapsedIds?: ReadonlySet<string>): FolderRow[] {
  const tree = getTree(folders);
  const listRows = (parentId: string | null): FolderRow[] =>
    listChildren(tree, parentId).flatMap((folder) => [
      {
        folder,
        indentLevel: listPathToRoot(tree, parentId).length,
        hasChildren: listChildren(tree, folder.id).length > 0,
      },
      ...(collapsedIds?.has(folder.id) ? [] : listRows(folder.id)),
    ]);
  return listRows(null);
}
