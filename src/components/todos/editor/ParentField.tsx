import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ItemError } from '@/components/ui/ItemError';
import { ListItem } from '@/components/ui/ListItem';
import { useTodo } from '@/state/todos/todoHooks';

import { ParentSheet } from './ParentSheet';
import type { TodoFieldProps } from './todoControl';

export function ParentField({ control, todoId }: TodoFieldProps & { todoId: string | null }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value: parentId, onChange },
    fieldState: { error },
  } = useController({ control, name: 'parentId' });
  const parent = useTodo(parentId);
  return (
    <>
      <ListItem
        title="Part of"
        icon="git-branch-outline"
        value={parent?.title ?? 'None'}
        onPress={() => setIsSheetOpen(true)}
      />
      <ItemError message={error?.message} />
      {isSheetOpen && (
        <ParentSheet
          todoId={todoId}
          parentId={parentId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
