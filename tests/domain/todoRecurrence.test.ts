import fc from 'fast-check';

import {
  addDays,
  createDateRange,
  fromEpochDay,
  getMonthRange,
  getYearRange,
  listDates,
} from '@/domain/localDate';
import { isDueOnDate, RECURRENCE_TYPES } from '@/domain/todoRecurrence';
import {
  changeRecurrence,
  continueRecurrence,
  findNextDueDate,
  getCurrentRecurrence,
  isHabitDueOnDate,
  stopRecurrence,
} from '@/domain/todos/recurrencePeriods';

import { buildHabit, buildRecurrence } from '../support/todoBuilders';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };
const dateArbitrary = fc.integer({ min: 20_400, max: 21_400 }).map(fromEpochDay);
const recurrenceArbitrary = fc.record({
  type: fc.constantFrom(...RECURRENCE_TYPES),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  startDate: dateArbitrary,
});

function listDueDates(recurrence, range) {
  return listDates(range).filter((date) => isDueOnDate(buildRecurrence(recurrence), date));
}

describe('isDueOnDate', () => {
  test.each([
    ['daily', ['05', '06', '07', '08', '09', '10', '11', '12']],
    ['weekdays', ['05', '06', '07', '10', '11', '12']],
    ['weekends', ['08', '09']],
    ['weekly', ['05', '12']],
    ['chosenWeekdays', ['06', '09']],
  ])('a %s todo from Wednesday 2027-05-05 is due on the days %j', (type, expectedDays) => {
    const dueDates = listDueDates(
      { type, weekdays: [0, 4], startDate: '2027-05-05' },
      createDateRange('2027-05-01', 12),
    );

    expect(dueDates.map((date) => date.slice(8))).toEqual(expectedDays);
  });

  test('a weekly todo keeps its weekday west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    const dueDates = listDueDates(
      { type: 'weekly', startDate: '2027-06-07' },
      createDateRange('2027-06-06', 16),
    );

    expect(dueDates).toEqual(['2027-06-07', '2027-06-14', '2027-06-21']);
  });

  test('a monthly todo returns to its day after a short month', () => {
    const dueDates = listDueDates(
      { type: 'monthly', startDate: '2027-01-30' },
      createDateRange('2027-02-01', 89),
    );

    expect(dueDates).toEqual(['2027-02-28', '2027-03-30', '2027-04-30']);
  });

  test.each([
    { type: 'monthEnd', startDate: '2026-01-31', date: '2026-02-28', isDue: true },
    { type: 'monthEnd', startDate: '2026-01-31', date: '2026-02-27', isDue: false },
    { type: 'monthEnd', startDate: '2026-01-31', date: '2028-02-28', isDue: false },
    { type: 'monthEnd', startDate: '2026-01-10', date: '2026-01-31', isDue: true },
    { type: 'yearly', startDate: '2024-02-29', date: '2027-02-28', isDue: true },
    { type: 'yearly', startDate: '2024-02-29', date: '2027-03-01', isDue: false },
    { type: 'yearly', startDate: '2024-02-29', date: '2028-02-28', isDue: false },
    { type: 'yearly', startDate: '2024-02-29', date: '2028-02-29', isDue: true },
  ])('a $type todo from $startDate, on $date: due is $isDue', ({ type, startDate, date, isDue }) => {
    expect(isDueOnDate(buildRecurrence({ type, startDate }), date)).toBe(isDue);
  });

  test('nothing is due before its start date', () => {
    fc.assert(
      fc.property(recurrenceArbitrary, fc.integer({ min: 1, max: 800 }), (recurrence, dayCount) => {
        expect(isDueOnDate(recurrence, addDays(recurrence.startDate, -dayCount))).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['monthly', 'month', getMonthRange],
    ['monthEnd', 'month', getMonthRange],
    ['yearly', 'year', getYearRange],
  ])('a %s todo is due exactly once in every later %s', (type, _, getRange) => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 366, max: 3000 }), (startDate, dayCount) => {
        expect(listDueDates({ type, startDate }, getRange(addDays(startDate, dayCount)))).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('changeRecurrence', () => {
  const TODAY = '2027-05-12';
  const habit = buildHabit(
    'gym',
    { type: 'weekly', startDate: '2027-05-03' },
    { checkedDates: ['2027-05-03'] },
  );

  function listHabitDueDates(recurrencePeriods) {
    return listDates(createDateRange('2027-05-01', 13)).filter((date) =>
      isHabitDueOnDate({ recurrencePeriods }, date),
    );
  }

  test('a change applies from today once there is a past check', () => {
    const periods = changeRecurrence(habit, buildRecurrence({ startDate: '2027-05-03' }), TODAY);

    expect(listHabitDueDates(periods)).toEqual(['2027-05-03', '2027-05-10', '2027-05-12', '2027-05-13']);
  });

  test('a change applies from the start date without a past check', () => {
    const recurrence = buildRecurrence({ type: 'weekends', startDate: '2027-05-03' });

    const periods = changeRecurrence({ ...habit, checkedDates: [] }, recurrence, TODAY);

    expect(listHabitDueDates(periods)).toEqual(['2027-05-08', '2027-05-09']);
  });

  test('an earlier start date adds due dates before the history', () => {
    const dailyHabit = buildHabit('read', { startDate: '2027-05-11' }, { checkedDates: ['2027-05-11'] });

    const periods = changeRecurrence(dailyHabit, buildRecurrence({ startDate: '2027-05-10' }), TODAY);

    expect(listHabitDueDates(periods)).toEqual(['2027-05-10', '2027-05-11', '2027-05-12', '2027-05-13']);
  });

  test('an unchanged recurrence adds no period', () => {
    const recurrence = buildRecurrence({ type: 'weekly', startDate: '2027-05-03' });

    expect(changeRecurrence(habit, recurrence, TODAY)).toHaveLength(1);
  });

  test.each([
    [['2027-05-11'], ['2027-05-11']],
    [['2027-05-12'], ['2027-05-11', '2027-05-12']],
  ])('stopping a habit checked on %j leaves the due dates %j', (checkedDates, expectedDates) => {
    const dailyHabit = buildHabit('read', { startDate: '2027-05-11' }, { checkedDates });

    expect(listHabitDueDates(stopRecurrence(dailyHabit, TODAY))).toEqual(expectedDates);
  });

  describe('after any sequence of changes', () => {
    const changesArbitrary = fc.array(fc.tuple(fc.option(recurrenceArbitrary), fc.nat(60)), { maxLength: 6 });

    function applyChanges(changes) {
      let today = TODAY;
      let todo = habit;
      for (const [recurrence, elapsedDays] of changes) {
        today = addDays(today, elapsedDays);
        todo = { ...todo, recurrencePeriods: changeRecurrence(todo, recurrence, today) };
      }
      return todo;
    }

    test('the past due dates are unchanged', () => {
      fc.assert(
        fc.property(changesArbitrary, (changes) => {
          const todo = applyChanges(changes);
          const dueDates = listDates(createDateRange('2027-05-03', 9)).filter((date) =>
            isHabitDueOnDate(todo, date),
          );
          expect(dueDates).toEqual(['2027-05-03', '2027-05-10']);
        }),
        PROPERTY_OPTIONS,
      );
    });

    test('the periods are in order and disjoint', () => {
      fc.assert(
        fc.property(changesArbitrary, (changes) => {
          const periods = applyChanges(changes).recurrencePeriods;
          const overlaps = periods
            .slice(1)
            .filter((period, index) => !(periods[index].lastDate < period.firstDate));
          expect(overlaps).toEqual([]);
        }),
        PROPERTY_OPTIONS,
      );
    });

    test('the last change is the current recurrence', () => {
      fc.assert(
        fc.property(changesArbitrary, recurrenceArbitrary, (changes, recurrence) => {
          expect(getCurrentRecurrence(applyChanges([...changes, [recurrence, 1]]))).toMatchObject({
            ...recurrence,
          });
        }),
        PROPERTY_OPTIONS,
      );
    });
  });
});

describe('continueRecurrence', () => {
  test('the copy of a daily recurrence starts today', () => {
    expect(continueRecurrence(buildRecurrence(), '2027-02-10').startDate).toBe('2027-02-10');
  });

  test('the copy has the same due dates from today on', () => {
    fc.assert(
      fc.property(recurrenceArbitrary, dateArbitrary, (recurrence, today) => {
        const range = createDateRange(today, 400);
        expect(listDueDates(continueRecurrence(recurrence, today), range)).toEqual(
          listDueDates(recurrence, range),
        );
      }),
      {
        ...PROPERTY_OPTIONS,
        examples: [[buildRecurrence({ type: 'monthly', startDate: '2027-01-31' }), '2027-02-10']],
      },
    );
  });
});

describe('findNextDueDate', () => {
  test.each([
    [{ type: 'weekends' }, '2027-01-16'],
    [{ type: 'yearly', startDate: '2027-01-12' }, '2028-01-12'],
    [{ startDate: '2031-06-01' }, '2031-06-01'],
  ])('from 2027-01-13, %j is next due on %s', (recurrence, expectedDate) => {
    expect(findNextDueDate(buildHabit('habit', recurrence), '2027-01-13')).toBe(expectedDate);
  });
});
