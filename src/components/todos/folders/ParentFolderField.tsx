import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ItemError } from '@/components/ui/ItemError';
import { ListItem } from '@/components/ui/ListItem';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Surface } from '@/components/ui/Surface';
import { listFolderRows } from '@/domain/todos/folderRows';
import { getParentError } from '@/domain/todos/parentError';
import { useFolders } from '@/state/todos/todoHooks';

import { FolderIcon } from './FolderIcon';

interface ParentFolderFieldProps {
  /** Null for a new folder. */
  folderId: string | null;
  parentId: string | null;
  onChange: (parentId: string | null) => void;
}

const TOP_LEVEL_TITLE = 'Top level';

export function ParentFolderField({ folderId, parentId, onChange }: ParentFolderFieldProps): ReactNode {
  const folders = useFolders();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = listFolderRows(folders)
    .filter(({ folder }) => getParentError(folders, folderId, folder.id) === null)
    .map(({ folder, indentLevel }) => ({
      value: folder.id,
      title: folder.name,
      leading: <FolderIcon indentLevel={indentLevel} />,
    }));

  return (
    <Surface>
      <ListItem
        title="Inside"
        icon="folder-outline"
        value={folders.find(({ id }) => id === parentId)?.name ?? TOP_LEVEL_TITLE}
        onPress={() => setIsSheetOpen(true)}
      />
      <ItemError message={getParentError(folders, folderId, parentId) ?? undefined} />
      {isSheetOpen && (
        <OptionSheet<string | null>
          title="Inside"
          options={[
            { value: null, title: TOP_LEVEL_TITLE, leading: <Icon name="home-outline" /> },
            ...options,
          ]}
          value={parentId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Surface>
  );
}
