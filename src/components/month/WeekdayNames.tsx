import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';

import { WeekdayRow } from '@/components/ui/WeekdayRow';
import { spacing } from '@/constants/tokens';
import { getShortWeekdayName } from '@/domain/dateFormat';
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
  const showWeekNumbers = useSetting('showWeekNumbers');

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    onTurnPage(actionName === 'nextPage' ? 1 : -1);
  }

  return (
    <WeekdayRow
      accessible
      aria-label="Month grid"
      accessibilityActions={PAGE_ACTIONS}
      onAccessibilityAction={handleAction}
      formatWeekday={getShortWeekdayName}
      style={[styles.row, showWeekNumbers && styles.inset]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  inset: { paddingLeft: WEEK_NUMBER_WIDTH },
});
