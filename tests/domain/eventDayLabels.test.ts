import { getEventDayLabels } from '@/domain/eventDayLabels';
import { createFormatters } from '@/domain/formatters';

import { buildTiming } from '../support/buildEvents';

const formatters = createFormatters({ dateFormat: 1, use24h: false, currency: 'USD' }, 'en-US');

test.each([
  ['2027-01-13T09:00', '2027-01-13T10:30', { start: '9:00 AM', end: '10:30 AM' }],
  ['2027-01-13T22:00', '2027-01-14T00:00', { start: '10:00 PM', end: '12:00 AM' }],
  ['2027-01-13T09:00', '2027-01-13T09:00', { start: '9:00 AM', end: '9:00 AM' }],
])('an event from %s to %s has its own times and no continuation', (start, end, times) => {
  const labels = getEventDayLabels(buildTiming(start, end), '2027-01-13', formatters);

  expect(labels).toEqual({ times, continuation: null });
});

test.each([
  ['2027-01-13', { start: '10:00 PM', end: '12:00 AM' }, 'Until Jan 15, 6:00 AM'],
  ['2027-01-14', null, 'Until Jan 15, 6:00 AM'],
  ['2027-01-15', { start: '12:00 AM', end: '6:00 AM' }, 'From Jan 13, 10:00 PM'],
])('an event over three dates is clipped to %s', (date, times, continuation) => {
  const timing = buildTiming('2027-01-13T22:00', '2027-01-15T06:00');

  expect(getEventDayLabels(timing, date, formatters)).toEqual({ times, continuation });
});

test.each([
  ['2027-01-14', '2027-01-14', null],
  ['2027-01-13', '2027-01-15', 'Day 2 of 3'],
])('an all-day event from %s to %s has the continuation %s', (firstDate, lastDate, continuation) => {
  const labels = getEventDayLabels({ isAllDay: true, firstDate, lastDate }, '2027-01-14', formatters);

  expect(labels).toEqual({ times: null, continuation });
});
