import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/tokens';

import type { ColorTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { createThemedStyles } from './theme';
import { useIsLargeText } from './useIsLargeText';

const BOX_SIZE = 36;

/** The decorative icon of a row. At a large text size it renders nothing, which leaves its width to the text. */
export function IconBox({ name, tone }: { name: IconName; tone?: ColorTone }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return (
    <View style={[styles.box, tone === 'streak' && styles.warningBox]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  warningBox: { backgroundColor: colors.streakTint },
}));
