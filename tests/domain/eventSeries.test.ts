import fc from 'fast-check';

import { getRemainingRule, listOccurrenceDates } from '@/domain/events/eventSeries';
import { compareSeries } from '@/domain/events/seriesComparison';
import { addDays } from '@/domain/localDate';
import { getZonedDayStartMs, getZonedTime } from '@/domain/zonedTime';

import { buildRule } from '../calendarStore/support/calendarFixtures';

const RANGE = { firstDate: '2027-01-01', lastDate: '2033-12-31' };

describe('listOccurrenceDates', () => {
  test.each([
    [
      'a monthly series skips months that lack its day',
      { firstDate: '2027-01-31', rule: buildRule('monthly', 3) },
      ['2027-01-31', '2027-03-31', '2027-05-31'],
    ],
    [
      'a yearly series on February 29 skips common years',
      { firstDate: '2028-02-29', rule: buildRule('yearly') },
      ['2028-02-29', '2032-02-29'],
    ],
    [
      'the last date is included',
      { firstDate: '2027-05-03', rule: buildRule('weekly', '2027-05-31', 2) },
      ['2027-05-03', '2027-05-17', '2027-05-31'],
    ],
    [
      'a count includes occurrences before the range',
      { firstDate: '2026-12-30', rule: buildRule('daily', 3) },
      ['2027-01-01'],
    ],
    [
      'weeks start on Monday',
      { firstDate: '2027-05-07', rule: buildRule('weekly', 4, 2), weekdays: [0, 5] },
      ['2027-05-07', '2027-05-09', '2027-05-21', '2027-05-23'],
    ],
  ])('%s', (_title, series, expectedDates) => {
    expect(listOccurrenceDates(series, RANGE)).toEqual(expectedDates);
  });

  test('an interval of 0 is rejected', () => {
    const series = { firstDate: '2027-05-03', rule: buildRule('daily', undefined, 0) };

    expect(() => listOccurrenceDates(series, RANGE)).toThrow(
      'interval must be a positive integer, received 0',
    );
  });
});

describe('getRemainingRule', () => {
  test('a monthly series moved into the next month keeps its last occurrence', () => {
    const series = { firstDate: '2027-01-28', rule: buildRule('monthly', '2027-03-28') };

    expect(getRemainingRule(series, '2027-02-28', 2).end).toEqual({ type: 'date', lastDate: '2027-04-02' });
  });

  test('the remaining rule produces the dates from the split onward', () => {
    const seriesArbitrary = fc.record({
      firstDate: fc.nat(365).map((dayCount) => addDays('2027-01-01', dayCount)),
      rule: fc
        .tuple(
          fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
          fc.oneof(fc.integer({ min: 1, max: 20 }), fc.constant('2028-03-15')),
          fc.integer({ min: 1, max: 3 }),
        )
        .map(([frequency, end, interval]) => buildRule(frequency, end, interval)),
    });

    fc.assert(
      fc.property(seriesArbitrary, fc.nat(), (series, index) => {
        const dates = listOccurrenceDates(series, RANGE);
        const remainingDates = dates.slice(index % dates.length);
        const rule = getRemainingRule(series, remainingDates[0], 0);

        expect(listOccurrenceDates({ firstDate: remainingDates[0], rule }, RANGE)).toEqual(remainingDates);
      }),
      { seed: 20270503 },
    );
  });
});

describe('compareSeries', () => {
  const series = { firstDate: '2027-05-17', rule: buildRule('weekly', 4) };

  test.each([
    ['all expected dates', ['05-17', '05-24', '05-31', '06-07'], true],
    ['one deleted date', ['05-17', '05-31', '06-07'], true],
    ['an extra date', ['05-17', '05-19', '05-24', '05-31', '06-07'], false],
    ['a date twice', ['05-17', '05-17', '05-31', '06-07'], false],
    ['no date in one month', ['05-17', '05-24', '05-31'], false],
  ])('a listing with %s is classified', (_listing, days, isSimple) => {
    const listedDates = days.map((day) => `2027-${day}`);

    expect(compareSeries(series, listedDates, RANGE).isSimple).toBe(isSimple);
  });
});

describe('zoned time', () => {
  test.each([
    ['Asia/Kolkata', '2027-05-09T18:30Z', { date: '2027-05-10', minuteOfDay: 0 }],
    ['America/St_Johns', '2027-05-10T02:00Z', { date: '2027-05-09', minuteOfDay: 1410 }],
  ])('in %s, %s has the local date and minute', (timeZone, instant, expectedTime) => {
    expect(getZonedTime(Date.parse(instant), timeZone)).toEqual(expectedTime);
  });

  test.each([
    ['Asia/Kathmandu', '2027-05-10', '2027-05-09T18:15Z'],
    ['America/Santiago', '2027-09-05', '2027-09-05T04:00Z'],
    ['America/Santiago', '2027-04-04', '2027-04-04T04:00Z'],
    ['America/Havana', '2027-11-07', '2027-11-07T04:00Z'],
  ])('in %s, %s starts at %s', (timeZone, date, expectedInstant) => {
    expect(getZonedDayStartMs(date, timeZone)).toBe(Date.parse(expectedInstant));
  });
});
