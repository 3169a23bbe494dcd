import fc from 'fast-check';

import { addDays, createDateRange, listDates } from '@/domain/localDate';
import { changeRecurrence, isHabitDueOnDate } from '@/domain/todos/recurrencePeriods';
import { calculateBestStreak, calculateHabitCompletion, calculateStreak } from '@/domain/todos/streak';
import { applyStatus } from '@/domain/todos/todoStatus';

import { buildHabit, buildRecurrence } from '../support/todoBuilders';

const TODAY = '2027-05-10';
const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const STATUSES = { x: 'checked', s: 'skipped', '.': 'unchecked' };

/** `history` has one character a day and ends today: `x` is checked, `s` skipped and `.` unchecked. */
function buildDailyHabit(history) {
  const startDate = addDays(TODAY, 1 - history.length);
  return [...history].reduce(
    (habit, character, index) => applyStatus(habit, addDays(startDate, index), STATUSES[character]),
    buildHabit('habit', { startDate }),
  );
}

const historyArbitrary = fc.string({
  unit: fc.constantFrom('x', 'x', 's', '.'),
  minLength: 1,
  maxLength: 40,
});

describe('calculateStreak', () => {
  test.each([
    ['xxx', 3],
    ['xx.', 2],
    ['x..', 0],
    ['x.xx', 2],
    ['xsx', 2],
    ['xxs', 2],
    ['x.s', 0],
    ['.', 0],
  ])('the history %s gives %i', (history, expectedStreak) => {
    expect(calculateStreak(buildDailyHabit(history), TODAY)).toBe(expectedStreak);
  });

  test('a weekend does not break the streak of a weekday habit', () => {
    const habit = buildHabit('habit', { type: 'weekdays' }, { checkedDates: ['2027-05-06', '2027-05-07'] });

    expect(calculateStreak(habit, '2027-05-10')).toBe(2);
  });

  test('a missed latest due date breaks the streak when today is not due', () => {
    const habit = buildHabit('habit', { type: 'weekdays' }, { checkedDates: ['2027-05-06'] });

    expect(calculateStreak(habit, '2027-05-08')).toBe(0);
  });

  test('a future check does not count', () => {
    const habit = applyStatus(buildDailyHabit('xx'), '2027-05-11', 'checked');

    expect(calculateStreak(habit, TODAY)).toBe(2);
  });

  test('the streak survives a change from three days a week to daily', () => {
    const habit = buildHabit('gym', { type: 'chosenWeekdays', weekdays: [1, 3, 5], startDate: '2027-05-03' });
    habit.checkedDates = listDates(createDateRange('2027-05-03', 26)).filter((date) =>
      isHabitDueOnDate(habit, date),
    );

    const recurrencePeriods = changeRecurrence(
      habit,
      buildRecurrence({ startDate: '2027-05-03' }),
      '2027-05-29',
    );

    expect(calculateStreak({ ...habit, recurrencePeriods }, '2027-05-29')).toBe(12);
  });

  test('checking today adds exactly one', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const uncheckedStreak = calculateStreak(buildDailyHabit(`${history}.`), TODAY);
        expect(calculateStreak(buildDailyHabit(`${history}x`), TODAY)).toBe(uncheckedStreak + 1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a skipped date counts as if it did not exist', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const expectedStreak = calculateStreak(buildDailyHabit(`${history.replaceAll('s', '')}x`), TODAY);
        expect(calculateStreak(buildDailyHabit(`${history}x`), TODAY)).toBe(expectedStreak);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateBestStreak', () => {
  test('an earlier run can be the best', () => {
    expect(calculateBestStreak(buildDailyHabit('xxsx.xx'), TODAY)).toBe(3);
  });

  test('it is the highest streak of any day so far', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const habit = buildDailyHabit(history);
        const streaks = [...history].map((_, dayCount) => calculateStreak(habit, addDays(TODAY, -dayCount)));
        expect(calculateBestStreak(habit, TODAY)).toBe(Math.max(...streaks));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateHabitCompletion', () => {
  test.each([
    ['x.xx', 3, 4],
    ['x.x.', 2, 3],
    ['xssx', 2, 2],
    ['.', 0, 0],
  ])('the history %s gives %i of %i for a month that is not over', (history, doneCount, totalCount) => {
    const range = createDateRange('2027-05-01', 31);

    expect(calculateHabitCompletion(buildDailyHabit(history), range, TODAY)).toEqual({
      doneCount,
      totalCount,
    });
  });
});
