import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { useAppContext } from '@/state/appContext';
import { getToastStore } from '@/state/toast';

import { ActionSheet } from './ActionSheet';

interface DiscardGuard {
  /** Render it inside the editor. */
  discardSheet: ReactNode;
  /** Leaves the editor without the question. `navigate` defaults to going back. */
  closeEditor: (navigate?: () => void) => void;
  /** Runs `write` and leaves if it succeeds. After that it does nothing, so a double tap writes once. */
  closeAfter: (write: () => boolean) => void;
}

/** Asks before an editor with unsaved changes closes, by Cancel, Android back or any other navigation. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const toastStore = getToastStore(useAppContext());
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  function closeEditor(navigate?: () => void): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    if (navigate) navigate();
    else navigation.goBack();
  }

  function closeAfter(write: () => boolean): void {
    if (isClosingRef.current) return;
    // The message of a failed attempt must not outlast this one, but an Undo stays available.
    const { toast, hideToast } = toastStore.getState();
    if (!toast?.action) hideToast();
    if (write()) closeEditor();
  }

  const discardSheet = pendingAction && (
    <ActionSheet
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      cancelLabel="Keep editing"
      onClose={() => setPendingAction(null)}
      actions={[
        {
          title: 'Discard changes',
          icon: 'trash-outline',
          isDanger: true,
          onPress: () => closeEditor(() => navigation.dispatch(pendingAction)),
        },
      ]}
    />
  );

  return { discardSheet, closeEditor, closeAfter };
}
