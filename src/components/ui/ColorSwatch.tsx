import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getForegroundColor } from '@/constants/contrast';
import { MIN_TARGET_SIZE, radii } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';
import { createThemedStyles } from './theme';

interface ColorSwatchProps {
  label: string;
  color: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const SWATCH_SIZE = 32;
const RING_WIDTH = 2;
const RING_SIZE = SWATCH_SIZE + 4 * RING_WIDTH;

/** One color of a radio group. */
export function ColorSwatch({ label, color, icon, isSelected, onPress, style }: ColorSwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <PressTarget
      label={label}
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.circle, styles.target, style]}
    >
      <View style={[styles.circle, styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.circle, styles.swatch, { backgroundColor: color }]}>
          {icon && <Icon name={icon} size="sm" color={getForegroundColor(color)} />}
        </View>
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  target: { minWidth: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  ring: { width: RING_SIZE, height: RING_SIZE },
  selectedRing: { borderWidth: RING_WIDTH, borderColor: colors.text },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE },
}));
