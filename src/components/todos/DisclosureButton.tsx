import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { MIN_TARGET_SIZE, spacing } from '@/constants/tokens';

interface DisclosureButtonProps {
  /** The name of the item whose children the button shows. */
  name: string;
  /** Drawn before the chevron. */
  text?: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function DisclosureButton({ name, text, isExpanded, onPress }: DisclosureButtonProps): ReactNode {
  return (
    <PressTarget
      label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.button}
    >
      {text ? (
        <AppText variant="label" tone="mutedText" isTabular isScaleCapped>
          {text}
        </AppText>
      ) : null}
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size="sm" tone="mutedText" />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
