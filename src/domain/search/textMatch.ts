export const MAX_QUERY_LENGTH = 200;

const NON_ASCII_PATTERN = /[^ -~\s]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Characters that have no decomposition, and the punctuation that phone keyboards substitute. */
// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ',
  '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"', '–': '-', '—': '-',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences of case, accents and character width. */
export function foldText(text: string): string {
  // Hermes calls into the platform to normalize, which most text does not need.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Returns the folded words of `query`. No character has a special meaning. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function matchesAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}
