import fc from 'fast-check';

import { combineHabitProgress, formatCompletionPercent } from '@/domain/insights/habitCompletion';
import { formatAxisLabel, formatComparison } from '@/domain/insights/insightLabels';
import { summarizeMonth } from '@/domain/insights/monthSummary';
import { getInsightPeriod, INSIGHT_SCOPES } from '@/domain/insights/period';
import { createPeriodInsights } from '@/domain/insights/periodInsights';
import { calculateMinutesToDate } from '@/domain/insights/totalsToDate';
import { addDays, createDateRange, listDates } from '@/domain/localDate';
import { splitRangeByMonth } from '@/domain/monthRanges';
import { calculateTotals } from '@/domain/totals';
import { sumTotals } from '@/domain/totalSum';

import { dateArbitrary, PROPERTY_OPTIONS } from '../support/arbitraries';
import {
  buildCalendar,
  buildCountedEvent,
  countedEventsArbitrary,
  mapEventsByMonth,
  RATE,
} from '../support/countedEvents';
import { buildHabit } from '../support/todoBuilders';

const TODAY = '2027-01-13';

function createInsights(events, scope = 'week', date = TODAY) {
  const period = getInsightPeriod(scope, date, 'mon');
  return createPeriodInsights({
    period,
    summaries: mapEventsByMonth(events, period.range, (monthEvents, range) =>
      summarizeMonth(monthEvents, range, RATE),
    ),
    previousPlanned: { minutes: 0, cost: 0 },
    calendars: [...new Set(events.map((event) => event.calendarId))].map(buildCalendar),
  });
}

function buildEventOfHours(hourCount, fields = {}) {
  return buildCountedEvent({ start: `${TODAY}T10:00`, end: `${TODAY}T${10 + hourCount}:00`, ...fields });
}

function sumParts(parts) {
  return sumTotals(parts.map(({ total }) => total));
}

describe('periods', () => {
  test.each([
    ['week', '2027-01-01', ['2026-12-21', '2026-12-27']],
    ['month', '2027-03-31', ['2027-02-01', '2027-02-28']],
    ['year', '2028-02-29', ['2027-01-01', '2027-12-31']],
  ])('the %s before the one of %s covers %j', (scope, date, [firstDate, lastDate]) => {
    expect(getInsightPeriod(scope, date, 'mon').previousRange).toEqual({ firstDate, lastDate });
  });

  test('the month parts of a range hold each of its dates once, in order', () => {
    const property = fc.property(dateArbitrary, fc.integer({ min: 0, max: 400 }), (firstDate, dayCount) => {
      const range = createDateRange(firstDate, dayCount);

      expect(splitRangeByMonth(range).flatMap(listDates)).toEqual(listDates(range));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('for any events and period', () => {
  function assertForAnyInsights(check) {
    const dates = fc.integer({ min: 0, max: 100 }).map((dayOffset) => addDays('2026-12-20', dayOffset));
    const property = fc.property(
      countedEventsArbitrary,
      fc.constantFrom(...INSIGHT_SCOPES),
      dates,
      (events, scope, date) => check(createInsights(events, scope, date), events),
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  }

  test('the total, summed month by month, equals the calendar’s total', () => {
    assertForAnyInsights(({ planned, period }, events) => {
      expect(planned).toEqual(calculateTotals(events, period.range, RATE).planned);
    });
  });

  test('each bar equals the calendar’s total for the period that it opens', () => {
    assertForAnyInsights(({ bars }, events) => {
      for (const { total, range } of bars)
        expect(total).toEqual(calculateTotals(events, range, RATE).planned);
    });
  });

  test('the segments of a bar add up to it', () => {
    assertForAnyInsights(({ bars }) => {
      for (const { total, segments } of bars) expect(sumParts(segments)).toEqual(total);
    });
  });

  test('the totals by calendar add up to the total', () => {
    assertForAnyInsights(({ planned, calendarTotals }) => {
      expect(sumParts(calendarTotals)).toEqual(planned);
    });
  });
});

describe('bars and calendars', () => {
  test.each([
    ['week', 7],
    ['month', 31],
    ['year', 12],
  ])('a %s has %i bars', (scope, barCount) => {
    expect(createInsights([], scope).bars).toHaveLength(barCount);
  });

  test('an event across the end of a month adds its part to each month', () => {
    const event = buildCountedEvent({ start: '2027-01-31T23:15', end: '2027-02-01T00:45' });

    const [january, february] = createInsights([event], 'year').bars;

    expect([january.total.cost, february.total.cost]).toEqual([1493, 1492]);
  });

  test('planned calendars are listed largest first, without the other roles', () => {
    const events = ['work', 'personal', 'tracked', 'partner'].map((calendarId, index) =>
      buildEventOfHours(index + 1, { calendarId }),
    );

    expect(createInsights(events).calendarTotals.map(({ calendar }) => calendar.id)).toEqual([
      'personal',
      'work',
    ]);
  });

  test('the calendars after the six largest share one segment', () => {
    const events = [1, 2, 3, 4, 5, 6, 7, 8].map((hourCount) =>
      buildEventOfHours(hourCount, { calendarId: `calendar ${hourCount}` }),
    );

    const wednesday = createInsights(events).bars[2];

    expect(wednesday.segments.slice(6)).toEqual([{ calendar: null, total: { minutes: 180, cost: 5970 } }]);
  });
});

describe('repeating events', () => {
  test('the five costliest series are listed, and no single event', () => {
    const series = [1, 2, 3, 4, 5, 6].map((hourCount) =>
      buildEventOfHours(hourCount, { seriesId: `${hourCount} h` }),
    );

    const { costliestSeries } = createInsights([...series, buildEventOfHours(9)]);

    expect(costliestSeries.map(({ seriesId }) => seriesId)).toEqual(['6 h', '5 h', '4 h', '3 h', '2 h']);
  });

  test('an occurrence across the end of a month counts once', () => {
    const event = buildCountedEvent({
      seriesId: 'shift',
      start: '2027-01-31T22:00',
      end: '2027-02-01T06:00',
    });

    expect(createInsights([event], 'year').costliestSeries).toEqual([
      { seriesId: 'shift', occurrences: [event], total: { minutes: 480, cost: 15920 } },
    ]);
  });
});

describe('time to date', () => {
  const nowMs = Date.parse('2027-01-13T16:20Z');
  const buildEvents = () => [
    buildCountedEvent({ start: '2027-01-11T09:00', end: '2027-01-11T10:00' }),
    buildCountedEvent({ start: '2027-01-11T09:00', end: '2027-01-11T09:45', calendarId: 'tracked' }),
    buildCountedEvent({ start: '2027-01-13T11:00', end: '2027-01-13T11:30' }),
    buildCountedEvent({ start: '2027-01-13T15:00', end: '2027-01-13T17:00' }),
    buildCountedEvent({ start: '2027-01-14T09:00', end: '2027-01-14T13:00' }),
  ];

  test('only events that have started count', () => {
    const { days } = createInsights(buildEvents());

    expect(calculateMinutesToDate(days, buildEvents(), nowMs)).toEqual({
      plannedMinutes: 90,
      trackedMinutes: 45,
    });
  });

  test.each(['2027-01-06', '2027-01-20'])('today adds nothing to the week of %s', (date) => {
    const { days } = createInsights(buildEvents(), 'week', date);

    expect(calculateMinutesToDate(days, buildEvents(), nowMs)).toEqual({
      plannedMinutes: 0,
      trackedMinutes: 0,
    });
  });
});

describe('habits', () => {
  test('monthly parts add up by habit, the most complete first, without habits that were never due', () => {
    const [read, run, rest] = ['Read', 'Run', 'Rest'].map((title) => buildHabit(title));

    const completion = combineHabitProgress([
      { habit: read, doneCount: 1, totalCount: 4 },
      { habit: run, doneCount: 2, totalCount: 2 },
      { habit: rest, doneCount: 0, totalCount: 0 },
      { habit: read, doneCount: 3, totalCount: 4 },
    ]);

    expect(completion).toEqual({
      doneCount: 6,
      totalCount: 10,
      habits: [
        { habit: run, doneCount: 2, totalCount: 2 },
        { habit: read, doneCount: 4, totalCount: 8 },
      ],
    });
  });

  test.each([
    [6, 7, '86%'],
    [364, 365, '99%'],
    [365, 365, '100%'],
    [1, 365, '1%'],
    [0, 365, '0%'],
  ])('%i of %i reads %s', (doneCount, totalCount, expected) => {
    expect(formatCompletionPercent({ doneCount, totalCount })).toBe(expected);
  });
});

describe('labels', () => {
  test.each([
    [TODAY, 90, '30 min less than last week'],
    [TODAY, 60, 'Same as last week'],
    [TODAY, 0, 'Nothing was planned last week'],
    ['2027-02-01', 45, '15 min more than the week before'],
  ])('an hour in the week of %s after %i minutes reads "%s"', (date, previousMinutes, expected) => {
    const insights = {
      period: getInsightPeriod('week', date, 'mon'),
      planned: { minutes: 60, cost: 0 },
      previousPlanned: { minutes: previousMinutes, cost: 0 },
    };

    expect(formatComparison(insights, TODAY, ({ minutes }) => `${minutes} min`)).toBe(expected);
  });

  test.each([
    ['week', '2027-01-13', 'Wed'],
    ['month', '2027-01-15', '15'],
    ['month', '2027-01-16', ''],
    ['year', '2027-09-01', 'S'],
  ])('in a %s the bar of %s is labelled "%s"', (scope, date, expected) => {
    expect(formatAxisLabel(scope, date)).toBe(expected);
  });
});
