import fc from 'fast-check';

import { addDays, getWeekRange } from '@/domain/localDate';
import { getPeriodKey, getWeekNumber } from '@/domain/periodKey';

import { dateArbitrary, firstWeekdayArbitrary, PROPERTY_OPTIONS, TIME_ZONES } from '../support/arbitraries';

test.each([
  ['life', 'life'],
  ['year', '2026'],
  ['month', '2026-07'],
  ['week', '2026-W27'],
  ['day', '2026-07-03'],
])('the %s key of July 3, 2026 is %s', (scope, expected) => {
  expect(getPeriodKey(scope, '2026-07-03', 'mon')).toBe(expected);
});

test.each([
  ['2027-01-01', 'mon', '2026-W53'],
  ['2027-01-03', 'mon', '2026-W53'],
  ['2027-01-03', 'sun', '2027-W01'],
  ['2027-01-02', 'sun', '2026-W53'],
  ['2027-01-02', 'sat', '2027-W01'],
  ['2024-12-30', 'mon', '2025-W01'],
])('at a year boundary, %s with %s first is in week %s', (date, firstWeekday, expected) => {
  expect(getPeriodKey('week', date, firstWeekday)).toBe(expected);
});

test.each([
  ['mon', 1],
  ['sun', 2],
])('with %s first, Sunday, January 10, 2027 has week number %i', (firstWeekday, expected) => {
  expect(getWeekNumber('2027-01-10', firstWeekday)).toBe(expected);
});

test.each(TIME_ZONES)(
  'in %s, two dates share a week key exactly when they share a displayed week',
  (timeZone) => {
    setTimeZone(timeZone);

    fc.assert(
      fc.property(dateArbitrary, fc.nat(8), firstWeekdayArbitrary, (date, dayOffset, firstWeekday) => {
        const laterDate = addDays(date, dayOffset);
        const hasSameKey =
          getPeriodKey('week', date, firstWeekday) === getPeriodKey('week', laterDate, firstWeekday);

        expect(hasSameKey).toBe(laterDate <= getWeekRange(date, firstWeekday).lastDate);
      }),
      PROPERTY_OPTIONS,
    );
  },
);
