import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, radii } from '@/constants/tokens';

import { FeatureItem } from './FeatureItem';
import { OnboardingStep } from './OnboardingStep';

const APP_ICON_SIZE = 70;

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <OnboardingStep
      stepIndex={0}
      illustration={
        <View aria-hidden style={styles.iconFrame}>
          <Image source={require('../../../assets/icon.png')} style={styles.icon} />
        </View>
      }
      title="Spend your hours on what matters"
      message="Hourworth keeps your calendar, habits and goals together. No account, no ads."
      footer={<ActionButton label="Get started" onPress={onContinue} />}
    >
      <FeatureItem
        icon="pricetag-outline"
        title="See what your time costs"
        description="Every event shows its price, at the value you put on one hour."
      />
      <FeatureItem
        icon="checkmark-circle-outline"
        title="Build daily habits"
        description="Repeating todos keep a check for each day, and a streak."
      />
      <FeatureItem
        icon="flag-outline"
        title="Keep your goals in view"
        description="A theme for the day, week, month or year sits above your calendar."
      />
    </OnboardingStep>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconFrame: {
    alignSelf: 'flex-start',
    borderRadius: radii.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  icon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE },
}));
