import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { FLOATING_SHADOW, MIN_TARGET_SIZE, MOTION_DURATION_MS, radii, spacing } from '@/constants/tokens';
import { useAppContext } from '@/state/appContext';
import { getToastStore, type ToastContent } from '@/state/toast';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { createThemedStyles, useColors } from './theme';

function ToastCard({ toast, onHide }: { toast: ToastContent; onHide: () => void }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, progress]);

  const { message, action } = toast;
  return (
    <Animated.View role="alert" style={[styles.toast, entranceStyle]}>
      <AppText variant="label" color={colors.page} numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressTarget
          label={action.label}
          style={styles.action}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <AppText variant="label" weight="bold" color={colors.page}>
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </Animated.View>
  );
}

/** Each screen hosts the toast itself, since on iOS a view at the root is behind a modal screen. */
export function Toast(): ReactNode {
  const { toast, hideToast } = useStore(getToastStore(useAppContext()));
  const isFocused = useIsFocused();
  return isFocused && toast && <ToastCard toast={toast} onHide={hideToast} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingRight: spacing.lg },
}));
