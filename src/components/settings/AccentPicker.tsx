import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { Surface } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { getPalette } from '@/constants/palettes';
import { spacing } from '@/constants/tokens';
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

export function AccentPicker(): ReactNode {
  const { scheme } = useColors();
  const selectedAccent = useSetting('accent');
  const updateSettings = useUpdateSettings();
  return (
    <Surface role="radiogroup" aria-label="Accent color" style={styles.row}>
      {ACCENT_NAMES.map((accent) => (
        <ColorSwatch
          key={accent}
          label={ACCENT_LABELS[accent]}
          color={getPalette(scheme, accent).accent}
          isSelected={accent === selectedAccent}
          onPress={() => updateSettings({ accent })}
        />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.sm },
});
