import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import { getShortWeekdayName } from '@/domain/dateFormat';
import { listWeekdays } from '@/domain/localDate';
import { useSetting } from '@/state/settings';

import { WEEK_NUMBER_WIDTH } from './monthMetrics';

interface WeekdayNamesProps {
  onTurnPage: (direction: number) => void;
}

const PAGE_ACTIONS = [
  { name: 'nextPage', label: 'Next page' },
  { name: 'previousPage', label: 'Previous page' },
];

/** For a screen reader, this row stands for the grid and carries the equivalents of a swipe. */
export function WeekdayNames({ onTurnPage }: WeekdayNamesProps): ReactNode {
  const firstWeekday = useSetting('firstWeekday');
  const showWeekNumbers = useSetting('showWeekNumbers');

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    onTurnPage(actionName === 'nextPage' ? 1 : -1);
  }

  return (
    <View
      accessible
      aria-label="Month grid"
      accessibilityActions={PAGE_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[styles.row, showWeekNumbers && styles.inset]}
    >
      {listWeekdays(firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          tone="mutedText"
          isCentered
          isScaleCapped
          style={styles.name}
        >
          {getShortWeekdayName(weekday)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inset: { paddingLeft: WEEK_NUMBER_WIDTH },
  name: { flex: 1 },
});
