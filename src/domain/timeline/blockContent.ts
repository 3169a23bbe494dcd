export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

export interface BlockContentInput {
  /** The room inside the block's padding, in points. */
  width: number;
  height: number;
  title: string;
  timeText: string | null;
  /** From the most complete to the shortest; empty for a block without a chip. */
  chipTexts: string[];
  titleMetrics: TextMetrics;
  detailMetrics: TextMetrics;
}

export interface BlockContent {
  /** 0 when not even the title fits. */
  titleLineCount: number;
  timeText: string | null;
  chipText: string | null;
  /** True puts the chip beside the title, and false below it. */
  isChipInline: boolean;
}

export const CHIP_PADDING = { horizontal: 4, vertical: 1 };

const MIN_TITLE_WIDTH = 10;
const MIN_INLINE_TITLE_WIDTH = 64;
const MAX_TITLE_LINE_COUNT = 4;
/** A title is drawn where this fraction of its line fits, which covers the letters but not the leading. */
const MIN_LINE_FRACTION = 0.75;

function getCharacterEms(character: string): number {
  if (" .,:·'’\u00A0\u202Fijlt".includes(character)) return 0.33;
  if ('mwMW₩'.includes(character) || character > '\u2E7F') return 1;
  if (character >= 'a' && character <= 'z') return 0.6;
  return character >= 'A' && character <= 'Z' ? 0.75 : 0.66;
}

/** Measuring text is asynchronous, so this estimates the width of semibold Inter, erring on the wide side. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (const character of text) emCount += getCharacterEms(character);
  return emCount * fontSize;
}

function fitContent(
  input: BlockContentInput,
  timeText: string | null,
  chipText: string | null,
): BlockContent | null {
  const { width, height, title, titleMetrics, detailMetrics } = input;
  const chipWidth = chipText
    ? estimateTextWidth(chipText, detailMetrics.fontSize) + 2 * CHIP_PADDING.horizontal
    : 0;
  const chipHeight = chipText ? detailMetrics.lineHeight + 2 * CHIP_PADDING.vertical : 0;
  const timeWidth = timeText ? estimateTextWidth(timeText, detailMetrics.fontSize) : 0;
  const isChipInline = width - chipWidth >= Math.max(MIN_INLINE_TITLE_WIDTH, timeWidth);
  const titleWidth = isChipInline ? width - chipWidth : width;
  const titleHeight = height - (timeText ? detailMetrics.lineHeight : 0) - (isChipInline ? 0 : chipHeight);
  if (chipWidth > width || chipHeight > height || timeWidth > width) return null;

  const isTitleAlone = !timeText && !chipText;
  const lineCount = titleHeight / titleMetrics.lineHeight;
  if (lineCount < (isTitleAlone ? MIN_LINE_FRACTION : 1) || titleWidth < MIN_TITLE_WIDTH) return null;

  // The platforms break a word that is wider than the line, so such a title gets one line and an ellipsis.
  const canWrap =
    lineCount >= 2 &&
    title.split(' ').every((word) => estimateTextWidth(word, titleMetrics.fontSize) <= titleWidth);
  const titleLineCount = canWrap ? Math.min(Math.floor(lineCount), MAX_TITLE_LINE_COUNT) : 1;
  return { titleLineCount, timeText, chipText, isChipInline };
}

/** Returns the most that fits. A block sheds the time, then the longer chip texts, then the chip. */
export function planBlockContent(input: BlockContentInput): BlockContent {
  let content = input.timeText ? fitContent(input, input.timeText, input.chipTexts[0] ?? null) : null;
  for (const chipText of [...input.chipTexts, null]) content ??= fitContent(input, null, chipText);
  return content ?? { titleLineCount: 0, timeText: null, chipText: null, isChipInline: false };
}
