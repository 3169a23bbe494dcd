import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';

import { AppText, type ColorTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';
import { createThemedStyles } from './theme';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A small pill, for headers and banners. */
  isCompact?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const REGULAR_HEIGHT = 50;
const COMPACT_HEIGHT = 34;

const LABEL_TONES: Record<ButtonVariant, ColorTone> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'mutedText',
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isDisabled,
  style,
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const tone = LABEL_TONES[variant];
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      visualSize={isCompact ? COMPACT_HEIGHT : REGULAR_HEIGHT}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'primary' && styles.filled,
        (variant === 'secondary' || variant === 'danger') && styles.outlined,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isCompact ? 'sm' : 'md'} tone={tone} />}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        tone={tone}
        isCentered
        isScaleCapped={isCompact}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: REGULAR_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: {
    minHeight: COMPACT_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    gap: spacing.xs,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.surface, borderWidth: BORDER_WIDTH, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
