import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW, radii, spacing } from '@/constants/tokens';

import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { createThemedStyles } from './theme';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the add button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

export interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <PressTarget label={label} onPress={onPress} haptic="impact" style={styles.button}>
        <Icon name="add" size="xl" tone="onAccent" />
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shadow: { borderRadius: radii.full, boxShadow: FLOATING_SHADOW },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
