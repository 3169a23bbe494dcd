import fc from 'fast-check';

import { calculateCost, CURRENCY_CODES } from '@/domain/cost';
import { formatHourlyValue, parseHourlyValue } from '@/domain/hourlyValue';
import { createMoneyFormatter } from '@/domain/moneyFormat';

import { PROPERTY_OPTIONS } from '../support/arbitraries';

// prettier-ignore
const LANGUAGE_TAGS = [
  'en-US', 'en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'fr-CA', 'es-ES', 'es-MX', 'pt-BR', 'ja-JP', 'ko-KR',
  'zh-CN', 'ar-EG', 'fa-IR', 'bn-BD',
];

const rateArbitrary = fc.record({
  hourlyValueHundredths: fc.oneof(
    fc.nat(10_000_000),
    fc.nat(100_000).map((units) => units * 100),
  ),
  currency: fc.constantFrom(...CURRENCY_CODES),
});

describe('parseHourlyValue', () => {
  test.each([
    ['', 0],
    ['  ', 0],
    ['0', 0],
    ['40', 4000],
    [' 40\u00a0', 4000],
    ['040', 4000],
    ['19.9', 1990],
    ['19,90', 1990],
    ['12.', 1200],
    ['.5', 50],
    ['1.15', 115],
    ['100000', 10_000_000],
    ['1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1 234,56', 123_456],
    ['1’234.56', 123_456],
    ['1,00,000', 10_000_000],
    ['$40', 4000],
    ['R$ 40,00', 4000],
    ['12,50 €', 1250],
    ['40 usd', 4000],
    ['Fr. 40', 4000],
    ['3000円', 300_000],
    ['￥１，２００', 120_000],
    ['１２．５', 1250],
    ['١٢٫٥', 1250],
  ])('reads "%s" as %i hundredths', (text, hourlyValueHundredths) => {
    expect(parseHourlyValue(text, 'en-US')).toEqual({ hourlyValueHundredths });
  });

  test.each(['12,50', '12.50'])('in de-DE, 90 minutes at "%s" euros cost 18,75 €', (text) => {
    const cost = calculateCost({ ...parseHourlyValue(text, 'de-DE'), durationMinutes: 90, currency: 'EUR' });

    expect(createMoneyFormatter('de-DE', 'EUR').formatMoney(cost)).toBe('18,75\u00a0€');
  });

  test.each([
    ['en-US', '1,250'],
    ['de-DE', '1.250'],
    ['es-ES', '1.250'],
  ])('in %s, the separator of "%s" is grouping', (languageTag, text) => {
    expect(parseHourlyValue(text, languageTag)).toEqual({ hourlyValueHundredths: 125_000 });
  });

  test.each([
    ['en-US', '1.250'],
    ['de-DE', '1,250'],
    ['fr-FR', '1.250'],
    ['en-US', '0,250'],
    ['en-US', '12.3456'],
    ['en-US', '1,234.567'],
  ])('in %s, "%s" has too many decimals', (languageTag, text) => {
    expect(parseHourlyValue(text, languageTag)).toEqual({ error: 'Use at most 2 decimal places.' });
  });

  test.each(['100000.01', '1,000,000', '-5', '−5', '-$5', '$-5', '9'.repeat(400)])(
    '"%s" is out of range',
    (text) => {
      expect(parseHourlyValue(text, 'en-US')).toEqual({ error: 'Enter a value from 0 to 100,000.' });
    },
  );

  test.each([
    'forty',
    '5k',
    '5k$',
    '1e3',
    '0x10',
    '40²',
    '1.2.3',
    '12,,5',
    '12 50',
    '20-30',
    '4$0',
    'Infinity',
  ])('"%s" is not a number', (text) => {
    expect(parseHourlyValue(text, 'en-US')).toEqual({ error: 'Enter a number, such as 40 or 12.50.' });
  });

  test('any text gives an error or a whole number of hundredths in range', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0019.,- $k') }), (text) => {
        const { hourlyValueHundredths: value, error } = parseHourlyValue(text, 'en-US');

        expect(error !== undefined || (Number.isInteger(value) && value >= 0 && value <= 10_000_000)).toBe(
          true,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(LANGUAGE_TAGS)('in %s, reads an amount as the app displays it', (languageTag) => {
    fc.assert(
      fc.property(fc.nat(100_000), fc.constantFrom(...CURRENCY_CODES), (minorUnits, currency) => {
        const text = createMoneyFormatter(languageTag, currency).formatMoney(minorUnits);
        const hourlyValueHundredths = ['JPY', 'KRW'].includes(currency) ? minorUnits * 100 : minorUnits;

        expect(parseHourlyValue(text, languageTag)).toEqual({ hourlyValueHundredths });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatHourlyValue', () => {
  test.each([
    { hourlyValueHundredths: 0, currency: 'USD', languageTag: 'en-US', expected: '' },
    { hourlyValueHundredths: 4000, currency: 'USD', languageTag: 'en-US', expected: '40.00' },
    { hourlyValueHundredths: 123_450, currency: 'EUR', languageTag: 'de-DE', expected: '1234,50' },
    { hourlyValueHundredths: 500_000, currency: 'JPY', languageTag: 'ja-JP', expected: '5000' },
    { hourlyValueHundredths: 1250, currency: 'JPY', languageTag: 'ja-JP', expected: '12.50' },
  ])(
    '$hourlyValueHundredths hundredths of $currency in $languageTag are "$expected"',
    ({ languageTag, expected, ...rate }) => {
      expect(formatHourlyValue(rate, languageTag)).toBe(expected);
    },
  );

  test('is inverted by parseHourlyValue', () => {
    fc.assert(
      fc.property(rateArbitrary, fc.constantFrom(...LANGUAGE_TAGS), (rate, languageTag) => {
        expect(parseHourlyValue(formatHourlyValue(rate, languageTag), languageTag)).toEqual({
          hourlyValueHundredths: rate.hourlyValueHundredths,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
