import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, radii } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import { useAppContext } from '@/state/appContext';
import { getCalendarViewStore, useCalendarViewActions } from '@/state/calendarView';

interface DayCellProps {
  date: LocalDate;
  label: string;
  isHighlighted: boolean;
  onPress: (date: LocalDate) => void;
  children: ReactNode;
}

const CELL_ACTIONS = [{ name: 'openDay', label: 'Open day view' }];

/** The only part of a week that follows the selection, so that selecting a date leaves `children` as they are. */
export function DayCell({ date, label, isHighlighted, onPress, children }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { goToDate } = useCalendarViewActions();
  const isSelected = useStore(getCalendarViewStore(useAppContext()), (state) => state.selectedDate === date);
  return (
    <PressTarget
      label={label}
      aria-selected={isSelected}
      accessibilityActions={CELL_ACTIONS}
      onAccessibilityAction={() => goToDate(date, 'day')}
      onPress={() => onPress(date)}
      style={[styles.cell, isHighlighted && styles.highlighted]}
    >
      {isSelected && <View style={styles.selection} />}
      {children}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, borderRadius: radii.xs },
  highlighted: { backgroundColor: colors.todayTint },
  selection: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.mutedText,
    backgroundColor: colors.inset,
  },
}));
