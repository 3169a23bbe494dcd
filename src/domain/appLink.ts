import type { OccurrenceReference } from './calendarEvent';
import { isDateInRange, isLocalDate, toLocalDate, type DateRange, type LocalDate } from './localDate';

export type AppLink =
  | { kind: 'date'; date: LocalDate }
  | { kind: 'event'; reference: OccurrenceReference }
  | { kind: 'todo'; todoId: string }
  | { kind: 'malformed' };

/** Opens the app where the user left it. Every other link starts with it. */
export const HOME_LINK = 'hourworth://';

const LINK_PATH_PATTERN = /^hourworth:([^?#]*)/i;
const EPOCH_MS_PATTERN = /^-?\d{1,14}$/;
/** A development build launches the app with a link of its own under this host. */
const DEVELOPMENT_CLIENT_HOST = 'expo-development-client';
const MAX_LINK_LENGTH = 2_000;
/** Leaves room to page in both directions within four-digit years. */
const LINKABLE_DATES: DateRange = { firstDate: '1900-01-01', lastDate: '2999-12-31' };
const MALFORMED_LINK: AppLink = { kind: 'malformed' };

export function buildDateLink(date: LocalDate): string {
  return `${HOME_LINK}date/${date}`;
}

export function buildEventLink({ eventId, start }: OccurrenceReference): string {
  return `${HOME_LINK}event/${encodeURIComponent(eventId)}/${start}`;
}

export function buildTodoLink(todoId: string): string {
  return `${HOME_LINK}todo/${encodeURIComponent(todoId)}`;
}

function isLinkableDate(text: string): boolean {
  return isLocalDate(text) && isDateInRange(text, LINKABLE_DATES);
}

function parseStart(text: string): OccurrenceReference['start'] | null {
  if (isLinkableDate(text)) return text;
  return EPOCH_MS_PATTERN.test(text) && isLinkableDate(toLocalDate(Number(text))) ? Number(text) : null;
}

/** Returns null when a segment has an invalid percent escape. */
function decodeSegments(segments: string[]): string[] | null {
  try {
    return segments.map(decodeURIComponent);
  } catch {
    return null;
  }
}

function parseTarget(host: string, parameters: string[]): AppLink {
  const [first = '', second = ''] = parameters;
  if (host === 'date' && parameters.length === 1 && isLinkableDate(first))
    return { kind: 'date', date: first };
  if (host === 'todo' && parameters.length === 1) return { kind: 'todo', todoId: first };
  const start = host === 'event' && parameters.length === 2 ? parseStart(second) : null;
  return start === null ? MALFORMED_LINK : { kind: 'event', reference: { eventId: first, start } };
}

/** Returns null for a `url` that only launches the app: a bare one, or one that is addressed to other code. */
export function parseAppLink(url: string): AppLink | null {
  const path = LINK_PATH_PATTERN.exec(url.trim())?.[1] ?? '';
  if (path.length > MAX_LINK_LENGTH) return MALFORMED_LINK;
  const [host, ...segments] = path.split('/').filter((segment) => segment !== '');
  if (host === undefined || host === DEVELOPMENT_CLIENT_HOST) return null;
  const parameters = decodeSegments(segments);
  return parameters ? parseTarget(host.toLowerCase(), parameters) : MALFORMED_LINK;
}
