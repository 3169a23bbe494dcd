import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import { formatShortDuration } from '@/domain/timeFormat';
import type { Total } from '@/domain/totals';

import { useTotalFormat } from './useTotalFormat';

export function FigurePair({ detail, figure }: { detail: string | null; figure: string }): ReactNode {
  return (
    <View style={styles.pair}>
      {detail !== null && (
        <AppText variant="label" weight="regular" tone="mutedText" isTabular>
          {detail}
        </AppText>
      )}
      <AppText weight="semibold" isTabular>
        {figure}
      </AppText>
    </View>
  );
}

/** The hours and the amount, or the hours alone. */
export function TotalFigures({ total }: { total: Total }): ReactNode {
  const { showsCost, formatFigure } = useTotalFormat();
  return (
    <FigurePair detail={showsCost ? formatShortDuration(total.minutes) : null} figure={formatFigure(total)} />
  );
}

const styles = StyleSheet.create({
  pair: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
});
