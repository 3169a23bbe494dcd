import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { Surface } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { EVENT_SWATCHES, getEventPalette } from '@/constants/eventColors';
import { spacing } from '@/constants/tokens';

import type { EventFormControl } from './useEventForm';

export function ColorField({
  control,
  calendarColor,
}: {
  control: EventFormControl;
  calendarColor: string | undefined;
}): ReactNode {
  const colors = useColors();
  const { field } = useController({ control, name: 'color' });
  return (
    <Surface role="radiogroup" aria-label="Color" style={styles.grid}>
      <ColorSwatch
        label="Calendar color"
        color={getEventPalette(calendarColor ?? colors.mutedText, colors).solid}
        icon="calendar-clear"
        isSelected={EVENT_SWATCHES.every(({ color }) => color !== field.value)}
        onPress={() => field.onChange(null)}
        style={styles.swatch}
      />
      {EVENT_SWATCHES.map(({ name, color }) => (
        <ColorSwatch
          key={name}
          label={name}
          color={getEventPalette(color, colors).solid}
          isSelected={color === field.value}
          onPress={() => field.onChange(color)}
          style={styles.swatch}
        />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  // Seven to a row where they fit.
  swatch: { width: '14.28%' },
});
