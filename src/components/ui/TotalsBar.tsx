import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, spacing } from '@/constants/tokens';

import { AppText, type ColorTone } from './AppText';
import { Surface } from './Surface';
import { createThemedStyles } from './theme';

export interface TotalsBarItem {
  label: string;
  value: string;
  tone?: ColorTone;
}

/** Figures side by side. One that does not fit moves to the next line, so that an amount is never cut. */
export function TotalsBar({ items }: { items: TotalsBarItem[] }): ReactNode {
  const styles = useStyles();
  return (
    <Surface style={styles.bar}>
      {items.map(({ label, value, tone }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.item}>
          <AppText variant="overline" tone="mutedText">
            {label}
          </AppText>
          <AppText variant="heading" tone={tone} isTabular>
            {value}
          </AppText>
        </View>
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.md },
  item: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    // The card clips the divider of the first item in each line.
    marginLeft: -BORDER_WIDTH,
    borderLeftWidth: BORDER_WIDTH,
    borderLeftColor: colors.gridLine,
  },
}));
