import type { ReactNode } from 'react';

import { radii, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { createThemedStyles } from './theme';

interface ChoiceChipProps {
  text: string;
  /** What a screen reader announces; `text` by default. */
  label?: string;
  onPress: () => void;
  /** Omit it for a chip that opens a picker. */
  isSelected?: boolean;
}

const CHIP_HEIGHT = 36;

export function ChoiceChip({ text, label = text, onPress, isSelected }: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  return (
    <PressTarget
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      haptic="selection"
      visualSize={CHIP_HEIGHT}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="callout" tone={isSelected ? 'onAccent' : 'text'} isCentered>
        {text}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
    justifyContent: 'center',
  },
  selectedChip: { backgroundColor: colors.accent },
}));
