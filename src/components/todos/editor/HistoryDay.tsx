import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type ColorTone } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/tokens';
import { getDateParts, type LocalDate } from '@/domain/localDate';
import { isHabitDueOnDate } from '@/domain/todos/recurrencePeriods';
import type { Todo } from '@/domain/todos/todo';
import { getRecordedStatus, type CheckStatus } from '@/domain/todos/todoStatus';
import { useServices } from '@/state/appContext';
import { useFormatters } from '@/state/display';
import { useTodoActions } from '@/state/todos/todoHooks';

import { useSkipAction } from '../useSkipAction';

interface HistoryDayProps {
  todo: Todo;
  date: LocalDate;
  isToday: boolean;
}

const TEXT_TONES: Record<CheckStatus, ColorTone> = {
  checked: 'onAccent',
  skipped: 'streak',
  unchecked: 'mutedText',
};
const OUTLINE_WIDTH = 1.5;

export function HistoryDay({ todo, date, isToday }: HistoryDayProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const { setStatus } = useTodoActions();
  const dateText = useFormatters().formatLongWeekdayDate(date);
  const skipAction = useSkipAction(todo, date);
  const isDue = isHabitDueOnDate(todo, date);
  const status = getRecordedStatus(todo, date);
  const isPending = isToday && isDue && status === 'unchecked';

  const mark = (
    <View
      style={[styles.mark, (isDue || status !== 'unchecked') && styles[status], isPending && styles.pending]}
    >
      <AppText
        variant="label"
        weight={isDue ? 'semibold' : 'regular'}
        tone={isPending ? 'text' : TEXT_TONES[status]}
        isTabular
        isScaleCapped
      >
        {getDateParts(date).day}
      </AppText>
    </View>
  );

  if (!isDue || !skipAction) {
    return (
      <View accessible aria-label={`${dateText}, not due`} style={styles.day}>
        {mark}
      </View>
    );
  }
  return (
    <PressTarget
      role="checkbox"
      label={status === 'skipped' ? `${dateText}, skipped` : dateText}
      aria-checked={status === 'checked'}
      haptic="selection"
      onPress={() => setStatus(todo.id, date, status === 'unchecked' ? 'checked' : 'unchecked')}
      onLongPress={() => {
        playHaptic('impact');
        skipAction.onPress();
      }}
      accessibilityActions={[{ name: skipAction.label, label: skipAction.label }]}
      onAccessibilityAction={skipAction.onPress}
      style={styles.day}
    >
      {mark}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { height: MIN_TARGET_SIZE, paddingHorizontal: spacing.xxs, paddingVertical: spacing.xxs },
  mark: { flex: 1, borderRadius: radii.sm, alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.cost },
  unchecked: { backgroundColor: colors.inset },
  skipped: {
    backgroundColor: colors.streakTint,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.streak,
  },
  pending: { backgroundColor: colors.surface, borderWidth: OUTLINE_WIDTH, borderColor: colors.accent },
}));
