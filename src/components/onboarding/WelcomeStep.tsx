import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListItem } from '@/components/ui/ListItem';
import { ListGroup } from '@/components/ui/Surface';
import { radii } from '@/constants/tokens';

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
      <ListGroup>
        <ListItem
          icon="pricetag-outline"
          title="See what your time costs"
          subtitle="Every event shows its price, at the value you put on one hour."
        />
        <ListItem
          icon="checkmark-circle-outline"
          title="Build daily habits"
          subtitle="Repeating todos keep a check for each day, and a streak."
        />
        <ListItem
          icon="flag-outline"
          title="Keep your goals in view"
          subtitle="A theme for the day, week, month or year sits above your calendar."
        />
      </ListGroup>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  appIcon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: radii.lg },
});
