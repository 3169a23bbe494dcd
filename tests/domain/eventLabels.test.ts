import { getEventTimeLines } from '@/domain/events/eventTimeLines';
import { describeReminders, parseReminderMinutes } from '@/domain/events/reminders';
import { describeRecurrence } from '@/domain/events/repeatDescription';
import { createFormatters } from '@/domain/formatters';

import { buildTiming } from '../support/buildEvents';

const formatters = createFormatters({ dateFormat: 1, use24h: false, currency: 'USD' }, 'en-US');

function buildRecurrence({ isCustom = false, weekdays = [], ...rule }) {
  return { rule: { frequency: 'weekly', interval: 1, end: { type: 'never' }, ...rule }, isCustom, weekdays };
}

test.each([
  [[], 'None'],
  [[0], 'At the start'],
  [[60, 10], '10 min and 1 hour before'],
  [[0, 90, 2880], 'At the start, 1 h 30 min and 2 days before'],
  [[10_080], '1 week before'],
])('reminders %j read "%s"', (reminderMinutes, expectedText) => {
  expect(describeReminders(reminderMinutes)).toBe(expectedText);
});

test.each([
  [' 45 ', 45],
  ['４５', 45],
  ['٤٥', 45],
  ['1’440', 1440],
  ['1,440', 1440],
  ['40320', 40_320],
])('the custom reminder %j is %i minutes', (text, minutes) => {
  expect(parseReminderMinutes(text)).toEqual({ minutes });
});

test.each([
  ['', 'Enter a whole number of minutes, like 45'],
  ['1.5', 'Enter a whole number of minutes, like 45'],
  ['-5', 'Enter a whole number of minutes, like 45'],
  ['40321', 'The most is 40,320 minutes, which is 4 weeks'],
])('the custom reminder %j is refused', (text, error) => {
  expect(parseReminderMinutes(text)).toEqual({ error });
});

test.each([
  ['Every week on Wednesday', { weekdays: [3] }],
  ['Every 2 weeks on Mon, Fri and Sun', { interval: 2, isCustom: true, weekdays: [0, 5, 1] }],
  ['Every day, 12 times', { frequency: 'daily', end: { type: 'count', occurrenceCount: 12 } }],
  ['Every year, until May 3, 2030', { frequency: 'yearly', end: { type: 'date', lastDate: '2030-05-03' } }],
  ['Custom monthly repeat', { frequency: 'monthly', isCustom: true }],
])('a recurrence is described as "%s"', (expectedText, fields) => {
  expect(describeRecurrence(buildRecurrence(fields), formatters.formatDate)).toBe(expectedText);
});

test.each([
  [
    buildTiming('2027-04-06T22:00-04:00', '2027-04-07T00:00-04:00'),
    ['Tuesday, Apr 6, 2027', '10:00 PM – 12:00 AM'],
  ],
  [
    buildTiming('2027-04-06T22:00-04:00', '2027-04-07T06:00-04:00'),
    ['Tuesday, Apr 6, 2027, 10:00 PM', 'to Wednesday, Apr 7, 2027, 6:00 AM'],
  ],
  [{ isAllDay: true, firstDate: '2027-04-06', lastDate: '2027-04-06' }, ['Tuesday, Apr 6, 2027', 'All day']],
])('the timing %j reads %j', (timing, expectedLines) => {
  expect(getEventTimeLines(timing, formatters)).toEqual(expectedLines);
});
