import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';
import { useAppContext } from '@/state/appContext';
import { requestCalendarAccess } from '@/state/calendarAccess';

import { FeatureItem } from './FeatureItem';
import { OnboardingStep } from './OnboardingStep';

interface CalendarAccessStepProps {
  onBack: () => void;
  /** Called whatever the outcome. Without access, the calendar's banner leads on. */
  onContinue: () => void;
}

const BADGE_SIZE = 72;

/** Apple's guidelines allow one neutral button before a permission prompt, and the user declines in the prompt. */
export function CalendarAccessStep({ onBack, onContinue }: CalendarAccessStepProps): ReactNode {
  const styles = useStyles();
  const context = useAppContext();
  const request = useMutation({ mutationFn: () => requestCalendarAccess(context), onSettled: onContinue });

  return (
    <OnboardingStep
      stepIndex={2}
      illustration={
        <View style={styles.badge}>
          <Icon name="calendar-outline" size="xl" tone="onAccent" />
        </View>
      }
      title="Use the calendars on your phone"
      message="Next, your phone will ask whether Hourworth may read and edit your events."
      onBack={onBack}
      footer={
        <ActionButton label="Continue" isDisabled={request.isPending} onPress={() => request.mutate()} />
      }
    >
      <FeatureItem
        icon="sync-outline"
        title="Nothing to import"
        description="Calendars that already sync to this phone appear, and your edits go straight to them."
      />
      <FeatureItem
        icon="lock-closed-outline"
        title="Nothing is sent to us"
        description="Hourworth has no servers and no analytics."
      />
      <FeatureItem
        icon="options-outline"
        title="It’s up to you"
        description="Todos and themes work without access, and you can allow it later."
      />
    </OnboardingStep>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
