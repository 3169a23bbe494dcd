import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Surface } from '@/components/ui/Surface';
import { createThemedStyles, useColors } from '@/components/ui/theme';
import { EVENT_SWATCHES, getEventPalette } from '@/constants/eventColors';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/tokens';

import type { EventFormControl } from './useEventForm';

interface SwatchProps {
  name: string;
  color: string;
  isSelected: boolean;
  isCalendarColor?: boolean;
  onPress: () => void;
}

const SWATCH_SIZE = 32;
const RING_WIDTH = 2;
const RING_SIZE = SWATCH_SIZE + 4 * RING_WIDTH;

function Swatch({ name, color, isSelected, isCalendarColor, onPress }: SwatchProps): ReactNode {
  const styles = useStyles();
  const { solid, onSolid } = getEventPalette(color, useColors());
  return (
    <PressTarget
      label={name}
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: solid }]}>
          {isCalendarColor && <Icon name="calendar-clear" size="sm" color={onSolid} />}
        </View>
      </View>
    </PressTarget>
  );
}

export function ColorField({
  control,
  calendarColor,
}: {
  control: EventFormControl;
  calendarColor: string | undefined;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { field } = useController({ control, name: 'color' });
  return (
    <Surface role="radiogroup" aria-label="Color" style={styles.grid}>
      <Swatch
        name="Calendar color"
        color={calendarColor ?? colors.mutedText}
        isCalendarColor
        isSelected={EVENT_SWATCHES.every(({ color }) => color !== field.value)}
        onPress={() => field.onChange(null)}
      />
      {EVENT_SWATCHES.map(({ name, color }) => (
        <Swatch
          key={name}
          name={name}
          color={color}
          isSelected={color === field.value}
          onPress={() => field.onChange(color)}
        />
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  // Seven to a row where they fit.
  target: {
    width: '14.28%',
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedRing: { borderWidth: RING_WIDTH, borderColor: colors.text },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
