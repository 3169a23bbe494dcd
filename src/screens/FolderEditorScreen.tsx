import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { DeleteFolderSheet } from '@/components/todos/folders/DeleteFolderSheet';
import { ParentFolderField } from '@/components/todos/folders/ParentFolderField';
import { ListItem } from '@/components/ui/ListItem';
import { EditorHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { FolderDeletionMode } from '@/domain/todos/folderDeletion';
import { folderNameSchema } from '@/domain/todos/todoLimits';
import type { RootScreenProps } from '@/navigation/routes';
import { useFolders, useTodoActions } from '@/state/todos/todoHooks';

const folderFormSchema = z.object({ name: folderNameSchema, parentId: z.string().nullable() });

export function FolderEditorScreen({ route: { params } }: RootScreenProps<'FolderEditor'>): ReactNode {
  const folders = useFolders();
  const { saveFolder, deleteFolder } = useTodoActions();
  // Read once, so that the editor keeps its content while it closes after a deletion.
  const [folder] = useState(
    'folderId' in params ? folders.find(({ id }) => id === params.folderId) : undefined,
  );
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const initialParentId = 'folderId' in params ? folder?.parentId : params.parentId;
  const { control, handleSubmit } = useForm({
    defaultValues: { name: folder?.name ?? '', parentId: initialParentId ?? null },
    resolver: zodResolver(folderFormSchema),
  });
  const {
    field: { ref: nameRef, value: name, onChange: setName },
    fieldState: { error: nameError },
  } = useController({ control, name: 'name' });
  const { value: parentId, onChange: setParentId } = useController({ control, name: 'parentId' }).field;
  const { discardSheet, closeAfter } = useDiscardGuard(useFormState({ control }).isDirty);
  const folderId = folder?.id ?? null;

  function saveForm(): void {
    void handleSubmit((values) => closeAfter(() => saveFolder(folderId, values)))();
  }

  function confirmDeletion(mode: FolderDeletionMode): void {
    setIsDeleteSheetOpen(false);
    if (folder) closeAfter(() => deleteFolder(folder, mode));
  }

  return (
    <ScreenLayout header={<EditorHeader title={folder ? 'Edit folder' : 'New folder'} onSave={saveForm} />}>
      <Surface>
        <TextField
          ref={nameRef}
          label="Name"
          placeholder="Folder name"
          variant="heading"
          value={name}
          error={nameError?.message}
          autoFocus={!folder}
          returnKeyType="done"
          onChangeText={setName}
          onSubmitEditing={saveForm}
        />
      </Surface>
      <ParentFolderField folderId={folderId} parentId={parentId} onChange={setParentId} />
      {folder && (
        <Surface>
          <ListItem
            title="Delete folder"
            icon="trash-outline"
            isDanger
            trailing={null}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </Surface>
      )}
      {folder && isDeleteSheetOpen && (
        <DeleteFolderSheet
          folder={folder}
          onDelete={confirmDeletion}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
      {discardSheet}
    </ScreenLayout>
  );
}
