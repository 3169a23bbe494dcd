import { buildEventLink } from '../appLink';
import { getEventDateRange, getOccurrenceReference } from '../calendarEvent';
import type { HourlyRate } from '../cost';
import { getShortWeekdayName } from '../dateFormat';
import type { Formatters } from '../formatters';
import { getDayOffset, getWeekday, toInstantMs, type LocalDate } from '../localDate';
import { DAYS_PER_WEEK, getMinuteOfDay, MINUTES_PER_DAY } from '../time';
import { getEventCost } from '../totals';
import { compareEvents, type VisibleEvent } from '../visibleEvent';
import type { WidgetList, WidgetRow } from './widgetSnapshot';
import { toWidgetText } from './widgetText';

export const UPCOMING_EVENT_COUNT = 5;
const MAX_TITLE_LENGTH = 48;

/** An event with the half-open range of instants that it occupies in the device zone. */
interface EventSpan {
  event: VisibleEvent;
  startMs: number;
  endMs: number;
}

interface ListOptions {
  today: LocalDate;
  rate: HourlyRate | null;
  formatters: Formatters;
}

function toSpan(event: VisibleEvent): EventSpan {
  return event.isAllDay
    ? { event, startMs: toInstantMs(event.firstDate), endMs: toInstantMs(event.lastDate, MINUTES_PER_DAY) }
    : { event, startMs: event.startMs, endMs: event.endMs };
}

/** Returns the events that have not ended at `nowMs`, in the order of their start. */
export function listPendingSpans(events: readonly VisibleEvent[], nowMs: number): EventSpan[] {
  return events
    .map(toSpan)
    .filter((span) => span.endMs > nowMs)
    .sort((left, right) => left.startMs - right.startMs || compareEvents(left.event, right.event));
}

/** A weekday name is unambiguous for the six days after today only. */
function formatDay(date: LocalDate, { today, formatters }: ListOptions): string {
  return getDayOffset(today, date) < DAYS_PER_WEEK
    ? getShortWeekdayName(getWeekday(date))
    : formatters.formatShortDate(date);
}

function formatTimeLabel({ event, startMs, endMs }: EventSpan, options: ListOptions): string {
  const { today, formatters } = options;
  const { firstDate, lastDate } = getEventDateRange(event);
  const isUnderway = firstDate < today || (event.isAllDay && firstDate === today);
  if (isUnderway && lastDate > today) return `Until ${formatDay(lastDate, options)}`;
  if (event.isAllDay) return isUnderway ? 'All day' : formatDay(firstDate, options);
  if (isUnderway) return `Until ${formatters.formatTime(getMinuteOfDay(endMs))}`;

  const startTime = formatters.formatTime(getMinuteOfDay(startMs));
  return firstDate === today ? startTime : `${formatDay(firstDate, options)} ${startTime}`;
}

function buildRow(span: EventSpan, options: ListOptions): WidgetRow {
  const { event } = span;
  const cost = getEventCost(event, options.rate);
  return {
    url: buildEventLink(getOccurrenceReference(event)),
    timeLabel: formatTimeLabel(span, options),
    title: toWidgetText(event.displayTitle, MAX_TITLE_LENGTH),
    costLabel: cost === null ? '' : options.formatters.formatMoney(cost),
    color: event.color,
  };
}

/** `spans` must not be empty. */
export function buildWidgetList(spans: readonly EventSpan[], options: ListOptions): WidgetList {
  const rows = spans.map((span) => buildRow(span, options));
  return {
    kind: 'list',
    rows,
    timeLabelLength: Math.max(...rows.map((row) => row.timeLabel.length)),
    costLabelLength: Math.max(...rows.map((row) => row.costLabel.length)),
  };
}
