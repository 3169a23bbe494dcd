import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';
import { MAX_MONTH_WEEKS } from '@/domain/settings';
import { formatCount } from '@/domain/text';
import { useSetting } from '@/state/settings';

import type { DividerDrag } from './useDividerDrag';
import { useSetWeekCount } from './useSetWeekCount';

interface MonthDividerProps extends Pick<DividerDrag, 'gesture' | 'pendingWeekCount'> {
  /** Shown below the handle and dragged with it, which makes the target large enough for a thumb. */
  children: ReactNode;
}

const HANDLE_AREA_HEIGHT = 18;
const HANDLE_WIDTH = 36;
const HANDLE_HEIGHT = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function MonthDivider({ gesture, pendingWeekCount, children }: MonthDividerProps): ReactNode {
  const styles = useStyles();
  const weekCount = useSetting('monthWeeks');
  const setWeekCount = useSetWeekCount();

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') setWeekCount(Math.min(MAX_MONTH_WEEKS, weekCount + 1));
    if (actionName === 'decrement') setWeekCount(Math.max(1, weekCount - 1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.divider}>
        <View
          accessible
          role="slider"
          aria-label="Weeks shown"
          aria-valuemin={1}
          aria-valuemax={MAX_MONTH_WEEKS}
          aria-valuenow={weekCount}
          aria-valuetext={formatCount(weekCount, 'week')}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAction}
          style={styles.handleArea}
        >
          <View style={styles.handle} />
        </View>
        {children}
        {pendingWeekCount !== null && (
          <View style={styles.badge}>
            <AppText variant="caption" weight="semibold" tone="onAccent" isScaleCapped>
              {formatCount(pendingWeekCount, 'week')}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { borderTopWidth: BORDER_WIDTH, borderTopColor: colors.border, backgroundColor: colors.surface },
  handleArea: { height: HANDLE_AREA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: {
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  // Above the divider, where the finger does not cover it.
  badge: {
    position: 'absolute',
    top: -spacing.xxl,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
