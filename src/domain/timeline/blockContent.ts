import { estimateTextWidth } from '../textWidth';

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

/** What a block shows besides its title. */
export interface BlockDetails {
  timeText: string | null;
  chipText: string | null;
}

export interface BlockContentInput {
  /** The size inside the block's padding, in points. */
  width: number;
  height: number;
  title: string;
  /** From the most complete to the shortest. */
  detailOptions: BlockDetails[];
  titleMetrics: TextMetrics;
  detailMetrics: TextMetrics;
}

export interface BlockContent extends BlockDetails {
  /** 0 when not even the title fits. */
  titleLineCount: number;
  /** True puts the chip beside the title, and false below it. */
  isChipInline: boolean;
}

export const CHIP_PADDING = { horizontal: 4, vertical: 1 };

export const INLINE_CHIP_GAP = 4;

const NO_DETAILS: BlockDetails = { timeText: null, chipText: null };
const MIN_TITLE_WIDTH = 10;
const MIN_INLINE_TITLE_WIDTH = 64;
const MAX_TITLE_LINE_COUNT = 4;
/** A title is drawn where this fraction of its line fits, which covers the letters but not the leading. */
const MIN_LINE_FRACTION = 0.75;

function fitContent(input: BlockContentInput, { timeText, chipText }: BlockDetails): BlockContent | null {
  const { width, height, title, titleMetrics, detailMetrics } = input;
  const chipWidth = chipText
    ? estimateTextWidth(chipText, detailMetrics.fontSize) + 2 * CHIP_PADDING.horizontal
    : 0;
  const chipHeight = chipText ? detailMetrics.lineHeight + 2 * CHIP_PADDING.vertical : 0;
  const timeWidth = timeText ? estimateTextWidth(timeText, detailMetrics.fontSize) : 0;
  const inlineTitleWidth = chipText ? width - chipWidth - INLINE_CHIP_GAP : width;
  const isChipInline = inlineTitleWidth >= Math.max(MIN_INLINE_TITLE_WIDTH, timeWidth);
  const titleWidth = isChipInline ? inlineTitleWidth : width;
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

/** Returns the first of `detailOptions` that fits beside the title, or else the title alone. */
export function planBlockContent(input: BlockContentInput): BlockContent {
  for (const details of [...input.detailOptions, NO_DETAILS]) {
    const content = fitContent(input, details);
    if (content) return content;
  }
  return { ...NO_DETAILS, titleLineCount: 0, isChipInline: false };
}

/** A planned block omits the time, then the longer of `costTexts`, then the chip. */
export function listPlannedDetails(timeText: string, costTexts: string[]): BlockDetails[] {
  return [
    { timeText, chipText: costTexts[0] ?? null },
    ...costTexts.map((chipText) => ({ timeText: null, chipText })),
  ];
}

/** A record keeps its duration and its cost for as long as they fit, on one line or on two. */
export function listRecordDetails(durationText: string, costTexts: string[]): BlockDetails[] {
  if (costTexts.length === 0) return [{ timeText: null, chipText: durationText }];
  return [
    ...costTexts.map((costText) => ({ timeText: null, chipText: `${durationText} · ${costText}` })),
    ...costTexts.map((chipText) => ({ timeText: durationText, chipText })),
    ...costTexts.map((chipText) => ({ timeText: null, chipText })),
  ];
}
