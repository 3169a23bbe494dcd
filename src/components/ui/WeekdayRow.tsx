import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/tokens';
import { listWeekdays } from '@/domain/localDate';
import { useSetting } from '@/state/settings';

import { AppText } from './AppText';

interface WeekdayRowProps extends ViewProps {
  formatWeekday: (weekday: number) => string;
}

/** The column titles of a grid of weeks. */
export function WeekdayRow({ formatWeekday, style, ...viewProps }: WeekdayRowProps): ReactNode {
  const firstWeekday = useSetting('firstWeekday');
  return (
    <View {...viewProps} style={[styles.row, style]}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          tone="mutedText"
          isCentered
          isScaleCapped
          style={styles.name}
        >
          {formatWeekday(weekday)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  name: { flex: 1 },
});
