import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';
import { getDateParts, type LocalDate } from '@/domain/localDate';

interface DayNumberProps {
  date: LocalDate;
  /** Fills the circle; true for today while the today highlight is on. */
  isHighlighted: boolean;
  isMuted?: boolean;
  /** The size for month cells. */
  isSmall?: boolean;
}

export const DAY_NUMBER_SIZES = { regular: 28, small: 22 };

export function DayNumber({ date, isHighlighted, isMuted, isSmall }: DayNumberProps): ReactNode {
  const styles = useStyles();
  const plainTone = isMuted ? 'mutedText' : 'text';
  return (
    <View style={[styles.circle, isSmall && styles.smallCircle, isHighlighted && styles.highlighted]}>
      <AppText
        variant={isSmall ? 'label' : 'callout'}
        weight={isMuted ? 'regular' : 'semibold'}
        tone={isHighlighted ? 'onAccent' : plainTone}
        isScaleCapped
      >
        {getDateParts(date).day}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    minWidth: DAY_NUMBER_SIZES.regular,
    height: DAY_NUMBER_SIZES.regular,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  smallCircle: { minWidth: DAY_NUMBER_SIZES.small, height: DAY_NUMBER_SIZES.small },
  highlighted: { backgroundColor: colors.accent },
}));
