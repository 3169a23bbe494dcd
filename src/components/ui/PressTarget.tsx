import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TARGET_SIZE } from '@/constants/tokens';
import type { HapticEffect } from '@/services/services';
import { useServices } from '@/state/appContext';

import { useColors } from './theme';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  haptic?: HapticEffect;
  /** The drawn size of a control smaller than a thumb; the touch area is extended to MIN_TARGET_SIZE. */
  visualSize?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressTarget({
  label,
  onPress,
  haptic,
  visualSize = MIN_TARGET_SIZE,
  role = 'button',
  style,
  ...pressableProps
}: PressTargetProps): ReactNode {
  const { playHaptic } = useServices();
  const colors = useColors();
  return (
    <Pressable
      role={role}
      aria-label={label}
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - visualSize) / 2)}
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...pressableProps}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        pressableProps.disabled && styles.disabled,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to rounded corners.
  target: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
