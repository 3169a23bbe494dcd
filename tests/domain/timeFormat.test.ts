import { createTimeFormatter, formatDuration, formatShortDuration } from '@/domain/timeFormat';

const clock12 = createTimeFormatter(false);
const clock24 = createTimeFormatter(true);

test.each([
  [0, '12:00 AM', '00:00'],
  [545, '9:05 AM', '09:05'],
  [720, '12:00 PM', '12:00'],
  [1439, '11:59 PM', '23:59'],
  [1440, '12:00 AM', '00:00'],
])('minute %i is %s or %s', (minuteOfDay, expected12, expected24) => {
  expect([clock12.formatTime(minuteOfDay), clock24.formatTime(minuteOfDay)]).toEqual([
    expected12,
    expected24,
  ]);
});

test.each([
  [0, '12 AM', '00:00'],
  [780, '1 PM', '13:00'],
])('the hour at minute %i is %s or %s', (minuteOfDay, expected12, expected24) => {
  expect([clock12.formatHour(minuteOfDay), clock24.formatHour(minuteOfDay)]).toEqual([
    expected12,
    expected24,
  ]);
});

test.each([
  [810, 900, '1:30 – 3:00 PM'],
  [690, 780, '11:30 AM – 1:00 PM'],
  [1320, 360, '10:00 PM – 6:00 AM'],
  [600, 540, '10:00 AM – 9:00 AM'],
  [540, 1440, '9:00 AM – 12:00 AM'],
])('minutes %i to %i are %s on the 12-hour clock', (startMinute, endMinute, expected) => {
  expect(clock12.formatTimeRange(startMinute, endMinute)).toBe(expected);
});

test('a range on the 24-hour clock names no half of the day', () => {
  expect(clock24.formatTimeRange(690, 780)).toBe('11:30 – 13:00');
});

test.each([
  [0, '0 min', '0 min'],
  [45, '45 min', '45 min'],
  [65, '1 h 5 min', '1 h 05'],
  [1560, '26 h', '26 h'],
])('%i minutes last %s, or %s in short', (minutes, expected, expectedShort) => {
  expect([formatDuration(minutes), formatShortDuration(minutes)]).toEqual([expected, expectedShort]);
});
