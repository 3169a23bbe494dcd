import { getMinorUnitDigits, type CurrencyCode } from './cost';
import { normalizeNumberText } from './numberText';

export interface MoneyFormatter {
  /** Formats minor units with all decimals: `$40.00`. */
  formatMoney: (minorUnits: number) => string;
  /** Drops decimals that are zero and never rounds: `$40`, `$14.93`. */
  formatShortMoney: (minorUnits: number) => string;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing an `Intl.NumberFormat` is slow on Hermes, so each one is kept. */
function getCurrencyFormat(
  languageTag: string,
  currency: CurrencyCode,
  fractionDigits: number,
): Intl.NumberFormat {
  const key = `${languageTag}/${currency}/${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** `$`, `CA$`, `CHF` */
export function getCurrencySymbol(languageTag: string, currency: CurrencyCode): string {
  return normalizeNumberText(getCurrencyFormat(languageTag, currency, 0).format(0))
    .replace('0', '')
    .trim();
}

export function createMoneyFormatter(languageTag: string, currency: CurrencyCode): MoneyFormatter {
  const digitCount = getMinorUnitDigits(currency);
  const minorUnitsPerUnit = 10 ** digitCount;
  const fullFormat = getCurrencyFormat(languageTag, currency, digitCount);
  const wholeFormat = getCurrencyFormat(languageTag, currency, 0);
  return {
    formatMoney: (minorUnits) => fullFormat.format(minorUnits / minorUnitsPerUnit),
    formatShortMoney: (minorUnits) =>
      (minorUnits % minorUnitsPerUnit === 0 ? wholeFormat : fullFormat).format(
        minorUnits / minorUnitsPerUnit,
      ),
  };
}
