import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { createThemedStyles } from '@/components/ui/theme';
import { radii, spacing } from '@/constants/tokens';

interface WidgetPictureProps {
  name: string;
  description: string;
  /** The two texts in the header of the pictured widget. */
  title: string;
  caption: string;
  children: ReactNode;
}

/** A picture of one widget on a home screen, with its name and description below it. */
export function WidgetPicture({
  name,
  description,
  title,
  caption,
  children,
}: WidgetPictureProps): ReactNode {
  const styles = useStyles();
  return (
    <Surface>
      <View accessible role="img" aria-label={`Example of the ${name} widget`} style={styles.wallpaper}>
        <View style={styles.widget}>
          <View style={styles.header}>
            <AppText variant="label" weight="semibold" allowFontScaling={false}>
              {title}
            </AppText>
            <AppText
              variant="caption"
              tone="mutedText"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.caption}
            >
              {caption}
            </AppText>
          </View>
          {children}
        </View>
      </View>
      <View style={styles.legend}>
        <AppText role="heading" weight="semibold">
          {name}
        </AppText>
        <AppText variant="label" weight="regular" tone="mutedText">
          {description}
        </AppText>
      </View>
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wallpaper: { padding: spacing.md, backgroundColor: colors.border },
  widget: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
  caption: { flex: 1, textAlign: 'right' },
  legend: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
