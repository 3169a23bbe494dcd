import { moveFutureOverlays, moveOccurrenceOverlay, toEventColors } from '@/domain/events/eventOverlay';
import { reconcileSeriesOverlays } from '@/domain/events/seriesOverlays';
import { getOverlayColor } from '@/domain/visibleEvent';

import { buildTiming } from '../support/buildEvents';

const RED_SERIES = { eventId: 'series', start: null, color: 'red' };

function buildOccurrence(start, id = 'series') {
  return { id, seriesId: id, title: 'Run', isRecurring: true, ...buildTiming(start, start) };
}

function buildOverlay(start, color) {
  return { eventId: 'series', start: Date.parse(start), color };
}

function listColors(overlays, events) {
  return events.map((event) => getOverlayColor(event, toEventColors(overlays)));
}

test('an occurrence that moves under the same id takes only its own color along', () => {
  const event = buildOccurrence('2027-05-17T09:00');
  const updatedEvent = buildOccurrence('2027-05-18T14:00');

  const overlays = moveOccurrenceOverlay([RED_SERIES, buildOverlay('2027-05-17T09:00', 'blue')], {
    event,
    updatedEvent,
  });

  expect(overlays).toEqual([RED_SERIES, buildOverlay('2027-05-18T14:00', 'blue')]);
});

test('one occurrence of a colored series can return to the color of its calendar', () => {
  const event = buildOccurrence('2027-05-17T09:00');
  const choice = { color: null, calendarColor: 'gray' };

  const overlays = moveOccurrenceOverlay([RED_SERIES], { event, updatedEvent: event, choice });

  expect(listColors(overlays, [event, buildOccurrence('2027-05-24T09:00')])).toEqual(['gray', 'red']);
});

test('a later occurrence keeps its own color through a split and a clock change', () => {
  const event = buildOccurrence('2027-03-08T09:00');
  const updatedEvent = buildOccurrence('2027-03-09T11:00', 'split');

  const overlays = moveFutureOverlays([RED_SERIES, buildOverlay('2027-03-15T09:00', 'blue')], {
    event,
    updatedEvent,
  });

  expect(listColors(overlays, [updatedEvent, buildOccurrence('2027-03-16T11:00', 'split')])).toEqual([
    'red',
    'blue',
  ]);
});

test('a new color for all future events leaves the past alone', () => {
  const event = buildOccurrence('2027-05-17T09:00');
  const updatedEvent = buildOccurrence('2027-05-17T09:00', 'split');
  const choice = { color: 'blue', calendarColor: 'gray' };

  const overlays = moveFutureOverlays([RED_SERIES], { event, updatedEvent, choice });

  expect(listColors(overlays, [buildOccurrence('2027-05-10T09:00'), updatedEvent])).toEqual(['red', 'blue']);
});

test('a series that continues under a new id keeps its colors', () => {
  const starts = ['2027-05-10T09:00', '2027-05-17T09:00', '2027-05-24T09:00'];
  const namesake = buildOccurrence('2027-05-11T09:00', 'namesake');
  const before = [...starts.map((start) => buildOccurrence(start)), namesake];
  const after = [...starts.slice(1).map((start) => buildOccurrence(start, 'continuation')), namesake];

  const overlays = reconcileSeriesOverlays([RED_SERIES, buildOverlay('2027-05-24T09:00', 'blue')], {
    event: before[0],
    before,
    after,
  });

  expect(listColors(overlays, after)).toEqual(['red', 'blue', null]);
});
