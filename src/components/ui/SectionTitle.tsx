import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, textVariants } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface SectionTitleProps {
  title: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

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
          visualSize={textVariants.label.lineHeight}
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
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
