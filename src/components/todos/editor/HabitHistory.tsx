import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Surface } from '@/components/ui/Surface';
import { WeekdayRow } from '@/components/ui/WeekdayRow';
import { spacing } from '@/constants/tokens';
import { getWeekdayInitial } from '@/domain/dateFormat';
import { formatCompletionPercent } from '@/domain/insights/habitCompletion';
import { addDays, getWeekRange, isDateInRange, listDates } from '@/domain/localDate';
import { DAYS_PER_WEEK } from '@/domain/time';
import { calculateBestStreak, calculateHabitCompletion, calculateStreak } from '@/domain/todos/streak';
import type { Todo } from '@/domain/todos/todo';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';

import { HistoryDay } from './HistoryDay';

const HISTORY_DAY_COUNT = 30;

function Statistic({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.column}>
      <AppText variant="heading" weight="bold" isCentered isTabular isScaleCapped>
        {value}
      </AppText>
      <AppText variant="label" weight="regular" tone="mutedText" isCentered isScaleCapped>
        {label}
      </AppText>
    </View>
  );
}

/** A change in the history is saved at once, like a check in a list, and is no part of the form. */
export function HabitHistory({ todo }: { todo: Todo }): ReactNode {
  const today = useToday();
  const firstWeekday = useSetting('firstWeekday');
  const range = { firstDate: addDays(today, 1 - HISTORY_DAY_COUNT), lastDate: today };
  const completion = calculateHabitCompletion(todo, range, today);
  const weekStarts = listDates({
    ...range,
    firstDate: getWeekRange(range.firstDate, firstWeekday).firstDate,
  }).filter((_, index) => index % DAYS_PER_WEEK === 0);

  return (
    <>
      <SectionTitle title={`Last ${HISTORY_DAY_COUNT} days`} />
      <Surface style={styles.card}>
        <View style={styles.row}>
          <Statistic label="Streak" value={calculateStreak(todo, today)} />
          <Statistic label="Best" value={calculateBestStreak(todo, today)} />
          <Statistic
            label="Done"
            value={completion.totalCount === 0 ? '–' : formatCompletionPercent(completion)}
          />
        </View>
        <View>
          <WeekdayRow aria-hidden formatWeekday={getWeekdayInitial} />
          {weekStarts.map((weekStart) => (
            <View key={weekStart} style={styles.row}>
              {listDates(getWeekRange(weekStart, firstWeekday)).map((date) => (
                <View key={date} style={styles.column}>
                  {isDateInRange(date, range) && (
                    <HistoryDay todo={todo} date={date} isToday={date === today} />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
        <AppText variant="label" weight="regular" tone="mutedText" isCentered>
          Tap a day to check it. Hold to skip it.
        </AppText>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
