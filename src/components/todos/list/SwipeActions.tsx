import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { spacing } from '@/constants/tokens';

import type { SkipAction } from '../useSkipAction';

interface SwipeActionsProps {
  translationX: SharedValue<number>;
  isRevealed: boolean;
  skipAction: SkipAction | null;
  onSkip: () => void;
  onDelete: () => void;
}

const ACTION_WIDTH = 80;

export function SwipeActions({
  translationX,
  isRevealed,
  skipAction,
  onSkip,
  onDelete,
}: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  // Otherwise the colors show along the edges of a closed row that sits between two pixels.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: translationX.get() < 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden={!isRevealed} style={[styles.actions, visibilityStyle]}>
      {skipAction && (
        <PressTarget
          label={skipAction.label}
          haptic="selection"
          onPress={onSkip}
          style={[styles.action, styles.skip]}
        >
          <Icon name={skipAction.icon} tone="onAccent" />
          <AppText variant="caption" weight="semibold" tone="onAccent" isScaleCapped>
            {skipAction.shortLabel}
          </AppText>
        </PressTarget>
      )}
      <PressTarget label="Delete" haptic="impact" onPress={onDelete} style={[styles.action, styles.delete]}>
        <Icon name="trash-outline" tone="onAccent" />
        <AppText variant="caption" weight="semibold" tone="onAccent" isScaleCapped>
          Delete
        </AppText>
      </PressTarget>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  skip: { backgroundColor: colors.mutedText },
  delete: { backgroundColor: colors.danger },
}));
