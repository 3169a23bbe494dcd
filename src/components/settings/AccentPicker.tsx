import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Surface } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { getPalette } from '@/constants/palettes';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/tokens';
import { ACCENT_NAMES, type AccentName } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/state/settings';

const ACCENT_LABELS: Record<AccentName, string> = {
  graphite: 'Graphite',
  blue: 'Blue',
  green: 'Green',
  violet: 'Violet',
  orange: 'Orange',
  rose: 'Rose',
};

const SWATCH_SIZE = 36;

export function AccentPicker(): ReactNode {
  const { scheme } = useColors();
  const selectedAccent = useSetting('accent');
  const updateSettings = useUpdateSettings();
  return (
    <Surface role="radiogroup" aria-label="Accent color" style={styles.row}>
      {ACCENT_NAMES.map((accent) => (
        <PressTarget
          key={accent}
          label={ACCENT_LABELS[accent]}
          role="radio"
          aria-checked={accent === selectedAccent}
          haptic="selection"
          onPress={() => updateSettings({ accent })}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: getPalette(scheme, accent).accent }]}>
            {accent === selectedAccent && <Icon name="checkmark" tone="onAccent" />}
          </View>
        </PressTarget>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.sm },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
