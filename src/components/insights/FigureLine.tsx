import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';

const MIN_TITLE_WIDTH = 96;

/** A title with figures at its end. Figures that do not fit move below it, so that an amount is never cut. */
export function FigureLine({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <AppText numberOfLines={2} style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
