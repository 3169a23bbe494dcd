import { buildDateLink, HOME_LINK } from '../appLink';
import { filterEventsByRange } from '../calendarEvent';
import type { HourlyRate } from '../cost';
import { formatMonth } from '../dateFormat';
import { findViewTheme, type GoalThemeTexts } from '../goalTheme';
import {
  createDateRange,
  getMonthRange,
  listDates,
  toInstantMs,
  toLocalDate,
  type DateRange,
  type FirstWeekday,
  type LocalDate,
} from '../localDate';
import type { CalendarView } from '../settings';
import { MINUTES_PER_DAY } from '../time';
import { buildWidgetGrid, getGridRange, getTwoWeekRange, type GridOptions } from './widgetGrid';
import { buildWidgetList, listPendingSpans, UPCOMING_EVENT_COUNT } from './widgetList';
import {
  packFrames,
  type WidgetFrame,
  type WidgetMessage,
  type WidgetPalettes,
  type WidgetSnapshot,
} from './widgetSnapshot';
import { toWidgetText } from './widgetText';

export interface SnapshotInput extends GridOptions {
  nowMs: number;
  /** Any value other than `granted` replaces all events with a message. */
  access: 'granted' | 'denied' | 'setupPending';
  rate: HourlyRate | null;
  goalThemes: GoalThemeTexts;
  createPalettes: (eventColors: string[]) => WidgetPalettes;
}

interface GridPeriod {
  view: CalendarView;
  getRange: (date: LocalDate) => DateRange;
  formatTitle: (range: DateRange) => string;
}

/** Today and the seven days after it. */
const SNAPSHOT_DAY_COUNT = 8;
/** iOS renders every frame in advance, in an extension that has about 30 MB of memory. */
const MAX_LIST_FRAME_COUNT = 48;
const MAX_CAPTION_LENGTH = 48;

const MESSAGES = {
  setupPending: {
    kind: 'message',
    heading: 'Open Hourworth to start',
    body: 'Your events will appear here.',
  },
  denied: { kind: 'message', heading: 'Calendar access is off', body: 'Open Hourworth to turn it on.' },
  expired: { kind: 'message', heading: 'Open Hourworth to refresh', body: 'This widget is out of date.' },
  noEvents: { kind: 'message', heading: 'No upcoming events', body: 'Tap to plan your day.' },
} satisfies Record<string, WidgetMessage>;

/** Returns the dates for which a snapshot taken at `nowMs` has frames. */
export function getSnapshotDates(nowMs: number): DateRange {
  return createDateRange(toLocalDate(nowMs), SNAPSHOT_DAY_COUNT);
}

/** Returns the dates that the grids of a snapshot taken at `nowMs` draw. */
export function getSnapshotGridRange(nowMs: number, firstWeekday: FirstWeekday): DateRange {
  const { firstDate, lastDate } = getSnapshotDates(nowMs);
  const monthEnd = getMonthRange(lastDate).lastDate;
  const twoWeekEnd = getTwoWeekRange(lastDate, firstWeekday).lastDate;
  return getGridRange(
    {
      firstDate: getMonthRange(firstDate).firstDate,
      lastDate: monthEnd > twoWeekEnd ? monthEnd : twoWeekEnd,
    },
    firstWeekday,
  );
}

function getThemeCaption(view: CalendarView, date: LocalDate, input: SnapshotInput): string {
  const theme = findViewTheme(input.goalThemes, { view, date, firstWeekday: input.firstWeekday });
  return toWidgetText(theme?.text ?? '', MAX_CAPTION_LENGTH);
}

function buildMessageFrame(content: WidgetMessage, startMs: number): WidgetFrame {
  return { startMs, today: toLocalDate(startMs), title: 'Hourworth', caption: '', url: HOME_LINK, content };
}

function buildGridFrames({ view, getRange, formatTitle }: GridPeriod, input: SnapshotInput): WidgetFrame[] {
  const dates = getSnapshotDates(input.nowMs);
  const frames: WidgetFrame[] = [];
  for (const today of listDates(dates)) {
    const range = getRange(today);
    const previousFrame = frames.at(-1);
    const hasEvents = filterEventsByRange(input.events, range).length > 0;
    frames.push({
      startMs: Math.max(input.nowMs, toInstantMs(today)),
      today,
      title: formatTitle(range),
      caption: hasEvents ? getThemeCaption(view, today, input) : 'No events',
      url: buildDateLink(today),
      content:
        previousFrame && today !== range.firstDate ? previousFrame.content : buildWidgetGrid(range, input),
    });
  }
  return [...frames, buildMessageFrame(MESSAGES.expired, toInstantMs(dates.lastDate, MINUTES_PER_DAY))];
}

/** Starts a frame at each midnight and at the end of each listed event. */
function buildListFrames(input: SnapshotInput): WidgetFrame[] {
  const { nowMs, rate, formatters } = input;
  const expiryMs = toInstantMs(getSnapshotDates(nowMs).lastDate, MINUTES_PER_DAY);
  const pendingSpans = listPendingSpans(input.events, nowMs);
  const frames: WidgetFrame[] = [];
  let startMs = nowMs;
  while (startMs < expiryMs && frames.length < MAX_LIST_FRAME_COUNT) {
    const today = toLocalDate(startMs);
    const spans = pendingSpans.filter((span) => span.endMs > startMs).slice(0, UPCOMING_EVENT_COUNT);
    frames.push({
      startMs,
      today,
      title: 'Up next',
      caption: getThemeCaption('day', today, input),
      url: buildDateLink(today),
      content: spans.length > 0 ? buildWidgetList(spans, { today, rate, formatters }) : MESSAGES.noEvents,
    });
    startMs = Math.min(toInstantMs(today, MINUTES_PER_DAY), ...spans.map((span) => span.endMs));
  }
  return [...frames, buildMessageFrame(MESSAGES.expired, startMs)];
}

/** Computes every frame in advance, because a widget can read neither the calendar nor the database. */
export function buildWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const { access, nowMs, firstWeekday, formatters, createPalettes } = input;
  if (access !== 'granted') {
    const timeline = packFrames([buildMessageFrame(MESSAGES[access], nowMs)], createPalettes);
    return { upcoming: timeline, twoWeeks: timeline, month: timeline };
  }

  const twoWeeks: GridPeriod = {
    view: 'week',
    getRange: (date) => getTwoWeekRange(date, firstWeekday),
    formatTitle: formatters.formatDateRange,
  };
  const month: GridPeriod = {
    view: 'month',
    getRange: getMonthRange,
    formatTitle: (range) => formatMonth(range.firstDate),
  };
  return {
    upcoming: packFrames(buildListFrames(input), createPalettes),
    twoWeeks: packFrames(buildGridFrames(twoWeeks, input), createPalettes),
    month: packFrames(buildGridFrames(month, input), createPalettes),
  };
}
