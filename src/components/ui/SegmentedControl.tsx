import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { createThemedStyles } from './theme';
import { useIsNarrow } from './useIsNarrow';

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  /** `shortLabel` is drawn in the position of `label`, which a screen reader still announces. */
  options: readonly { value: Value; label: string; shortLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const SEGMENT_HEIGHT = 32;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isNarrow && styles.equalSegment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              weight="semibold"
              tone={isSelected ? 'onAccent' : 'mutedText'}
              numberOfLines={1}
              isScaleCapped
            >
              {option.shortLabel ?? option.label}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    minHeight: SEGMENT_HEIGHT,
    borderRadius: radii.md - spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // In a narrow window the longest label needs more than an equal share, so segments start from their text.
  equalSegment: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colors.accent },
}));
