import { createDateFormatter, formatMonth, formatMonthAndYear, formatShortMonth } from '@/domain/dateFormat';
import { listDates } from '@/domain/localDate';

import { TIME_ZONES } from '../support/arbitraries';

const DATE = '2027-01-13';

describe.each([
  { dateFormat: 1, full: 'Jan 13, 2027', short: 'Jan 13', range: 'Jan 11 – 17' },
  { dateFormat: 2, full: '13 Jan 2027', short: '13 Jan', range: '11 – 17 Jan' },
  { dateFormat: 3, full: '01/13/2027', short: '01/13', range: '01/11 – 01/17' },
  { dateFormat: 4, full: '13/01/2027', short: '13/01', range: '11/01 – 17/01' },
  { dateFormat: 5, full: '13.01.2027', short: '13.01.', range: '11.01. – 17.01.' },
  { dateFormat: 6, full: '2027-01-13', short: '01-13', range: '01-11 – 01-17' },
  { dateFormat: 7, full: '2027/01/13', short: '01/13', range: '01/11 – 01/17' },
  { dateFormat: 8, full: '2027年1月13日', short: '1月13日', range: '1月11日 – 1月17日' },
])('date format $dateFormat', ({ dateFormat, full, short, range }) => {
  const formatter = createDateFormatter(dateFormat);

  test(`writes a date as ${full}`, () => {
    expect(formatter.formatDate(DATE)).toBe(full);
  });

  test(`writes a short date as ${short}`, () => {
    expect(formatter.formatShortDate(DATE)).toBe(short);
  });

  test(`writes a week as ${range}`, () => {
    expect(formatter.formatDateRange({ firstDate: '2027-01-11', lastDate: '2027-01-17' })).toBe(range);
  });
});

test.each([
  ['2027-01-13', '2027-01-13', 'Jan 13'],
  ['2027-01-28', '2027-02-03', 'Jan 28 – Feb 3'],
  ['2026-12-28', '2027-01-03', 'Dec 28 – Jan 3'],
])('the range from %s to %s is %s', (firstDate, lastDate, expected) => {
  expect(createDateFormatter(1).formatDateRange({ firstDate, lastDate })).toBe(expected);
});

test.each([
  ['formatWeekdayDate', 'Wed, 13 Jan'],
  ['formatLongWeekdayDate', 'Wednesday, 13 Jan'],
  ['formatFullDate', 'Wednesday, 13 Jan 2027'],
])('%s follows the date format', (functionName, expected) => {
  expect(createDateFormatter(2)[functionName](DATE)).toBe(expected);
});

test.each([
  ['January', formatMonth],
  ['Jan', formatShortMonth],
  ['January 2027', formatMonthAndYear],
])('a month is written as %s', (expected, formatDate) => {
  expect(formatDate(DATE)).toBe(expected);
});

test.each(TIME_ZONES)('in %s, formatting shifts no date of the year', (timeZone) => {
  setTimeZone(timeZone);
  const dates = listDates({ firstDate: '2027-01-01', lastDate: '2027-12-31' });

  expect(dates.map(createDateFormatter(6).formatDate)).toEqual(dates);
});
