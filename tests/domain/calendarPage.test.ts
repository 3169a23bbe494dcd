import fc from 'fast-check';

import { addPages, getCalendarPage } from '@/domain/calendarPage';
import { addDays, isDateInRange } from '@/domain/localDate';
import { CALENDAR_VIEWS } from '@/domain/settings';

import { dateArbitrary, firstWeekdayArbitrary, PROPERTY_OPTIONS } from '../support/arbitraries';

const MONTH_OPTIONS = { view: 'month', firstWeekday: 'mon', monthWeeks: 6 };

const optionsArbitrary = fc.record({
  view: fc.constantFrom(...CALENDAR_VIEWS),
  firstWeekday: firstWeekdayArbitrary,
  monthWeeks: fc.integer({ min: 1, max: 6 }),
});

test.each([
  ['day', '2027-01-13', '2027-01-13'],
  ['twoDays', '2027-01-13', '2027-01-14'],
  ['threeDays', '2027-01-13', '2027-01-15'],
  ['fiveDays', '2027-01-13', '2027-01-17'],
  ['week', '2027-01-11', '2027-01-17'],
  ['month', '2026-12-28', '2027-02-07'],
])('the %s page of January 13 shows %s to %s', (view, firstDate, lastDate) => {
  expect(getCalendarPage('2027-01-13', { ...MONTH_OPTIONS, view }).visibleRange).toEqual({
    firstDate,
    lastDate,
  });
});

test('a six-week month page totals its calendar month', () => {
  expect(getCalendarPage('2027-01-13', MONTH_OPTIONS).totalRange).toEqual({
    firstDate: '2027-01-01',
    lastDate: '2027-01-31',
  });
});

test('a shorter month page totals its visible weeks', () => {
  expect(getCalendarPage('2027-01-13', { ...MONTH_OPTIONS, monthWeeks: 2 }).totalRange).toEqual({
    firstDate: '2027-01-11',
    lastDate: '2027-01-24',
  });
});

test('the month page after January 31 is February', () => {
  expect(addPages('2027-01-31', 1, MONTH_OPTIONS)).toBe('2027-02-28');
});

test('a page shows its anchor date and every date that it totals', () => {
  fc.assert(
    fc.property(dateArbitrary, optionsArbitrary, (date, options) => {
      const { visibleRange, totalRange } = getCalendarPage(date, options);

      for (const shownDate of [date, totalRange.firstDate, totalRange.lastDate]) {
        expect(isDateInRange(shownDate, visibleRange)).toBe(true);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('consecutive pages total consecutive dates', () => {
  fc.assert(
    fc.property(dateArbitrary, optionsArbitrary, (date, options) => {
      const page = getCalendarPage(date, options);
      const nextPage = getCalendarPage(addPages(date, 1, options), options);

      expect(nextPage.totalRange.firstDate).toBe(addDays(page.totalRange.lastDate, 1));
    }),
    PROPERTY_OPTIONS,
  );
});
