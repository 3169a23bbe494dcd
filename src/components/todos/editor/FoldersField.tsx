import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ListGroup } from '@/components/ui/Surface';
import { listFolderRows } from '@/domain/todos/folderRows';
import { toggleSortedItem } from '@/domain/todos/todoForm';
import { getTree } from '@/domain/todos/tree';
import { useAppContext } from '@/state/appContext';
import { useFolders } from '@/state/todos/todoHooks';
import { getTodoStore } from '@/state/todos/todoStore';

import { FolderIcon } from '../folders/FolderIcon';
import type { TodoFieldProps } from './todoControl';

export function FoldersField({ control }: TodoFieldProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const folders = useFolders();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: folderIds, onChange } = useController({ control, name: 'folderIds' }).field;
  const hasParent = useWatch({ control, name: 'parentId' }) !== null;
  const folderNames = folders.filter(({ id }) => folderIds.includes(id)).map((folder) => folder.name);

  function toggleFolder(folderId: string): void {
    onChange(toggleSortedItem(folderIds, folderId));
  }

  function createFolder(): void {
    setIsSheetOpen(false);
    navigation.navigate('FolderEditor', {});
    // A folder that is created from here is meant for this todo.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const { nodesById } = getTree(folders);
      const newFolder = getTodoStore(context)
        .getState()
        .folders.find(({ id }) => !nodesById.has(id));
      if (newFolder) toggleFolder(newFolder.id);
    });
  }

  return (
    <>
      <ListItem
        title="Folders"
        icon="folder-outline"
        value={folderNames.join(', ') || (hasParent ? 'None' : 'Inbox')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet
          title="Folders"
          message="A todo can sit in several folders."
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            {listFolderRows(folders).map(({ folder, indentLevel }) => (
              <ListItem
                key={folder.id}
                role="checkbox"
                title={folder.name}
                leading={<FolderIcon indentLevel={indentLevel} />}
                isChecked={folderIds.includes(folder.id)}
                onPress={() => toggleFolder(folder.id)}
              />
            ))}
            <ListItem
              title="New folder"
              leading={<Icon name="add" />}
              trailing={null}
              onPress={createFolder}
            />
          </ListGroup>
          <ActionButton label="Done" onPress={() => setIsSheetOpen(false)} />
        </ModalSheet>
      )}
    </>
  );
}
