import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { radii, spacing, type TextVariant } from '@/constants/tokens';
import type { VisibleEvent } from '@/domain/visibleEvent';

interface EventBarProps {
  event: VisibleEvent;
  /** Gives the bar its position and size. */
  style: StyleProp<ViewStyle>;
  textVariant?: TextVariant;
  /** Without it the bar lets touches through. */
  onPress?: (event: VisibleEvent) => void;
}

/** An event that spans whole days. */
export function EventBar({ event, style, textVariant = 'caption', onPress }: EventBarProps): ReactNode {
  const { solid, onSolid } = getEventPalette(event.color, useColors());
  const barStyle = [styles.bar, { backgroundColor: solid }, style];
  const title = (
    <AppText variant={textVariant} weight="semibold" color={onSolid} numberOfLines={1} isScaleCapped>
      {event.displayTitle}
    </AppText>
  );

  if (!onPress) return <View style={[barStyle, styles.passive]}>{title}</View>;
  return (
    <PressTarget
      label={`${event.displayTitle}, all day`}
      hitSlop={spacing.xxs}
      onPress={() => onPress(event)}
      style={barStyle}
    >
      {title}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    paddingLeft: spacing.xs + spacing.xxs,
    borderRadius: radii.xs,
    overflow: 'hidden',
  },
  passive: { pointerEvents: 'none' },
});
