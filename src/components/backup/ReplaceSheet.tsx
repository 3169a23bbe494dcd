import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet, type ModalSheetProps } from '@/components/ui/ModalSheet';
import { countBackupContents, type BackupContents } from '@/domain/backup/backupContents';
import { useStoredCounts } from '@/state/backupCounts';

import { CountComparison } from './CountComparison';

interface ReplaceSheetProps extends Omit<ModalSheetProps, 'children'> {
  contents: BackupContents;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Confirms replacing the stored data with `contents`. */
export function ReplaceSheet({
  contents,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ReplaceSheetProps): ReactNode {
  const storedCounts = useStoredCounts();
  return (
    <ModalSheet {...sheetProps}>
      <CountComparison currentCounts={storedCounts} nextCounts={countBackupContents(contents)} />
      <ActionButton label={confirmLabel} onPress={onConfirm} />
      <ActionButton label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
    </ModalSheet>
  );
}
