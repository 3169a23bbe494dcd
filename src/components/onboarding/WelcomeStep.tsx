import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { radii } from '@/constants/tokens';

import { FeatureItem } from './FeatureItem';
import { OnboardingStep } from './OnboardingStep';

const APP_ICON_SIZE = 72;

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactNode {
  return (
    <OnboardingStep
      stepIndex={0}
      illustration={<Image aria-hidden source={require('../../../assets/icon.png')} style={styles.appIcon} />}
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

const styles = StyleSheet.create({
  appIcon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: radii.lg },
});
