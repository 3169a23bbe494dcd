import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii, type iconSizes } from '@/constants/tokens';

import type { ColorTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: keyof typeof iconSizes;
  tone?: ColorTone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 'lg',
  tone,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <PressTarget label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={size} tone={tone} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
