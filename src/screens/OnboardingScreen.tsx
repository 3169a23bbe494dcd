import { useState, type ReactNode } from 'react';

import { CalendarAccessStep } from '@/components/onboarding/CalendarAccessStep';
import { HourlyValueStep } from '@/components/onboarding/HourlyValueStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { formatHourlyValue } from '@/domain/hourlyValue';
import { useLocale } from '@/state/clock';
import { useSetting, useUpdateSettings } from '@/state/settings';

export function OnboardingScreen(): ReactNode {
  const updateSettings = useUpdateSettings();
  const hourlyValueHundredths = useSetting('hourlyValueHundredths');
  const currency = useSetting('currency');
  const { languageTag } = useLocale();
  const [step, setStep] = useState<'welcome' | 'hourlyValue' | 'calendarAccess'>('welcome');
  const [valueText, setValueText] = useState(
    formatHourlyValue({ hourlyValueHundredths, currency }, languageTag),
  );

  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={() => setStep('hourlyValue')} />;
    case 'hourlyValue':
      return (
        <HourlyValueStep
          text={valueText}
          onChangeText={setValueText}
          onBack={() => setStep('welcome')}
          onContinue={() => setStep('calendarAccess')}
        />
      );
    case 'calendarAccess':
      return (
        <CalendarAccessStep
          onBack={() => setStep('hourlyValue')}
          onContinue={() => updateSettings({ hasCompletedOnboarding: true })}
        />
      );
  }
}
