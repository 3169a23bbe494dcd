import { createMoneyFormatter, getCurrencySymbol } from '@/domain/moneyFormat';

test.each([
  ['USD', '$1,234.56'],
  ['EUR', '€1,234.56'],
  ['GBP', '£1,234.56'],
  ['JPY', '¥123,456'],
  ['CNY', 'CN¥1,234.56'],
  ['KRW', '₩123,456'],
  ['INR', '₹1,234.56'],
  ['AUD', 'A$1,234.56'],
  ['CAD', 'CA$1,234.56'],
  ['CHF', 'CHF\u00a01,234.56'],
  ['BRL', 'R$1,234.56'],
  ['MXN', 'MX$1,234.56'],
])('in en-US, 123456 minor units of %s are %s', (currency, expected) => {
  expect(createMoneyFormatter('en-US', currency).formatMoney(123_456)).toBe(expected);
});

test.each([
  ['de-DE', 'EUR', '123.456,78\u00a0€'],
  ['pt-BR', 'BRL', 'R$\u00a0123.456,78'],
  ['en-IN', 'INR', '₹1,23,456.78'],
  ['ja-JP', 'JPY', '￥12,345,678'],
])('%s writes %s its own way', (languageTag, currency, expected) => {
  expect(createMoneyFormatter(languageTag, currency).formatMoney(12_345_678)).toBe(expected);
});

test.each([
  [4000, '$40'],
  [1493, '$14.93'],
  [1490, '$14.90'],
])('the short form of %i cents is %s', (minorUnits, expected) => {
  expect(createMoneyFormatter('en-US', 'USD').formatShortMoney(minorUnits)).toBe(expected);
});

test.each([
  ['en-US', 'USD', '$'],
  ['en-US', 'CHF', 'CHF'],
  ['de-DE', 'EUR', '€'],
  ['ar-EG', 'EUR', '€'],
])('in %s, the symbol of %s is %s', (languageTag, currency, expected) => {
  expect(getCurrencySymbol(languageTag, currency)).toBe(expected);
});
