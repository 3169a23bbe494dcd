import fc from 'fast-check';

import { layoutEventBars } from '@/domain/allDayLayout';
import { addDays, createDateRange } from '@/domain/localDate';

import { PROPERTY_OPTIONS } from '../support/arbitraries';
import { buildTiming } from '../support/buildEvents';

const WEEK = createDateRange('2027-05-01', 7);
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

function buildAllDayEvent(firstDate, lastDate) {
  return { isAllDay: true, firstDate, lastDate };
}

function filterBarsByDay(bars, dayIndex) {
  return bars.filter((bar) => bar.firstDayIndex <= dayIndex && dayIndex <= bar.lastDayIndex);
}

const eventsArbitrary = fc.array(
  fc.tuple(fc.integer({ min: -3, max: 8 }), fc.integer({ min: 1, max: 6 })).map(([dayOffset, dayCount]) => ({
    isAllDay: true,
    ...createDateRange(addDays(WEEK.firstDate, dayOffset), dayCount),
  })),
);

test('bars that share a date take different rows, and a free row is reused', () => {
  const events = [
    buildAllDayEvent('2027-05-01', '2027-05-02'),
    buildAllDayEvent('2027-05-02', '2027-05-03'),
    buildAllDayEvent('2027-05-03', '2027-05-04'),
  ];

  expect(layoutEventBars(events, WEEK).map((bar) => bar.rowIndex)).toEqual([0, 1, 0]);
});

test('of two bars that start together, the longer takes the first row', () => {
  const longEvent = buildAllDayEvent('2027-05-01', '2027-05-04');

  const bars = layoutEventBars([buildAllDayEvent('2027-05-01', '2027-05-01'), longEvent], WEEK);

  expect(bars.find((bar) => bar.event === longEvent).rowIndex).toBe(0);
});

test('a bar is clipped to the range', () => {
  expect(layoutEventBars([buildAllDayEvent('2027-04-20', '2027-05-20')], WEEK)).toMatchObject([
    { firstDayIndex: 0, lastDayIndex: 6 },
  ]);
});

test('an event outside the range has no bar', () => {
  expect(layoutEventBars([buildAllDayEvent('2027-04-29', '2027-04-30')], WEEK)).toEqual([]);
});

test('the bar of a timed event that ends at midnight stops before that date', () => {
  expect(layoutEventBars([buildTiming('2027-05-02T22:00', '2027-05-04T00:00')], WEEK)).toMatchObject([
    { firstDayIndex: 1, lastDayIndex: 2 },
  ]);
});

test('no two bars share a row on the same day', () => {
  fc.assert(
    fc.property(eventsArbitrary, fc.constantFrom(...DAY_INDEXES), (events, dayIndex) => {
      const rowIndexes = filterBarsByDay(layoutEventBars(events, WEEK), dayIndex).map((bar) => bar.rowIndex);

      expect(new Set(rowIndexes).size).toBe(rowIndexes.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the row count is the number of bars on the busiest day', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const bars = layoutEventBars(events, WEEK);
      const barCounts = DAY_INDEXES.map((dayIndex) => filterBarsByDay(bars, dayIndex).length);

      expect(Math.max(0, ...bars.map((bar) => bar.rowIndex + 1))).toBe(Math.max(...barCounts));
    }),
    PROPERTY_OPTIONS,
  );
});
