import type { LocalDate } from '../localDate';

export interface WidgetPalette {
  surface: string;
  text: string;
  mutedText: string;
  gridLine: string;
  cost: string;
  accent: string;
  onAccent: string;
  /** Keyed by the `color` of a segment or row. */
  events: Record<string, { solid: string; onSolid: string }>;
}

export type WidgetPalettes = Record<'light' | 'dark', WidgetPalette>;

export interface WidgetDay {
  date: LocalDate;
  url: string;
  label: string;
  /** `+2` when the day has more events than lines, and otherwise empty. */
  overflowLabel: string;
  accessibilityLabel: string;
  isMuted: boolean;
}

/** A `bar` is an all-day or multi-day event, and a `stripe` is a timed event within one day. */
export type WidgetEventSegment = { kind: 'bar' | 'stripe'; dayCount: number; title: string; color: string };
export type WidgetSegment = WidgetEventSegment | { kind: 'gap'; dayCount: number };

export interface WidgetWeek {
  days: WidgetDay[];
  /** The `dayCount` values of each line add up to seven. */
  lines: WidgetSegment[][];
}

export interface WidgetGrid {
  kind: 'grid';
  weekdayLabels: string[];
  weeks: WidgetWeek[];
}

export interface WidgetRow {
  url: string;
  timeLabel: string;
  title: string;
  /** Empty when the event shows no cost. */
  costLabel: string;
  color: string;
}

export interface WidgetList {
  kind: 'list';
  rows: WidgetRow[];
  /** The lengths of the longest labels. A layout cannot measure text, so it sizes its columns from these. */
  timeLabelLength: number;
  costLabelLength: number;
}

export interface WidgetMessage {
  kind: 'message';
  heading: string;
  body: string;
}

export type WidgetContent = WidgetGrid | WidgetList | WidgetMessage;

interface WidgetHeader {
  title: string;
  caption: string;
  /** Opens on a tap that hits no day and no row. */
  url: string;
}

/** What a widget shows from `startMs` until the start of the next frame. */
export interface WidgetFrame extends WidgetHeader {
  startMs: number;
  today: LocalDate;
  content: WidgetContent;
}

/** A frame whose content is an index into `WidgetTimeline.contents`, since consecutive days share a grid. */
export type PackedWidgetFrame = Omit<WidgetFrame, 'content'> & { contentIndex: number };

export interface WidgetTimeline {
  palettes: WidgetPalettes;
  /** In ascending order of `startMs`, and never empty. */
  frames: PackedWidgetFrame[];
  contents: WidgetContent[];
}

export type WidgetKind = 'upcoming' | 'twoWeeks' | 'month';

/** Everything that the widgets show until the app next runs, as final text, links and colors. */
export type WidgetSnapshot = Record<WidgetKind, WidgetTimeline>;

export function unpackFrames({ frames, contents }: WidgetTimeline): WidgetFrame[] {
  return frames.map(({ contentIndex, ...frame }) => ({
    ...frame,
    content: contents[contentIndex] as WidgetContent,
  }));
}

function listEventColors(content: WidgetContent): string[] {
  if (content.kind === 'message') return [];
  if (content.kind === 'list') return content.rows.map((row) => row.color);
  const segments = content.weeks.flatMap((week) => week.lines.flat());
  return segments.flatMap((segment) => (segment.kind === 'gap' ? [] : [segment.color]));
}

/** Stores each content object once. `createPalettes` receives the event colors that the frames use. */
export function packFrames(
  frames: readonly WidgetFrame[],
  createPalettes: (eventColors: string[]) => WidgetPalettes,
): WidgetTimeline {
  const contents = [...new Set(frames.map((frame) => frame.content))];
  return {
    palettes: createPalettes([...new Set(contents.flatMap(listEventColors))]),
    frames: frames.map(({ content, ...frame }) => ({ ...frame, contentIndex: contents.indexOf(content) })),
    contents,
  };
}
