import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { Surface } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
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
  const swatchStyle = useIsNarrow() ? styles.fivePerRow : styles.sevenPerRow;
  return (
    <Surface role="radiogroup" aria-label="Color" style={styles.grid}>
      <ColorSwatch
        label="Calendar color"
        color={getEventPalette(calendarColor ?? colors.mutedText, colors).solid}
        icon="calendar-clear"
        isSelected={EVENT_SWATCHES.every(({ color }) => color !== field.value)}
        onPress={() => field.onChange(null)}
        style={swatchStyle}
      />
      {EVENT_SWATCHES.map(({ name, color }) => (
        <ColorSwatch
          key={name}
          label={name}
          color={getEventPalette(color, colors).solid}
          isSelected={color === field.value}
          onPress={() => field.onChange(color)}
          style={swatchStyle}
        />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  sevenPerRow: { width: '14.28%' },
  fivePerRow: { width: '20%' },
});
