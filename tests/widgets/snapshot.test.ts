import fc from 'fast-check';

import { saveGoalTheme } from '@/database/goalThemeRepository';
import { eventOverlaysTable } from '@/database/schema/eventOverlays';
import { addDays } from '@/domain/localDate';
import { unpackFrames } from '@/domain/widgets/widgetSnapshot';

import { buildStoredAllDayEvent, buildStoredEvent } from '../support/buildEvents';
import { getFrame, listTitles, publishSnapshot } from '../support/widgetSnapshots';

const WIDGET_KINDS = ['upcoming', 'twoWeeks', 'month'];

function buildHourEvent(title, start, fields = {}) {
  return buildStoredEvent({
    title,
    start,
    end: new Date(Date.parse(start) + 3_600_000).toISOString(),
    ...fields,
  });
}

const LUNCH = buildHourEvent('Lunch', '2027-01-13T12:00');

async function getFirstRow(options) {
  const { upcoming } = await publishSnapshot({ events: [LUNCH], ...options });
  return getFrame(upcoming).content.rows[0];
}

describe('upcoming widget', () => {
  test('lists the next five events in the order of their start', async () => {
    const events = [19, 18, 17, 16, 15, 14].map((day) =>
      buildHourEvent(`Jan ${day}`, `2027-01-${day}T09:00`),
    );

    const { upcoming } = await publishSnapshot({ events });

    expect(listTitles(getFrame(upcoming))).toEqual(['Jan 14', 'Jan 15', 'Jan 16', 'Jan 17', 'Jan 18']);
  });

  test('a row has the time, the cost and the link of its event', async () => {
    expect(await getFirstRow()).toMatchObject({
      timeLabel: '12:00 PM',
      title: 'Lunch',
      costLabel: '$40.00',
      url: 'hourworth://event/Lunch/1799859600000',
    });
  });

  test.each([
    ['2027-01-13T12:59', ['Lunch', 'Review']],
    ['2027-01-13T13:00', ['Review']],
  ])('an event stays listed until it ends (%s)', async (time, expectedTitles) => {
    const { upcoming } = await publishSnapshot({
      events: [LUNCH, buildHourEvent('Review', '2027-01-13T15:00')],
    });

    expect(listTitles(getFrame(upcoming, time))).toEqual(expectedTitles);
  });

  test('a row drops its weekday at midnight', async () => {
    const { upcoming } = await publishSnapshot({ events: [buildHourEvent('Plan', '2027-01-14T09:00')] });

    expect(getFrame(upcoming, '2027-01-13T23:59').content.rows[0].timeLabel).toBe('Thu 9:00 AM');
    expect(getFrame(upcoming, '2027-01-14T00:00').content.rows[0].timeLabel).toBe('9:00 AM');
  });

  test.each([
    ['Tue 9:00 AM', buildHourEvent('A', '2027-01-19T09:00')],
    ['Jan 20 9:00 AM', buildHourEvent('A', '2027-01-20T09:00')],
    ['Nov 2 9:00 AM', buildHourEvent('A', '2027-11-02T09:00')],
    ['All day', buildStoredAllDayEvent({ title: 'A', firstDate: '2027-01-13' })],
    ['Fri', buildStoredAllDayEvent({ title: 'A', firstDate: '2027-01-15' })],
    ['Until Fri', buildStoredAllDayEvent({ title: 'A', firstDate: '2027-01-11', lastDate: '2027-01-15' })],
    ['Until 2:00 PM', buildStoredEvent({ title: 'A', start: '2027-01-12T22:00', end: '2027-01-13T14:00' })],
  ])('the time label reads "%s"', async (expectedLabel, event) => {
    expect((await getFirstRow({ events: [event] })).timeLabel).toBe(expectedLabel);
  });

  test('the time label follows the clock and the date format', async () => {
    const events = [buildHourEvent('A', '2027-01-28T14:00')];

    const row = await getFirstRow({ events, settings: { use24h: true, dateFormat: 5 } });

    expect(row.timeLabel).toBe('28.01. 14:00');
  });

  test.each([{ showCost: false }, { hourlyValueHundredths: 0 }, { calendarRoles: { work: 'notCounted' } }])(
    'no amount appears with %j',
    async (settings) => {
      expect((await getFirstRow({ settings })).costLabel).toBe('');
    },
  );

  test('an event that crosses the end of the grids is listed once', async () => {
    const events = [
      buildStoredAllDayEvent({ title: 'Trip', firstDate: '2027-01-30', lastDate: '2027-02-10' }),
    ];

    const { upcoming } = await publishSnapshot({ events });

    expect(listTitles(getFrame(upcoming))).toEqual(['Trip']);
  });

  test.each([
    ['', '(No title)'],
    ['Plan\n  budget', 'Plan budget'],
    ['😀'.repeat(200), `${'😀'.repeat(47)}…`],
  ])('title %# is one bounded line', async (title, expectedTitle) => {
    expect((await getFirstRow({ events: [{ ...LUNCH, title }] })).title).toBe(expectedTitle);
  });
});

describe('grids', () => {
  test.each([
    ['mon', 'Mon', 'Jan 11 – 24'],
    ['sun', 'Sun', 'Jan 10 – 23'],
    ['sat', 'Sat', 'Jan 9 – 22'],
  ])('two weeks start on %s', async (firstWeekday, expectedLabel, expectedTitle) => {
    const { twoWeeks } = await publishSnapshot({ settings: { firstWeekday } });

    expect(getFrame(twoWeeks).content.weekdayLabels[0]).toBe(expectedLabel);
    expect(getFrame(twoWeeks).title).toBe(expectedTitle);
  });

  test.each([
    ['2027-02-10T09:00', 4],
    ['2027-01-13T09:00', 5],
    ['2027-05-10T09:00', 6],
  ])('the month of %s has %i weeks', async (now, expectedWeekCount) => {
    const { month } = await publishSnapshot({ now });

    expect(getFrame(month).content.weeks).toHaveLength(expectedWeekCount);
  });

  test('the month moves on at midnight, with the events of the new month', async () => {
    const events = [buildHourEvent('Review', '2027-02-26T09:00')];

    const { month } = await publishSnapshot({ now: '2027-01-29T09:00', events });

    expect(getFrame(month, '2027-02-01T00:00')).toMatchObject({ title: 'February', today: '2027-02-01' });
    expect(listTitles(getFrame(month, '2027-02-01T00:00'))).toEqual(['Review']);
  });

  test('a multi-day event is one bar in each week', async () => {
    const events = [
      buildStoredAllDayEvent({ title: 'Trip', firstDate: '2027-01-15', lastDate: '2027-01-19' }),
    ];

    const { twoWeeks } = await publishSnapshot({ events });

    const [firstWeek, secondWeek] = getFrame(twoWeeks).content.weeks;
    expect(firstWeek.lines[0][4]).toMatchObject({ kind: 'bar', title: 'Trip', dayCount: 3 });
    expect(secondWeek.lines[0][0]).toMatchObject({ kind: 'bar', title: 'Trip', dayCount: 2 });
  });

  test('a crowded day counts the events that do not fit', async () => {
    const events = [14, 15, 16, 17, 18].map((hour) => buildHourEvent(`${hour}`, `2027-01-13T${hour}:00`));

    const { twoWeeks } = await publishSnapshot({ events });

    expect(getFrame(twoWeeks).content.weeks[0].days[2]).toMatchObject({
      overflowLabel: '+3',
      accessibilityLabel: 'Wednesday, Jan 13, 5 events',
    });
  });

  test('every line covers seven days, whatever the events', async () => {
    const ranges = fc.array(fc.tuple(fc.integer({ min: -20, max: 25 }), fc.nat(12)), { maxLength: 15 });
    const property = fc.asyncProperty(ranges, async (offsetsAndLengths) => {
      const events = offsetsAndLengths.map(([dayOffset, extraDayCount], index) => {
        const firstDate = addDays('2027-01-13', dayOffset);
        return buildStoredAllDayEvent({
          title: `${index}`,
          firstDate,
          lastDate: addDays(firstDate, extraDayCount),
        });
      });
      const { month } = await publishSnapshot({ events });
      const lines = getFrame(month).content.weeks.flatMap((week) => week.lines);
      const dayCounts = lines.map((line) => line.reduce((sum, { dayCount }) => sum + dayCount, 0));
      expect(new Set(dayCounts)).toEqual(new Set([7]));
    });

    await fc.assert(property, { seed: 2027, numRuns: 20 });
  });
});

describe.each(WIDGET_KINDS)('%s', (kind) => {
  test('the next day starts at local midnight after a clock change', async () => {
    setTimeZone('Europe/Berlin');

    const snapshot = await publishSnapshot({ now: '2027-03-28T01:00' });

    expect(snapshot[kind].frames[1]).toMatchObject({
      startMs: Date.parse('2027-03-28T22:00Z'),
      today: '2027-03-29',
    });
  });

  test('expires after the seventh day that follows today', async () => {
    const snapshot = await publishSnapshot();

    expect(unpackFrames(snapshot[kind]).at(-1)).toMatchObject({
      startMs: Date.parse('2027-01-21T00:00'),
      content: { heading: 'Open Hourworth to refresh' },
    });
  });

  test.each([{ hiddenCalendarIds: ['work'] }, { calendarRoles: { work: 'tracked' } }])(
    'leaves out the calendar in %j',
    async (settings) => {
      const events = [LUNCH, buildHourEvent('Yoga', '2027-01-13T18:00', { calendarId: 'personal' })];

      const snapshot = await publishSnapshot({ events, settings });

      expect(listTitles(getFrame(snapshot[kind]))).toEqual(['Yoga']);
    },
  );

  test('uses the color chosen for an event', async () => {
    const overlay = {
      eventId: 'Lunch',
      instanceStart: '',
      colorHex: '#DB2777',
      updatedAt: '2027-01-01T00:00Z',
    };
    const seedDatabase = (database) => database.insert(eventOverlaysTable).values(overlay).run();

    const snapshot = await publishSnapshot({ events: [LUNCH], seedDatabase });

    expect(snapshot[kind].palettes.light.events).toEqual({
      '#DB2777': { solid: '#db2777', onSolid: '#FFFFFF' },
    });
  });
});

test('each widget shows the theme of its own period', async () => {
  function seedDatabase(database) {
    saveGoalTheme(database, { scope: 'day', periodKey: '2027-01-13', text: 'Day theme' });
    saveGoalTheme(database, { scope: 'week', periodKey: '2027-W02', text: 'Week theme' });
    saveGoalTheme(database, { scope: 'month', periodKey: '2027-01', text: 'Month theme' });
  }

  const snapshot = await publishSnapshot({ events: [LUNCH], seedDatabase });

  expect(WIDGET_KINDS.map((kind) => getFrame(snapshot[kind]).caption)).toEqual([
    'Day theme',
    'Week theme',
    'Month theme',
  ]);
});

test('a calendar that fails to load does not empty the widgets', async () => {
  const { upcoming } = await publishSnapshot({
    events: [LUNCH],
    calendar: { failingCalendarIds: ['personal'] },
  });

  expect(listTitles(getFrame(upcoming))).toEqual(['Lunch']);
});

test('without calendar access the snapshot holds no event', async () => {
  const snapshot = await publishSnapshot({ events: [LUNCH], calendar: { permission: 'denied' } });

  expect(JSON.stringify(snapshot)).not.toContain('Lunch');
});

test('the snapshot of 10,000 events a year stays under 100 KB, also across two months', async () => {
  const snapshot = await publishSnapshot({ scenario: 'large', now: '2027-04-28T07:00' });

  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(100_000);
});
