import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createThemedStyles } from '@/components/ui/theme';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';

interface FeatureItemProps {
  icon: IconName;
  title: string;
  description: string;
}

const ICON_BOX_SIZE = 48;

export function FeatureItem({ icon, title, description }: FeatureItemProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.row}>
      {!isLargeText && (
        <View style={styles.iconBox}>
          <Icon name={icon} size="lg" />
        </View>
      )}
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="callout" weight="regular" tone="mutedText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  iconBox: {
    width: ICON_BOX_SIZE,
    height: ICON_BOX_SIZE,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: spacing.xxs },
}));
