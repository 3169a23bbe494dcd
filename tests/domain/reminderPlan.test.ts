import fc from 'fast-check';

import { createDateRange, listDates, toInstantMs } from '@/domain/localDate';
import { planReminders } from '@/domain/reminderPlan';
import { isDueOnDate, RECURRENCE_TYPES } from '@/domain/todoRecurrence';

import { buildHabit, buildRecurrence, buildTodo } from '../support/todoBuilders';

/** Monday, 08:00 in New York. */
const NOW_MS = Date.parse('2027-05-10T12:00:00Z');
const AT_NINE = { reminderMinute: 540 };

function listDueDates(todo, count = 3) {
  return planReminders([todo], NOW_MS)
    .slice(0, count)
    .map(({ dueDate }) => dueDate);
}

function listFireTimes(todo, nowMs) {
  return planReminders([todo], nowMs)
    .slice(0, 2)
    .map(({ fireAtMs }) => new Date(fireAtMs).toISOString());
}

test('a one-time todo reminds once, on its due date', () => {
  const todo = buildTodo('rent', { dueDate: '2027-06-01', ...AT_NINE });

  expect(listFireTimes(todo, NOW_MS)).toEqual(['2027-06-01T13:00:00.000Z']);
});

test.each([
  ['has no reminder time', { dueDate: '2027-06-01' }],
  ['has no due date', AT_NINE],
  ['is overdue', { dueDate: '2027-05-09', ...AT_NINE }],
  ['is checked', { dueDate: '2027-06-01', completedDate: '2027-05-10', ...AT_NINE }],
  ['is due at this very minute', { dueDate: '2027-05-10', reminderMinute: 480 }],
])('a one-time todo that %s has no reminder', (_description, fields) => {
  expect(listDueDates(buildTodo('rent', fields))).toEqual([]);
});

test('a reminder at midnight counts as a reminder', () => {
  expect(listDueDates(buildHabit('log', {}, { reminderMinute: 0 }), 1)).toEqual(['2027-05-11']);
});

test('a habit reminds on its due dates only', () => {
  const habit = buildHabit('gym', { type: 'chosenWeekdays', weekdays: [1, 4] }, AT_NINE);

  expect(listDueDates(habit)).toEqual(['2027-05-10', '2027-05-13', '2027-05-17']);
});

test.each(['checkedDates', 'skippedDates'])('a date in %s has no reminder', (field) => {
  const habit = buildHabit('read', {}, { [field]: ['2027-05-10', '2027-05-12'], ...AT_NINE });

  expect(listDueDates(habit)).toEqual(['2027-05-11', '2027-05-13', '2027-05-14']);
});

test('a stopped habit has no reminder', () => {
  const recurrencePeriods = [{ ...buildRecurrence(), firstDate: '2027-01-01', lastDate: '2027-05-09' }];

  expect(listDueDates(buildTodo('read', { recurrencePeriods, isStopped: true, ...AT_NINE }))).toEqual([]);
});

test('a reminder keeps its wall-clock time across a clock change', () => {
  expect(listFireTimes(buildHabit('read', {}, AT_NINE), Date.parse('2027-03-13T12:00:00Z'))).toEqual([
    '2027-03-13T14:00:00.000Z',
    '2027-03-14T13:00:00.000Z',
  ]);
});

test.each([
  [
    'skipped',
    { reminderMinute: 150, now: '2027-03-14T05:00:00Z' },
    ['2027-03-14T07:30:00.000Z', '2027-03-15T06:30:00.000Z'],
  ],
  [
    'repeated',
    { reminderMinute: 90, now: '2027-11-07T04:00:00Z' },
    ['2027-11-07T05:30:00.000Z', '2027-11-08T06:30:00.000Z'],
  ],
])(
  'a reminder in the %s hour fires once that day',
  (_description, { reminderMinute, now }, expectedTimes) => {
    expect(listFireTimes(buildHabit('pill', {}, { reminderMinute }), Date.parse(now))).toEqual(expectedTimes);
  },
);

test('among more than 64 simultaneous reminders the higher priority is kept', () => {
  const todos = Array.from({ length: 70 }, (_, index) =>
    buildTodo(`todo-${index}`, { dueDate: '2027-05-11', priority: index === 69 ? 3 : 0, ...AT_NINE }),
  );

  expect(planReminders(todos, NOW_MS)[0].todo.id).toBe('todo-69');
});

test('the plan is the soonest 64 of all reminders', () => {
  const dates = listDates(createDateRange('2027-05-10', 70));
  const habitArbitrary = fc.record({
    type: fc.constantFrom(...RECURRENCE_TYPES),
    startDate: fc.constantFrom('2026-05-31', ...dates),
    reminderMinute: fc.integer({ min: 0, max: 1439 }),
    checkedDates: fc.subarray(dates, { maxLength: 5 }),
  });
  // One daily habit guarantees that the soonest 64 fall within `dates`.
  const dailyHabit = { type: 'daily', startDate: '2027-01-01', reminderMinute: 600, checkedDates: [] };

  fc.assert(
    fc.property(fc.array(habitArbitrary, { maxLength: 100, size: 'max' }), (generatedHabits) => {
      const habits = [dailyHabit, ...generatedHabits].map((habit) => ({ ...habit, weekdays: [2, 5] }));
      const todos = habits.map(({ reminderMinute, checkedDates, ...recurrence }, index) =>
        buildHabit(`habit-${index}`, recurrence, { reminderMinute, checkedDates }),
      );
      const expectedTimes = habits
        .flatMap((habit) =>
          dates
            .filter((date) => isDueOnDate(habit, date) && !habit.checkedDates.includes(date))
            .map((date) => toInstantMs(date, habit.reminderMinute)),
        )
        .filter((fireAtMs) => fireAtMs > NOW_MS)
        .sort((left, right) => left - right);

      expect(planReminders(todos, NOW_MS).map(({ fireAtMs }) => fireAtMs)).toEqual(
        expectedTimes.slice(0, 64),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
