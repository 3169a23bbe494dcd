import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';

const BAR_HEIGHT = 5;

/** `share` is from 0 to 1. */
export function ShareBar({ share, color }: { share: number; color: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {share > 0 && <View style={[styles.fill, { width: `${100 * share}%`, backgroundColor: color }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.inset },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.full },
}));
