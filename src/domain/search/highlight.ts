import { foldText, MAX_QUERY_LENGTH } from './textMatch';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A code point with the accents that follow it. */
const CHARACTER_PATTERN = /[^][\u0300-\u036f]*/gu;
/** In code points. No term is longer, so a match lies within two adjacent chunks. */
const CHUNK_LENGTH = MAX_QUERY_LENGTH;
const EXCERPT_WORD_COUNT = 16;
const EXCERPT_LEADING_WORD_COUNT = 2;
const EXCERPT_LEADING_CHARACTER_COUNT = 20;

/** Returns for each of `characters` whether it lies in an occurrence of one of the folded `terms`. */
function markMatches(characters: readonly string[], terms: readonly string[]): boolean[] {
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  // Folding changes lengths (ß becomes ss), so each folded code unit records the character that it came from.
  const sourceIndexes = foldedCharacters.flatMap((folded, index) => Array<number>(folded.length).fill(index));
  const marks = characters.map(() => false);
  for (const term of terms) {
    for (let offset = foldedText.indexOf(term); offset >= 0; offset = foldedText.indexOf(term, offset + 1)) {
      for (const index of sourceIndexes.slice(offset, offset + term.length)) marks[index] = true;
    }
  }
  return marks;
}

/** Splits `text` into alternating matching and other segments, which join to `text` again. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const characters = text.match(CHARACTER_PATTERN) ?? [];
  const marks = markMatches(characters, terms);
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = marks[index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Shortens the text before the first match, which is long in a script without spaces. */
function trimLeadingText(text: string, terms: readonly string[]): string {
  const [firstSegment] = splitByMatches(text, terms);
  if (!firstSegment || firstSegment.isMatch || firstSegment.text === text) return text;
  const leadingText = Array.from(firstSegment.text).slice(-EXCERPT_LEADING_CHARACTER_COUNT).join('');
  return leadingText + text.slice(firstSegment.text.length);
}

/** Returns the part of `text` around its first match, since folding each word of a long note blocks input. */
function sliceAroundMatch(text: string, terms: readonly string[]): string {
  const characters = Array.from(text);
  for (let startIndex = 0; startIndex < characters.length; startIndex += CHUNK_LENGTH) {
    const foldedChunks = foldText(characters.slice(startIndex, startIndex + 2 * CHUNK_LENGTH).join(''));
    if (terms.some((term) => foldedChunks.includes(term))) {
      return characters.slice(startIndex, startIndex + 3 * CHUNK_LENGTH).join('');
    }
  }
  return '';
}

/** Returns one line of `details` around a term that `title` lacks, or null when the title explains the match. */
export function findExcerpt(title: string, details: string, terms: readonly string[]): string | null {
  const foldedTitle = foldText(title);
  const missingTerms = terms.filter((term) => !foldedTitle.includes(term));
  if (missingTerms.length === 0) return null;

  const words = sliceAroundMatch(details, missingTerms).trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => missingTerms.some((term) => foldText(word).includes(term)));
  const firstIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const line = words.slice(firstIndex, firstIndex + EXCERPT_WORD_COUNT).join(' ');
  const excerpt = trimLeadingText(line, missingTerms);
  return firstIndex > 0 || excerpt !== line ? `…${excerpt}` : excerpt;
}
