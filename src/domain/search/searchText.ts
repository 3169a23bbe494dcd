import { parseNotes } from '../notes';
import { foldText } from './textMatch';

export interface SearchText {
  /** The readable text other than the title, from which an excerpt is taken. */
  details: string;
  /** The title and the details, folded. */
  foldedText: string;
}

export interface SearchSource {
  title: string;
  location?: string;
  notes: string;
}

export function createSearchText({ title, location, notes }: SearchSource): SearchText {
  const readableNotes =
    notes &&
    parseNotes(notes)
      .map(({ text }) => text)
      .join('');
  const details = [location, readableNotes].filter(Boolean).join('\n');
  return { details, foldedText: foldText(`${title}\n${details}`) };
}
