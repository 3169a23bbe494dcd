import fc from 'fast-check';

import { calculateCost, CURRENCY_CODES, getDisplayedRate, getMinorUnitDigits } from '@/domain/cost';

import { PROPERTY_OPTIONS } from '../support/arbitraries';

describe('calculateCost', () => {
  test.each([
    { currency: 'USD', hourlyValueHundredths: 2000, durationMinutes: 120, expected: 4000 },
    { currency: 'USD', hourlyValueHundredths: 1990, durationMinutes: 45, expected: 1493 },
    { currency: 'USD', hourlyValueHundredths: 1, durationMinutes: 29, expected: 0 },
    { currency: 'USD', hourlyValueHundredths: 1, durationMinutes: 30, expected: 1 },
    { currency: 'USD', hourlyValueHundredths: 2000, durationMinutes: 0, expected: 0 },
    {
      currency: 'USD',
      hourlyValueHundredths: 10_000_000,
      durationMinutes: 525_600,
      expected: 87_600_000_000,
    },
    { currency: 'JPY', hourlyValueHundredths: 100_100, durationMinutes: 30, expected: 501 },
    { currency: 'KRW', hourlyValueHundredths: 1_000_049, durationMinutes: 60, expected: 10_000 },
  ])(
    '$durationMinutes minutes at $hourlyValueHundredths hundredths of $currency cost $expected minor units',
    ({ expected, ...input }) => {
      expect(calculateCost(input)).toBe(expected);
    },
  );

  test('agrees with exact arithmetic rounded half up', () => {
    const inputArbitrary = fc.record({
      hourlyValueHundredths: fc.nat(10_000_000),
      durationMinutes: fc.nat(5_000_000),
      currency: fc.constantFrom(...CURRENCY_CODES),
    });

    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const minorUnitsPerUnit = BigInt(10 ** getMinorUnitDigits(input.currency));
        const numerator =
          BigInt(input.hourlyValueHundredths) * BigInt(input.durationMinutes) * minorUnitsPerUnit;

        expect(calculateCost(input)).toBe(Number((numerator + 3000n) / 6000n));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getDisplayedRate', () => {
  test('is the hourly value and currency while costs are shown', () => {
    expect(getDisplayedRate({ showCost: true, hourlyValueHundredths: 1, currency: 'EUR' })).toEqual({
      hourlyValueHundredths: 1,
      currency: 'EUR',
    });
  });

  test.each([
    ['costs are off', { showCost: false, hourlyValueHundredths: 2000 }],
    ['the hourly value is 0', { showCost: true, hourlyValueHundredths: 0 }],
  ])('is null when %s', (_, settings) => {
    expect(getDisplayedRate({ ...settings, currency: 'USD' })).toBeNull();
  });
});
