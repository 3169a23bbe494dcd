import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { createThemedStyles } from '@/components/ui/theme';
import { radii, spacing, textVariants } from '@/constants/tokens';

const IOS_STEPS = [
  'Touch and hold an empty part of your Home Screen.',
  'Tap Edit, then Add Widget. On older iPhones, tap +.',
  'Choose Hourworth, swipe to a widget and tap Add Widget.',
];

const ANDROID_STEPS = [
  'Touch and hold an empty part of your home screen.',
  'Tap Widgets and find Hourworth.',
  'Touch and hold a widget, then drag it into place.',
];

export function AddWidgetSteps(): ReactNode {
  const styles = useStyles();
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS;
  return (
    <Surface isPadded style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="label" weight="semibold" tone="onAccent" isScaleCapped>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: textVariants.body.lineHeight,
    height: textVariants.body.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}));
