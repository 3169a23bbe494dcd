import type { ReactNode } from 'react';

import { ListItem, type ListItemProps } from './ListItem';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { ListGroup } from './Surface';

export interface SheetOption<Value> extends Pick<ListItemProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: Value;
}

interface OptionSheetProps<Value> extends Omit<ModalSheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one value and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <ModalSheet {...sheetProps}>
      <ListGroup role="radiogroup">
        {options.map(({ value: optionValue, ...itemProps }) => (
          <ListItem
            key={String(optionValue)}
            {...itemProps}
            role="radio"
            isChecked={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
