import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import { formatHourlyValue, parseHourlyValue } from '@/domain/hourlyValue';
import { useLocale } from '@/state/clock';
import { useSetting, useUpdateSettings } from '@/state/settings';

import { CurrencyButton } from './CurrencyButton';
import { HourlyValueField } from './HourlyValueField';
import { SettingSwitch } from './SettingSwitch';

/** The value is stored when editing ends, since the first digits of a rejected number are a valid one. */
export function CostSettingsCard(): ReactNode {
  const navigation = useNavigation();
  const { languageTag } = useLocale();
  const hourlyValueHundredths = useSetting('hourlyValueHundredths');
  const currency = useSetting('currency');
  const updateSettings = useUpdateSettings();
  const [draftText, setDraftText] = useState<string | null>(null);
  const result = draftText === null ? null : parseHourlyValue(draftText, languageTag);

  function saveDraft(): void {
    if (result && !('error' in result) && updateSettings(result)) {
      setDraftText(null);
      Keyboard.dismiss();
    }
  }

  // The field keeps its focus when Android's back button hides the keyboard and the user changes tabs.
  const handleScreenBlur = useEffectEvent(saveDraft);
  useEffect(() => navigation.addListener('blur', () => handleScreenBlur()), [navigation]);

  return (
    <ListGroup>
      <View style={styles.value}>
        <AppText variant="overline" tone="mutedText">
          One hour of your time
        </AppText>
        <HourlyValueField
          text={draftText ?? formatHourlyValue({ hourlyValueHundredths, currency }, languageTag)}
          error={result && 'error' in result ? result.error : undefined}
          trailing={result ? <ActionButton label="Save" isCompact onPress={saveDraft} /> : <CurrencyButton />}
          onChangeText={setDraftText}
          onBlur={saveDraft}
        />
      </View>
      <SettingSwitch
        setting="showCost"
        icon="pricetag-outline"
        title="Show costs"
        subtitle={hourlyValueHundredths === 0 ? 'Enter an hourly value to see them' : undefined}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  value: { padding: spacing.lg, paddingBottom: spacing.md },
});
