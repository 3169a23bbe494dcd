import fc from 'fast-check';

import { CURRENCY_CODES } from '@/domain/cost';
import { createDateRange, getYearRange, toInstantMs } from '@/domain/localDate';
import { calculateTotals, getEventCost } from '@/domain/totals';

import { PROPERTY_OPTIONS, TIME_ZONES } from '../support/arbitraries';
import { buildTiming } from '../support/buildEvents';

const WEEK = createDateRange('2027-04-05', 7);
const ALL_DAY_EVENT = { isAllDay: true, firstDate: '2027-04-05', lastDate: '2027-04-05', role: 'planned' };

function buildEvent(start, end, role = 'planned') {
  return { ...buildTiming(start, end), role };
}

function buildRate(hourlyValueHundredths) {
  return { hourlyValueHundredths, currency: 'USD' };
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

describe('getEventCost', () => {
  test.each([
    ['2027-03-14T01:00', '2027-03-14T04:00', 6000],
    ['2027-11-07T00:30', '2027-11-07T03:30', 12_000],
  ])('%s to %s costs the time elapsed across the clock change', (start, end, expected) => {
    expect(getEventCost(buildEvent(start, end), buildRate(3000))).toBe(expected);
  });

  test('an event that crosses midnight has one whole cost', () => {
    expect(getEventCost(buildEvent('2027-04-05T23:15', '2027-04-06T00:45'), buildRate(1990))).toBe(2985);
  });

  test('an event that ends before it starts costs 0', () => {
    expect(getEventCost(buildEvent('2027-04-05T10:00', '2027-04-05T09:00'), buildRate(2000))).toBe(0);
  });

  test.each([
    ['an all-day event', ALL_DAY_EVENT, buildRate(2000)],
    [
      'an event that is not counted',
      buildEvent('2027-04-05T09:00', '2027-04-05T10:00', 'notCounted'),
      buildRate(2000),
    ],
    ['an event without a rate', buildEvent('2027-04-05T09:00', '2027-04-05T10:00'), null],
  ])('%s has no cost', (_, event, rate) => {
    expect(getEventCost(event, rate)).toBeNull();
  });
});

describe('calculateTotals', () => {
  test('an event that starts before the range adds only its part inside the range', () => {
    const totals = calculateTotals(
      [buildEvent('2027-04-04T22:00', '2027-04-05T06:00')],
      WEEK,
      buildRate(2000),
    );

    expect(totals.days[0].planned).toEqual({ minutes: 360, cost: 12_000 });
    expect(totals.planned).toEqual({ minutes: 360, cost: 12_000 });
  });

  test('an event that ends at midnight adds nothing to the next day', () => {
    const totals = calculateTotals(
      [buildEvent('2027-04-06T22:00', '2027-04-07T00:00')],
      WEEK,
      buildRate(2000),
    );

    expect(totals.days.map((day) => day.planned.minutes)).toEqual([0, 120, 0, 0, 0, 0, 0]);
  });

  test('the last day of an event takes the rounding remainder', () => {
    const totals = calculateTotals(
      [buildEvent('2027-04-05T23:15', '2027-04-06T00:45')],
      WEEK,
      buildRate(1990),
    );

    expect(totals.days.map((day) => day.planned.cost)).toEqual([1493, 1492, 0, 0, 0, 0, 0]);
  });

  test('tracked time is totalled apart from planned time', () => {
    const events = [
      buildEvent('2027-04-05T09:00', '2027-04-05T10:00'),
      buildEvent('2027-04-05T09:00', '2027-04-05T09:30', 'tracked'),
    ];

    expect(calculateTotals(events, WEEK, buildRate(2000))).toMatchObject({
      planned: { minutes: 60, cost: 2000 },
      tracked: { minutes: 30, cost: 1000 },
    });
  });

  test.each([
    ['an all-day event', ALL_DAY_EVENT],
    ['an event that is not counted', buildEvent('2027-04-05T09:00', '2027-04-05T10:00', 'notCounted')],
    ['an event that ends before it starts', buildEvent('2027-04-05T10:00', '2027-04-05T09:00')],
    ['an event after the range', buildEvent('2027-04-12T00:00', '2027-04-12T01:00')],
  ])('%s adds nothing', (_, event) => {
    expect(calculateTotals([event], WEEK, buildRate(2000)).planned).toEqual({ minutes: 0, cost: 0 });
  });

  test('hours are totalled without a rate', () => {
    const totals = calculateTotals([buildEvent('2027-04-05T09:00', '2027-04-05T10:00')], WEEK, null);

    expect(totals.planned).toEqual({ minutes: 60, cost: 0 });
  });

  test.each([
    ['America/New_York', '2027-11-07', 1500],
    ['America/Santiago', '2022-09-11', 1380],
    ['Australia/Lord_Howe', '2027-10-03', 1410],
  ])('in %s, the whole of %s lasts %i minutes', (timeZone, date, expected) => {
    setTimeZone(timeZone);
    const event = buildEvent('2020-01-01T00:00', '2030-01-01T00:00');

    expect(calculateTotals([event], createDateRange(date, 1), null).planned.minutes).toBe(expected);
  });

  test.each(TIME_ZONES)('in %s, the day totals add up to the costs of the events', (timeZone) => {
    setTimeZone(timeZone);
    const eventArbitrary = fc
      .tuple(fc.nat(330 * 1440), fc.nat(30 * 86_400))
      .map(([startMinute, durationSeconds]) => {
        const startMs = toInstantMs('2027-01-01', startMinute);
        return { isAllDay: false, role: 'planned', startMs, endMs: startMs + durationSeconds * 1000 };
      });
    const rateArbitrary = fc.record({
      hourlyValueHundredths: fc.nat(10_000_000),
      currency: fc.constantFrom(...CURRENCY_CODES),
    });

    fc.assert(
      fc.property(fc.array(eventArbitrary), rateArbitrary, (events, rate) => {
        const totals = calculateTotals(events, getYearRange('2027-01-01'), rate);
        const eventCostSum = sumValues(events.map((event) => getEventCost(event, rate)));

        expect(totals.planned.cost).toBe(eventCostSum);
        expect(sumValues(totals.days.map((day) => day.planned.cost))).toBe(eventCostSum);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 20 },
    );
  });
});
