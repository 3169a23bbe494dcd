import { useEffect, useRef, type ReactNode } from 'react';

import { CurrencyButton } from '@/components/settings/CurrencyButton';
import { HourlyValueField } from '@/components/settings/HourlyValueField';
import { ActionButton } from '@/components/ui/ActionButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Surface } from '@/components/ui/Surface';
import { createThemedStyles } from '@/components/ui/theme';
import { DOUBLE_TAP_TIMEOUT_MS, spacing } from '@/constants/tokens';
import { getDisplayedRate } from '@/domain/cost';
import { parseHourlyValue } from '@/domain/hourlyValue';
import { useLocale } from '@/state/clock';
import { useSetting, useUpdateSettings } from '@/state/settings';

import { ExampleDay } from './ExampleDay';
import { OnboardingStep } from './OnboardingStep';

interface HourlyValueStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function HourlyValueStep({ text, onChangeText, onBack, onContinue }: HourlyValueStepProps): ReactNode {
  const styles = useStyles();
  const currency = useSetting('currency');
  const updateSettings = useUpdateSettings();
  const result = parseHourlyValue(text, useLocale().languageTag);
  const error = 'error' in result ? result.error : undefined;
  const hourlyValueHundredths = 'error' in result ? 0 : result.hourlyValueHundredths;

  // Skip appears where Get started was, and must not take the second half of a double tap.
  const canSkipRef = useRef(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => (canSkipRef.current = true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function saveValue(): void {
    if (updateSettings({ hourlyValueHundredths })) onContinue();
  }

  function skipValue(): void {
    if (!canSkipRef.current || !updateSettings({ hourlyValueHundredths: 0 })) return;
    onChangeText('');
    onContinue();
  }

  return (
    <OnboardingStep
      stepIndex={1}
      title="What is one hour of your time worth?"
      message="Every event will show what it costs you. You can change this at any time."
      onBack={onBack}
      footer={
        <>
          <ActionButton label="Continue" isDisabled={error !== undefined} onPress={saveValue} />
          <ActionButton label="Skip for now" variant="plain" onPress={skipValue} />
        </>
      }
    >
      <Surface style={[styles.field, error !== undefined && styles.invalidField]}>
        <HourlyValueField
          text={text}
          error={error}
          trailing={<CurrencyButton />}
          onChangeText={onChangeText}
        />
      </Surface>
      <SectionTitle title="Your day will look like this" />
      <ExampleDay rate={getDisplayedRate({ hourlyValueHundredths, currency, showCost: true })} />
    </OnboardingStep>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
}));
