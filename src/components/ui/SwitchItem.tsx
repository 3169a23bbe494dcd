import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii, spacing } from '@/constants/tokens';

import { ListItem, type ListItemProps } from './ListItem';
import { createThemedStyles } from './theme';

interface SwitchItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
    </View>
  );
}

/** A row whose whole area toggles a switch. */
export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps): ReactNode {
  return (
    <ListItem
      {...itemProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.scheme === 'light' ? colors.surface : colors.mutedText,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
