import { useRef, type ReactNode } from 'react';

import { useDiscardGuard } from '@/components/ui/useDiscardGuard';

interface EditorExit {
  discardSheet: ReactNode;
  /** Runs `write` and closes the editor if it succeeds. After that it does nothing, so a double tap writes once. */
  closeAfter: (write: () => boolean) => void;
}

export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const { discardSheet, closeEditor } = useDiscardGuard(hasUnsavedChanges);
  const isWrittenRef = useRef(false);

  function closeAfter(write: () => boolean): void {
    if (isWrittenRef.current || !write()) return;
    isWrittenRef.current = true;
    closeEditor();
  }

  return { discardSheet, closeAfter };
}
