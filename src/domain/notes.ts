import { LinkifyIt } from 'linkify-it';

import { isHtml, readHtmlRuns } from './htmlText';

export interface NoteSegment {
  text: string;
  /** Always an http(s) URL. */
  url?: string;
}

const WEB_SCHEME_PATTERN = /^https?:\/\/(?=\S)/i;

const linkDetector = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/** Returns undefined for any other scheme. Android resolves only a lowercase scheme. */
function toWebUrl(link: string): string | undefined {
  const url = link.trim();
  return WEB_SCHEME_PATTERN.test(url)
    ? url.replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : undefined;
}

function splitAtLinks(text: string): NoteSegment[] {
  const segments: NoteSegment[] = [];
  let index = 0;
  for (const match of linkDetector.match(text) ?? []) {
    if (match.index > index) segments.push({ text: text.slice(index, match.index) });
    segments.push({ text: match.raw, url: toWebUrl(match.raw) });
    index = match.lastIndex;
  }
  if (index < text.length) segments.push({ text: text.slice(index) });
  return segments;
}

/** Splits plain or HTML `notes` into readable text and http(s) links. */
export function parseNotes(notes: string): NoteSegment[] {
  if (!isHtml(notes)) return splitAtLinks(notes);
  return readHtmlRuns(notes).flatMap(({ text, href = '' }) => {
    const url = toWebUrl(href);
    return url ? [{ text, url }] : splitAtLinks(text);
  });
}

/** Returns HTML notes as text in which each link's address is spelled out, and plain notes unchanged. */
export function toPlainNotes(notes: string): string {
  if (!isHtml(notes)) return notes;
  return parseNotes(notes)
    .map(({ text, url }) => (url && toWebUrl(text) !== url ? `${text} (${url})` : text))
    .join('');
}

/** Returns the leading segments, cut after about `maxLength` UTF-16 units. A cut link keeps its whole `url`. */
export function truncateSegments(segments: readonly NoteSegment[], maxLength: number): NoteSegment[] {
  const leadingSegments: NoteSegment[] = [];
  let remainingLength = maxLength;
  for (const segment of segments) {
    if (segment.text.length > remainingLength) {
      const text = segment.text.slice(0, remainingLength).replace(/[\uD800-\uDBFF]$/, '');
      return [...leadingSegments, { ...segment, text: `${text}…` }];
    }
    leadingSegments.push(segment);
    remainingLength -= segment.text.length;
  }
  return leadingSegments;
}
