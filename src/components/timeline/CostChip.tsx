import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { radii } from '@/constants/tokens';
import { CHIP_PADDING } from '@/domain/timeline/blockContent';

export function CostChip({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <AppText variant="caption" weight="semibold" isScaleCapped>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: CHIP_PADDING.horizontal,
    paddingVertical: CHIP_PADDING.vertical,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
}));
