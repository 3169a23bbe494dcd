import { useState, type ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { useBackup } from '@/state/backup';

import { PickResultSheet } from './PickResultSheet';
import { ProgressBox } from './ProgressBox';
import { ReplaceSheet } from './ReplaceSheet';

const PROGRESS_TITLES = {
  read: 'Checking the file…',
  restore: 'Restoring…',
  undo: 'Bringing your data back…',
};

export function RestoreSection(): ReactNode {
  const { runningOperation, replacedContents, pickBackup, undoRestore } = useBackup();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const isBusy = runningOperation !== null;

  function confirmUndo(): void {
    setIsConfirmingUndo(false);
    void undoRestore();
  }

  return (
    <>
      <SectionTitle title="Restore" />
      <ListGroup aria-live="polite">
        {isBusy && runningOperation !== 'export' ? (
          <ListItem
            leading={<ProgressBox />}
            title={PROGRESS_TITLES[runningOperation]}
            subtitle="Keep Hourworth open"
          />
        ) : (
          <ListItem
            icon="document-text-outline"
            title="Restore from a file"
            subtitle="See what it holds first"
            isDisabled={isBusy}
            onPress={pickBackup}
          />
        )}
        {replacedContents && (
          <ListItem
            icon="arrow-undo-outline"
            title="Undo the restore"
            subtitle="Until Hourworth is closed"
            isDisabled={isBusy}
            onPress={() => setIsConfirmingUndo(true)}
          />
        )}
      </ListGroup>
      <PickResultSheet />
      {isConfirmingUndo && replacedContents && (
        <ReplaceSheet
          title="Undo the restore?"
          message="This brings back what was on the phone before. Changes made since the restore are lost."
          contents={replacedContents}
          confirmLabel="Bring back earlier data"
          onConfirm={confirmUndo}
          onClose={() => setIsConfirmingUndo(false)}
        />
      )}
    </>
  );
}
