import type { ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { ListItem, type ListItemProps } from './ListItem';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { ListGroup } from './Surface';

export interface SheetAction extends Pick<ListItemProps, 'title' | 'subtitle' | 'icon' | 'isDanger'> {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<ModalSheetProps, 'children'> {
  /** An action does not call `onClose`, which means that the user chose none. */
  actions: SheetAction[];
  cancelLabel?: string;
}

/** A confirmation or a choice between actions. */
export function ActionSheet({ actions, cancelLabel = 'Cancel', ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <ModalSheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListItem key={action.title} {...action} trailing={null} />
        ))}
      </ListGroup>
      <ActionButton label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </ModalSheet>
  );
}
