import { CURRENCY_CODES, getMinorUnitDigits, type HourlyRate } from './cost';
import { normalizeNumberText } from './numberText';
import { MAX_HOURLY_VALUE_HUNDREDTHS } from './settings';

export type HourlyValueResult = { hourlyValueHundredths: number } | { error: string };

interface Separators {
  decimal: string;
  grouping: string;
}

const MAX_DECIMAL_COUNT = 2;
const HUNDREDTHS_PER_UNIT = 100;

const FORMAT_ERROR = 'Enter a number, such as 40 or 12.50.';
const DECIMALS_ERROR = 'Use at most 2 decimal places.';
const RANGE_ERROR = 'Enter a value from 0 to 100,000.';

// Only known markers are dropped, so that `5k` is an error and not 5.
const REGION_MARKER = '(?:US|CA|AU|MX|CN|JP|GB|UK|A|C|R)?';
const CURRENCY_MARKER = [
  ...CURRENCY_CODES,
  `${REGION_MARKER}[$＄€£￡¥￥₩￦₹円元원] ?${REGION_MARKER}`,
  '(?:Fr|Rs)\\.?',
].join('|');
const OUTER_CURRENCY_PATTERN = new RegExp(`^(?:${CURRENCY_MARKER})|(?:${CURRENCY_MARKER})$`, 'gi');

/** Plain digits, or groups with one separator throughout: `100,000`, `100 000` or the Indian `1,00,000`. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;
const FRACTION_PATTERN = /^(.*)([.,])(\d*)$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const separatorsByLocale = new Map<string, Separators>();

function detectSeparators(languageTag: string): Separators {
  const sample = normalizeNumberText(new Intl.NumberFormat(languageTag).format(12345.6));
  const [, grouping = '', decimal = '.'] = /^12(\D?)345(\D)6$/.exec(sample) ?? [];
  return { decimal, grouping };
}

function getSeparators(languageTag: string): Separators {
  const separators = separatorsByLocale.get(languageTag) ?? detectSeparators(languageTag);
  separatorsByLocale.set(languageTag, separators);
  return separators;
}

/** The last `.` or `,` starts the fraction, unless it repeats or reads as digit grouping in `languageTag`. */
function splitFraction(numberText: string, languageTag: string): { integer: string; fraction: string } {
  const [, integer = '', separator, fraction = ''] = FRACTION_PATTERN.exec(numberText) ?? [];
  const hasFraction =
    separator !== undefined &&
    !integer.includes(separator) &&
    !(SINGLE_GROUP_PATTERN.test(numberText) && separator === getSeparators(languageTag).grouping);
  return hasFraction ? { integer, fraction } : { integer: numberText, fraction: '' };
}

/** Reads an amount as people type or paste it. Empty `text` is 0, and `error` is a message for the user. */
export function parseHourlyValue(text: string, languageTag: string): HourlyValueResult {
  const numberText = normalizeNumberText(text).replace(OUTER_CURRENCY_PATTERN, '').trim();
  if (/^[-−－].*\d/.test(numberText)) return { error: RANGE_ERROR };

  const { integer, fraction } = splitFraction(numberText, languageTag);
  if (!INTEGER_PATTERN.test(integer)) return { error: FORMAT_ERROR };
  if (fraction.length > MAX_DECIMAL_COUNT) return { error: DECIMALS_ERROR };

  const hourlyValueHundredths = Number(integer.replace(/\D/g, '') + fraction.padEnd(MAX_DECIMAL_COUNT, '0'));
  return hourlyValueHundredths > MAX_HOURLY_VALUE_HUNDREDTHS
    ? { error: RANGE_ERROR }
    : { hourlyValueHundredths };
}

/**
 * Returns the text of the hourly value field, which is empty for 0. It has no digit grouping, because deleting
 * the last digit of `5,000` would leave `5,00`, which reads as 5.
 */
export function formatHourlyValue(
  { hourlyValueHundredths, currency }: HourlyRate,
  languageTag: string,
): string {
  if (hourlyValueHundredths === 0) return '';
  const isWhole = hourlyValueHundredths % HUNDREDTHS_PER_UNIT === 0;
  return (hourlyValueHundredths / HUNDREDTHS_PER_UNIT)
    .toFixed(isWhole ? getMinorUnitDigits(currency) : MAX_DECIMAL_COUNT)
    .replace('.', getSeparators(languageTag).decimal);
}
