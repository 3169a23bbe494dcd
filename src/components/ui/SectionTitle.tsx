import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing, textVariants } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface SectionTitleProps {
  title: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** The card below takes the touches on its own area, so the target extends mostly upward. */
const ACTION_HIT_SLOP = {
  top: MIN_TARGET_SIZE - textVariants.label.lineHeight - spacing.sm,
  bottom: spacing.sm,
  left: spacing.md,
  right: spacing.md,
};

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" tone="mutedText" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <PressTarget
          label={action.label}
          onPress={action.onPress}
          hitSlop={ACTION_HIT_SLOP}
          style={styles.action}
        >
          {action.icon && <Icon name={action.icon} size="xs" tone="accent" />}
          <AppText variant="label" weight="semibold" tone="accent">
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    // Sits closer to the content that it names than the screen's gap would put it.
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
