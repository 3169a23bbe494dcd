import fc from 'fast-check';

import {
  filterEventsByRange,
  getEventDateRange,
  getOccurrenceKey,
  getOccurrenceReference,
} from '@/domain/calendarEvent';
import { addDays, createDateRange, isDateInRange, toInstantMs } from '@/domain/localDate';

import { dateArbitrary, PROPERTY_OPTIONS, TIME_ZONES } from '../support/arbitraries';
import { buildTiming } from '../support/buildEvents';

const APRIL_6 = createDateRange('2027-04-06', 1);

describe('getEventDateRange', () => {
  test.each([
    ['ends at midnight', buildTiming('2027-04-06T22:00', '2027-04-07T00:00'), '2027-04-06'],
    ['ends after midnight', buildTiming('2027-04-06T22:00', '2027-04-07T00:01'), '2027-04-07'],
    ['has no length, at midnight', buildTiming('2027-04-06T00:00', '2027-04-06T00:00'), '2027-04-06'],
    ['ends before it starts', buildTiming('2027-04-06T09:00', '2027-04-05T09:00'), '2027-04-06'],
  ])('finds the last date of an event that %s', (_, timing, lastDate) => {
    expect(getEventDateRange(timing)).toEqual({ firstDate: '2027-04-06', lastDate });
  });

  test.each(['America/Denver', 'Asia/Seoul'])('in %s, an all-day event keeps its dates', (timeZone) => {
    setTimeZone(timeZone);

    expect(getEventDateRange({ isAllDay: true, ...APRIL_6 })).toEqual(APRIL_6);
  });
});

describe('filterEventsByRange', () => {
  test.each([
    ['starts before the range', buildTiming('2027-04-05T22:00', '2027-04-06T06:00')],
    ['spans the range', buildTiming('2027-04-01T09:00', '2027-04-09T09:00')],
    ['has no length, at the start of the range', buildTiming('2027-04-06T00:00', '2027-04-06T00:00')],
    ['is all-day and ends in the range', { isAllDay: true, firstDate: '2027-04-01', lastDate: '2027-04-06' }],
  ])('keeps an event that %s', (_, event) => {
    expect(filterEventsByRange([event], APRIL_6)).toEqual([event]);
  });

  test.each([
    ['ends at the start of the range', buildTiming('2027-04-05T22:00', '2027-04-06T00:00')],
    ['starts at the end of the range', buildTiming('2027-04-07T00:00', '2027-04-07T01:00')],
    ['is all-day on the next date', { isAllDay: true, firstDate: '2027-04-07', lastDate: '2027-04-07' }],
  ])('drops an event that %s', (_, event) => {
    expect(filterEventsByRange([event], APRIL_6)).toEqual([]);
  });

  test.each(TIME_ZONES)('in %s, keeps an event on exactly the dates that it touches', (timeZone) => {
    setTimeZone(timeZone);
    const eventArbitrary = fc.record({
      date: dateArbitrary,
      startHour: fc.nat(23),
      durationHours: fc.integer({ min: -24, max: 50 }),
    });

    fc.assert(
      fc.property(
        eventArbitrary,
        fc.integer({ min: -1, max: 3 }),
        ({ date, startHour, durationHours }, dayOffset) => {
          const startMs = toInstantMs(date, startHour * 60);
          const event = { isAllDay: false, startMs, endMs: startMs + durationHours * 3_600_000 };
          const queriedDate = addDays(date, dayOffset);

          const isKept = filterEventsByRange([event], createDateRange(queriedDate, 1)).length === 1;

          expect(isKept).toBe(isDateInRange(queriedDate, getEventDateRange(event)));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['a timed event', { isAllDay: false, startMs: 1000, endMs: 2000 }, 'series@1000'],
  ['an all-day event', { isAllDay: true, ...APRIL_6 }, 'series@2027-04-06'],
])('the occurrence key of %s holds its id and start', (_, timing, expected) => {
  expect(getOccurrenceKey(getOccurrenceReference({ id: 'series', ...timing }))).toBe(expected);
});
