import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createThemedStyles } from './theme';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

const BADGE_SIZE = 64;

/** An empty or error state: what belongs here, and the one action that leads on. */
export function EmptyView({ icon, title, message, action }: EmptyViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size="xl" tone="mutedText" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="callout" weight="regular" tone="mutedText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { alignSelf: 'stretch' },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
