/** The code point of zero in the Arabic, Persian, Devanagari, Bengali, Thai, Tibetan, Myanmar and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x0f20, 0x1040, 0xff10];
const DIGITS_PER_SCRIPT = 10;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + DIGITS_PER_SCRIPT);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Rewrites the digits, separators and spaces of other scripts in ASCII, and drops text direction marks. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[．。٫]/g, '.')
    .replace(/[，、٬،]/g, ',')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, toAsciiDigit)
    .trim();
}
