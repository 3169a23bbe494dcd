import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/tokens';
import { findViewTheme, SCOPE_LABELS } from '@/domain/goalTheme';
import { usePageDate } from '@/state/calendarView';
import { useGoalThemeTexts } from '@/state/goalThemes';
import { useSetting } from '@/state/settings';

const LINE_HEIGHT = 24;

/** The theme of the period in view. Renders nothing when that theme and its fallbacks are empty. */
export function ThemeLine(): ReactNode {
  const navigation = useNavigation();
  const view = useSetting('lastView');
  const firstWeekday = useSetting('firstWeekday');
  const date = usePageDate();
  const theme = findViewTheme(useGoalThemeTexts(), { view, date, firstWeekday });
  if (!theme) return null;

  const { scope, text } = theme;
  return (
    <PressTarget
      label={`${SCOPE_LABELS[scope]} theme: ${text}`}
      visualSize={LINE_HEIGHT}
      onPress={() => navigation.navigate('GoalThemes', { scope, date })}
      style={styles.line}
    >
      <Icon name="flag" size="xs" tone="accent" />
      <AppText variant="overline" tone="mutedText" isScaleCapped>
        {SCOPE_LABELS[scope]}
      </AppText>
      <AppText variant="callout" numberOfLines={1} isScaleCapped style={styles.text}>
        {text}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  line: {
    marginTop: spacing.xs,
    minHeight: LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
