import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, spacing } from '@/constants/tokens';
import type { TabParams } from '@/navigation/routes';

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Calendar: { active: 'calendar-clear', inactive: 'calendar-clear-outline' },
  Todos: { active: 'checkmark-circle', inactive: 'checkmark-circle-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const icons = TAB_ICONS[route.name as keyof TabParams];
        const tone = isActive ? 'accent' : 'mutedText';

        function openTab(): void {
          // A nested stack listens to this event and returns to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive) navigation.navigate(route.name);
        }

        return (
          <PressTarget
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isActive}
            haptic="selection"
            onPress={openTab}
            style={styles.tab}
          >
            <Icon name={isActive ? icons.active : icons.inactive} size="lg" tone={tone} />
            <AppText variant="caption" weight={isActive ? 'semibold' : 'medium'} tone={tone} isScaleCapped>
              {route.name}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.gridLine,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
}));
