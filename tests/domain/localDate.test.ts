import fc from 'fast-check';

import {
  addDays,
  addMonths,
  createDate,
  createDateRange,
  getDayOffset,
  getFirstWeekdayIndex,
  getMonthRange,
  getWeekday,
  getWeekRange,
  getYearRange,
  isDateInRange,
  isLocalDate,
  listDates,
  listWeekdays,
  toInstantMs,
  toLocalDate,
} from '@/domain/localDate';

import { dateArbitrary, firstWeekdayArbitrary, PROPERTY_OPTIONS, TIME_ZONES } from '../support/arbitraries';

const DATES_OF_2027 = listDates({ firstDate: '2027-01-01', lastDate: '2027-12-31' });

describe('date arithmetic', () => {
  test('three days across the end of summer time are three different dates', () => {
    setTimeZone('Europe/Madrid');

    expect(listDates(createDateRange('2027-10-30', 3))).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
  });

  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2100-02-28', 1, '2100-03-01'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2027-03-31', -1, '2027-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-01-15', -13, '2025-12-15'],
  ])('%s plus %i months is %s', (date, monthCount, expected) => {
    expect(addMonths(date, monthCount)).toBe(expected);
  });

  test('createDate carries a month and a day that are out of range', () => {
    expect(createDate({ year: 2027, month: 13, day: 0 })).toBe('2027-12-31');
  });

  test('getDayOffset inverts addDays', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
        expect(getDayOffset(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isLocalDate', () => {
  test('accepts a leap day', () => {
    expect(isLocalDate('2028-02-29')).toBe(true);
  });

  test.each(['', '2027-02-29', '2027-13-01', '2027-00-10', '2027-1-3', '0027-01-13', '2027-01-13T00:00'])(
    'rejects "%s"',
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );
});

describe('instants', () => {
  test.each([
    ['Europe/Lisbon', '2027-06-11'],
    ['America/Toronto', '2027-06-10'],
  ])('in %s, 23:30 UTC on June 10 is on %s', (timeZone, expected) => {
    setTimeZone(timeZone);

    expect(toLocalDate(Date.parse('2027-06-10T23:30Z'))).toBe(expected);
  });

  test.each([
    { timeZone: 'America/New_York', date: '2027-03-14', minuteOfDay: 540, expected: '2027-03-14T13:00Z' },
    { timeZone: 'America/New_York', date: '2027-11-07', minuteOfDay: 1440, expected: '2027-11-08T05:00Z' },
    { timeZone: 'Asia/Kolkata', date: '2027-01-13', minuteOfDay: 0, expected: '2027-01-12T18:30Z' },
    { timeZone: 'America/Santiago', date: '2022-09-11', minuteOfDay: 0, expected: '2022-09-11T04:00Z' },
  ])(
    'in $timeZone, $date at minute $minuteOfDay is $expected',
    ({ timeZone, date, minuteOfDay, expected }) => {
      setTimeZone(timeZone);

      expect(toInstantMs(date, minuteOfDay)).toBe(Date.parse(expected));
    },
  );

  test.each(TIME_ZONES)('in %s, the first instant of every date is on that date', (timeZone) => {
    setTimeZone(timeZone);

    expect(DATES_OF_2027.map((date) => toLocalDate(toInstantMs(date)))).toEqual(DATES_OF_2027);
  });

  test.each(TIME_ZONES)('in %s, the last instant of every date is on that date', (timeZone) => {
    setTimeZone(timeZone);

    expect(DATES_OF_2027.map((date) => toLocalDate(toInstantMs(date, 1440) - 1))).toEqual(DATES_OF_2027);
  });
});

describe('weeks, months and years', () => {
  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('in %s, 2027-06-07 is a Monday', (timeZone) => {
    setTimeZone(timeZone);

    expect(getWeekday('2027-06-07')).toBe(1);
  });

  test.each([
    ['mon', '2027-01-11', '2027-01-17'],
    ['sun', '2027-01-10', '2027-01-16'],
    ['sat', '2027-01-09', '2027-01-15'],
  ])('with %s first, the week of January 13 is %s to %s', (firstWeekday, firstDate, lastDate) => {
    expect(getWeekRange('2027-01-13', firstWeekday)).toEqual({ firstDate, lastDate });
  });

  test('a week starts on the first weekday and contains its date', () => {
    fc.assert(
      fc.property(dateArbitrary, firstWeekdayArbitrary, (date, firstWeekday) => {
        const week = getWeekRange(date, firstWeekday);

        expect(getWeekday(week.firstDate)).toBe(getFirstWeekdayIndex(firstWeekday));
        expect(isDateInRange(date, week)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('weekdays are listed from the first weekday', () => {
    expect(listWeekdays('sat')).toEqual([6, 0, 1, 2, 3, 4, 5]);
  });

  test('February of a leap year ends on the 29th', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
  });

  test('a year runs from January 1 to December 31', () => {
    expect(getYearRange('2027-06-07')).toEqual({ firstDate: '2027-01-01', lastDate: '2027-12-31' });
  });
});
