import { normalizeNumberText } from './numberText';

const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[.,' ]\d{3})+)$/;

/** Accepts surrounding spaces, digit grouping and the digits of other scripts. Returns null for any other text. */
export function parseWholeNumber(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  return WHOLE_NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/\D/g, '')) : null;
}
