import { createDateFormatter } from '@/domain/dateFormat';
import { addPeriods, findViewTheme, formatPeriod, getLengthError } from '@/domain/goalTheme';

const TODAY = '2027-01-13';
const PERIOD_KEYS = { life: 'life', year: '2027', month: '2027-01', week: '2027-W02', day: TODAY };
const ALL_SCOPES = Object.keys(PERIOD_KEYS);

function buildTexts(scopes) {
  return new Map(scopes.map((scope) => [PERIOD_KEYS[scope], `${scope} text`]));
}

describe('findViewTheme', () => {
  test.each([
    ['day', ALL_SCOPES, 'day'],
    ['day', ['life', 'year', 'month', 'week'], 'week'],
    ['day', ['life', 'year', 'month'], 'year'],
    ['day', ['life', 'month'], 'life'],
    ['twoDays', ALL_SCOPES, 'week'],
    ['threeDays', ALL_SCOPES, 'week'],
    ['fiveDays', ALL_SCOPES, 'week'],
    ['week', ALL_SCOPES, 'week'],
    ['week', ['life', 'year', 'month', 'day'], 'year'],
    ['month', ALL_SCOPES, 'month'],
    ['month', ['life', 'year', 'week', 'day'], 'year'],
    ['month', ['life', 'week', 'day'], 'life'],
  ])('the %s view with themes for %j shows the %s theme', (view, scopes, scope) => {
    const theme = findViewTheme(buildTexts(scopes), { view, date: TODAY, firstWeekday: 'mon' });

    expect(theme).toMatchObject({ scope, text: `${scope} text` });
  });

  test('finds nothing when only other periods have themes', () => {
    const texts = buildTexts(['year', 'month', 'week', 'day']);

    expect(findViewTheme(texts, { view: 'day', date: '2028-01-13', firstWeekday: 'mon' })).toBeNull();
  });

  test('a Sunday takes the theme of the week that it starts', () => {
    const theme = findViewTheme(buildTexts(['week']), {
      view: 'week',
      date: '2027-01-10',
      firstWeekday: 'sun',
    });

    expect(theme.text).toBe('week text');
  });
});

test.each([
  ['year', '2028-02-29', '2029-02-28'],
  ['month', '2027-01-31', '2027-02-28'],
  ['week', '2026-12-28', '2027-01-04'],
  ['day', '2026-12-31', '2027-01-01'],
])('one %s after %s is %s', (scope, date, expected) => {
  expect(addPeriods(scope, date, 1)).toBe(expected);
});

test.each([
  ['year', TODAY, '2027'],
  ['month', TODAY, 'January'],
  ['month', '2026-12-01', 'December 2026'],
  ['week', TODAY, 'Jan 11 – 17'],
  ['week', '2026-12-23', 'Dec 21 – 27, 2026'],
  ['week', '2027-12-29', 'Dec 27 – Jan 2, 2028'],
  ['day', TODAY, 'Wed, Jan 13'],
  ['day', '2026-12-31', 'Dec 31, 2026'],
])('the %s of %s is labelled %s', (scope, date, expected) => {
  const options = { today: TODAY, firstWeekday: 'mon', dateFormatter: createDateFormatter(1) };

  expect(formatPeriod(scope, date, options)).toBe(expected);
});

describe('getLengthError', () => {
  test('accepts 300 emoji', () => {
    expect(getLengthError('🌱'.repeat(300))).toBeNull();
  });

  test('says how many characters are too many', () => {
    expect(getLengthError('a'.repeat(302))).toBe(
      'A theme can have 300 characters. Remove 2 characters to save it.',
    );
  });
});
