import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';

interface FakePickerCellProps {
  text: string;
  width: DimensionValue;
  isSelected: boolean;
  isMuted?: boolean;
  onPress: () => void;
}

export function FakePickerCell({
  text,
  width,
  isSelected,
  isMuted,
  onPress,
}: FakePickerCellProps): ReactNode {
  const styles = useStyles();
  const unselectedTone = isMuted ? 'mutedText' : 'text';
  return (
    <PressTarget
      label={text}
      onPress={onPress}
      style={[styles.cell, { width }, isSelected && styles.selected]}
    >
      <AppText variant="callout" tone={isSelected ? 'onAccent' : unselectedTone} isScaleCapped>
        {text}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  selected: { backgroundColor: colors.accent },
}));
