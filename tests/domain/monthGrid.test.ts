import fc from 'fast-check';

import { getCalendarPage } from '@/domain/calendarPage';
import { addDays, FIRST_WEEKDAYS, isDateInRange, listDates } from '@/domain/localDate';
import { getResizedAnchorDate } from '@/domain/monthResize';
import { layoutMonthWeek } from '@/domain/monthWeekLayout';

import { buildTiming } from '../support/buildEvents';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 200 };
const WEEK = { firstDate: '2027-01-11', lastDate: '2027-01-17' };

function buildEvent(title, fields) {
  return { key: title, displayTitle: title, role: 'planned', ...fields };
}

function buildTimed(title, start, end) {
  return buildEvent(title, buildTiming(start, end));
}

function buildAllDay(title, firstDate, lastDate = firstDate) {
  return buildEvent(title, { isAllDay: true, firstDate, lastDate });
}

function listBars({ bars }) {
  return bars.map((bar) => [bar.event.key, bar.firstDayIndex, bar.lastDayIndex, bar.rowIndex]);
}

function listTitles(day) {
  return day.titles.map(({ event, rowIndex }) => [event.key, rowIndex]);
}

describe('layoutMonthWeek', () => {
  const run = buildTimed('Run', '2027-01-11T08:00', '2027-01-11T09:00');
  const lunch = buildTimed('Lunch', '2027-01-11T12:00', '2027-01-11T13:00');

  test('titles are in start order', () => {
    const { days } = layoutMonthWeek([lunch, run], WEEK, 3);

    expect(listTitles(days[0])).toEqual([
      ['Run', 0],
      ['Lunch', 1],
    ]);
  });

  test('a bar is clipped to the week', () => {
    const layout = layoutMonthWeek([buildAllDay('Trip', '2027-01-15', '2027-01-20')], WEEK, 3);

    expect(listBars(layout)).toEqual([['Trip', 4, 6, 0]]);
  });

  test('a timed event that crosses midnight is a bar', () => {
    const layout = layoutMonthWeek([buildTimed('Flight', '2027-01-12T22:00', '2027-01-13T06:00')], WEEK, 3);

    expect(listBars(layout)).toEqual([['Flight', 1, 2, 0]]);
  });

  test('an event that ends at midnight is a title on its first date only', () => {
    const { days } = layoutMonthWeek([buildTimed('Party', '2027-01-11T22:00', '2027-01-12T00:00')], WEEK, 3);

    expect(days.slice(0, 2).map(listTitles)).toEqual([[['Party', 0]], []]);
  });

  test('a title takes a free line above a bar', () => {
    const events = [
      buildAllDay('Move', '2027-01-11', '2027-01-12'),
      buildAllDay('Trip', '2027-01-12', '2027-01-13'),
      buildTimed('Bank', '2027-01-13T08:00', '2027-01-13T09:00'),
    ];

    expect(listTitles(layoutMonthWeek(events, WEEK, 2).days[2])).toEqual([['Bank', 0]]);
  });

  test('events past the last line are counted as hidden', () => {
    const { days } = layoutMonthWeek([run, lunch, buildAllDay('Holiday', '2027-01-11')], WEEK, 1);

    expect(days[0].hiddenCount).toBe(2);
  });

  test('a tracked record is left out', () => {
    const { days } = layoutMonthWeek([{ ...run, role: 'tracked' }], WEEK, 3);

    expect(days[0].events).toEqual([]);
  });

  describe('for any events', () => {
    const allDayTiming = fc
      .tuple(fc.integer({ min: -3, max: 8 }), fc.nat(9))
      .map(([dayOffset, dayCount]) => ({
        isAllDay: true,
        firstDate: addDays(WEEK.firstDate, dayOffset),
        lastDate: addDays(WEEK.firstDate, dayOffset + dayCount),
      }));
    const timedTiming = fc.tuple(fc.integer({ min: -30, max: 190 }), fc.nat(30)).map(([hour, hourCount]) => ({
      isAllDay: false,
      startMs: new Date(2027, 0, 11, hour).getTime(),
      endMs: new Date(2027, 0, 11, hour + hourCount).getTime(),
    }));
    const eventLists = fc
      .array(fc.oneof(allDayTiming, timedTiming), { maxLength: 30, size: 'max' })
      .map((timings) => timings.map((timing, index) => buildEvent(`Event ${index}`, timing)));

    function checkEveryDay(assertDay) {
      const property = fc.property(eventLists, fc.nat(5), (events, lineCount) => {
        const { bars, days } = layoutMonthWeek(events, WEEK, lineCount);
        days.forEach((day, index) => {
          const dayBars = bars.filter((bar) => bar.firstDayIndex <= index && index <= bar.lastDayIndex);
          assertDay({ day, drawnItems: [...dayBars, ...day.titles], lineCount });
        });
      });
      fc.assert(property, PROPERTY_OPTIONS);
    }

    test('every event of a date is either drawn or counted as hidden', () => {
      checkEveryDay(({ day, drawnItems }) => {
        const undrawnEvents = day.events.filter((event) => drawnItems.every((item) => item.event !== event));
        expect(day.hiddenCount).toBe(undrawnEvents.length);
      });
    });

    test('no two events share a line', () => {
      checkEveryDay(({ drawnItems }) => {
        expect(new Set(drawnItems.map((item) => item.rowIndex)).size).toBe(drawnItems.length);
      });
    });

    test('nothing is drawn past the last line', () => {
      checkEveryDay(({ drawnItems, lineCount }) => {
        expect(drawnItems.filter((item) => item.rowIndex >= lineCount)).toEqual([]);
      });
    });
  });
});

describe('getResizedAnchorDate', () => {
  test.each([
    { weekCount: 5, expectedDate: '2026-12-28' },
    { weekCount: 3, expectedDate: '2026-12-28' },
    { weekCount: 2, expectedDate: '2027-01-04' },
    { weekCount: 1, expectedDate: '2027-01-11' },
  ])(
    'with the third week selected, $weekCount weeks start on $expectedDate',
    ({ weekCount, expectedDate }) => {
      const resize = { firstDate: '2026-12-28', selectedDate: '2027-01-13', weekCount };

      expect(getResizedAnchorDate(resize)).toBe(expectedDate);
    },
  );

  test('six weeks show the month of the selected date', () => {
    const resize = { firstDate: '2027-01-25', selectedDate: '2027-02-03', weekCount: 6 };

    expect(getResizedAnchorDate(resize)).toBe('2027-02-03');
  });

  test('the selected date stays in view after any resize', () => {
    const weekCounts = fc.integer({ min: 1, max: 6 });
    const cases = fc.record({
      anchorDate: fc.nat(800).map((dayOffset) => addDays('2027-01-01', dayOffset)),
      firstWeekday: fc.constantFrom(...FIRST_WEEKDAYS),
      previousWeekCount: weekCounts,
      weekCount: weekCounts,
      dayIndex: fc.nat(41),
    });

    const property = fc.property(
      cases,
      ({ anchorDate, firstWeekday, previousWeekCount, weekCount, dayIndex }) => {
        const getRange = (date, monthWeeks) =>
          getCalendarPage(date, { view: 'month', firstWeekday, monthWeeks }).visibleRange;
        const dates = listDates(getRange(anchorDate, previousWeekCount));
        const selectedDate = dates[dayIndex % dates.length];

        const resizedAnchorDate = getResizedAnchorDate({ firstDate: dates[0], selectedDate, weekCount });

        expect(isDateInRange(selectedDate, getRange(resizedAnchorDate, weekCount))).toBe(true);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
