import { groupBy } from '../groupBy';
import { findNextOrLastOccurrence } from '../occurrenceChoice';
import type { Total } from '../totals';
import { sumTotals } from '../totalSum';
import type { EventEntry } from './eventIndex';
import { matchesAllTerms } from './textMatch';

/** A single event, or a series represented by its next occurrence or else its last. */
export interface EventResult {
  type: 'event';
  entry: EventEntry;
  /** The matching occurrences that the result stands for. */
  occurrences: readonly EventEntry[];
}

export interface MatchTotals {
  occurrenceCount: number;
  planned: Total;
  /** The part of `planned` from the occurrences that have ended; `upcoming` is the rest. */
  past: Total;
  upcoming: Total;
  tracked: Total;
}

export interface EventMatches {
  /** The soonest first. An event in progress is upcoming. */
  upcoming: EventResult[];
  /** The most recent first. */
  past: EventResult[];
  totals: MatchTotals;
}

function sumPlanned(entries: readonly EventEntry[]): Total {
  return sumTotals(entries.map(({ planned }) => planned));
}

function collapseSeries(matches: readonly EventEntry[], nowMs: number): EventResult[] {
  const recurringMatches = matches.filter(({ event }) => event.isRecurring);
  const seriesByEntry = new Map<EventEntry, EventEntry[]>();
  for (const occurrences of groupBy(recurringMatches, ({ event }) => event.seriesId).values()) {
    seriesByEntry.set(findNextOrLastOccurrence(occurrences, nowMs), occurrences);
  }
  return matches
    .filter((entry) => !entry.event.isRecurring || seriesByEntry.has(entry))
    .map((entry) => ({ type: 'event', entry, occurrences: seriesByEntry.get(entry) ?? [entry] }));
}

/** `entries` must be in order of start. */
export function searchEvents(
  entries: readonly EventEntry[],
  terms: readonly string[],
  nowMs: number,
): EventMatches {
  const matches = entries.filter((entry) => matchesAllTerms(entry.foldedText, terms));
  const results = collapseSeries(matches, nowMs);
  const past = sumPlanned(matches.filter(({ endMs }) => endMs <= nowMs));
  const upcoming = sumPlanned(matches.filter(({ endMs }) => endMs > nowMs));
  return {
    upcoming: results.filter(({ entry }) => entry.endMs > nowMs),
    past: results.filter(({ entry }) => entry.endMs <= nowMs).reverse(),
    totals: {
      occurrenceCount: matches.length,
      planned: sumTotals([past, upcoming]),
      past,
      upcoming,
      tracked: sumTotals(matches.map(({ tracked }) => tracked)),
    },
  };
}

/** Returns the time of all occurrences of `result`, whether planned or tracked. */
export function getResultTotal({ occurrences }: EventResult): Total {
  return sumTotals(occurrences.flatMap(({ planned, tracked }) => [planned, tracked]));
}
