import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { getParentError } from '@/domain/todos/parentError';
import type { Folder } from '@/domain/todos/todo';
import type { RootStackParams } from '@/navigation/routes';
import { useFolders } from '@/state/todos/todoHooks';

export function FolderMenuButton({ folder }: { folder: Folder }): ReactNode {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canAddSubfolder = getParentError(useFolders(), null, folder.id) === null;

  function openEditor(params: RootStackParams['FolderEditor']): void {
    setIsSheetOpen(false);
    navigation.navigate('FolderEditor', params);
  }

  const editAction: SheetAction = {
    title: 'Edit folder',
    subtitle: 'Rename, move or delete it',
    icon: 'create-outline',
    onPress: () => openEditor({ folderId: folder.id }),
  };
  const addAction: SheetAction = {
    title: 'New subfolder',
    icon: 'add',
    onPress: () => openEditor({ parentId: folder.id }),
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Folder options" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title={folder.name}
          actions={canAddSubfolder ? [editAction, addAction] : [editAction]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
