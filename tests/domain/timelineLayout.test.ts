import fc from 'fast-check';

import { layoutTimedEvents } from '@/domain/timelineLayout';

import { buildTiming } from '../support/buildEvents';

function layoutDay(timeRanges, date = '2027-01-13') {
  const events = timeRanges.map(([start, end]) => buildTiming(`${date}T${start}`, `${date}T${end}`));
  return layoutTimedEvents(events, [date])[0];
}

test('each group of overlapping events has its own lane count', () => {
  const nineToTen = ['09:00', '10:00'];
  const tenToEleven = ['10:00', '11:00'];

  const blocks = layoutDay([nineToTen, nineToTen, tenToEleven, tenToEleven, tenToEleven, ['11:00', '12:00']]);

  expect(blocks.map((block) => block.laneCount)).toEqual([2, 2, 3, 3, 3, 1]);
});

test('a freed lane is used again', () => {
  const blocks = layoutDay([
    ['09:00', '12:00'],
    ['09:30', '10:00'],
    ['10:00', '11:00'],
  ]);

  expect(blocks.map((block) => block.laneIndex)).toEqual([0, 1, 1]);
});

test('an event that ends at midnight has no block on the next date', () => {
  const days = layoutTimedEvents(
    [buildTiming('2027-04-06T22:00', '2027-04-07T00:00')],
    ['2027-04-06', '2027-04-07'],
  );

  expect(days).toMatchObject([[{ startMinute: 1320, endMinute: 1440 }], []]);
});

test('an event of several days is clipped to each date', () => {
  const event = buildTiming('2027-04-04T22:00', '2027-04-06T06:00');

  expect(layoutTimedEvents([event], ['2027-04-05', '2027-04-06'])).toMatchObject([
    [{ startMinute: 0, endMinute: 1440 }],
    [{ startMinute: 0, endMinute: 360 }],
  ]);
});

test.each([
  ['00:00', 0, 15],
  ['12:00', 720, 735],
  ['23:59', 1425, 1440],
])('a zero-length event at %s spans minutes %d to %d', (time, startMinute, endMinute) => {
  expect(layoutDay([[time, time]])).toMatchObject([{ startMinute, endMinute }]);
});

test('an event whose end precedes its start in the repeated hour lasts 15 minutes', () => {
  const event = buildTiming('2027-11-07T05:45Z', '2027-11-07T06:15Z');

  expect(layoutTimedEvents([event], ['2027-11-07'])).toMatchObject([[{ startMinute: 105, endMinute: 120 }]]);
});

test.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Asia/Kolkata', '2027-01-13'],
])('in %s on %s a block keeps its wall-clock position', (timeZone, date) => {
  setTimeZone(timeZone);

  expect(layoutDay([['09:00', '10:30']], date)).toMatchObject([{ startMinute: 540, endMinute: 630 }]);
});

test('overlapping blocks are in different lanes of the same lane count', () => {
  const dayStartMs = Date.parse('2027-01-13T00:00');
  const eventArbitrary = fc
    .tuple(fc.integer({ min: -120, max: 1500 }), fc.nat(300))
    .map(([startMinute, minutes]) => ({
      startMs: dayStartMs + startMinute * 60_000,
      endMs: dayStartMs + (startMinute + minutes) * 60_000,
    }));

  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 25 }), (events) => {
      const [blocks] = layoutTimedEvents(events, ['2027-01-13']);
      return blocks.every((block, index) =>
        blocks
          .slice(index + 1)
          .filter((later) => later.startMinute < block.endMinute)
          .every((later) => later.laneIndex !== block.laneIndex && later.laneCount === block.laneCount),
      );
    }),
    { seed: 7 },
  );
});

test('events with the same times take their lanes in the order of their keys', () => {
  const events = ['b', 'a'].map((key) => ({ key, ...buildTiming('2027-01-13T09:00', '2027-01-13T10:00') }));

  expect(layoutTimedEvents(events, ['2027-01-13'])[0].map((block) => block.event.key)).toEqual(['a', 'b']);
});
