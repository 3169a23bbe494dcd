import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { formatCount } from '@/domain/text';
import { planFolderDeletion, type FolderDeletionMode } from '@/domain/todos/folderDeletion';
import type { Folder } from '@/domain/todos/todo';
import { useFolders, useTodos } from '@/state/todos/todoHooks';

interface DeleteFolderSheetProps {
  folder: Folder;
  onDelete: (mode: FolderDeletionMode) => void;
  onClose: () => void;
}

export function DeleteFolderSheet({ folder, onDelete, onClose }: DeleteFolderSheetProps): ReactNode {
  const todos = useTodos();
  const folders = useFolders();
  const parent = folders.find(({ id }) => id === folder.parentId);
  const { deletedTodoIds, deletedFolderIds, savedTodos } = planFolderDeletion(
    { todos, folders },
    folder,
    'delete',
  );
  const subfolderCount = deletedFolderIds.length - 1;
  const isEmpty = deletedTodoIds.length + savedTodos.length + subfolderCount === 0;

  const deletedText = [
    `Deletes ${formatCount(deletedTodoIds.length, 'todo')}`,
    subfolderCount > 0 ? ` and ${formatCount(subfolderCount, 'subfolder')}` : '',
    savedTodos.length > 0 ? `. Keeps ${savedTodos.length} in other folders.` : '',
  ].join('');
  const deleteAction: SheetAction = {
    title: isEmpty ? 'Delete folder' : 'Delete its todos too',
    subtitle: isEmpty ? undefined : deletedText,
    icon: 'trash-outline',
    isDanger: true,
    onPress: () => onDelete('delete'),
  };
  const moveAction: SheetAction = {
    title: 'Keep its todos',
    subtitle: parent
      ? `Everything in it moves to ${parent.name}`
      : 'Todos with no other folder move to Inbox',
    icon: 'arrow-up-outline',
    onPress: () => onDelete('move'),
  };

  return (
    <ActionSheet
      title={`Delete “${folder.name}”?`}
      message={isEmpty ? 'This folder is empty.' : 'This can’t be undone.'}
      actions={isEmpty ? [deleteAction] : [moveAction, deleteAction]}
      onClose={onClose}
    />
  );
}
