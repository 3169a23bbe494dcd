/** Returns the first of the non-empty `occurrences` that has not ended by `nowMs`, or else the last one. */
export function findNextOrLastOccurrence<Occurrence extends { startMs: number; endMs: number }>(
  occurrences: readonly Occurrence[],
  nowMs: number,
): Occurrence {
  const upcoming = occurrences.filter(({ endMs }) => endMs > nowMs);
  return upcoming.length > 0
    ? upcoming.reduce((first, next) => (next.startMs < first.startMs ? next : first))
    : occurrences.reduce((last, next) => (next.startMs > last.startMs ? next : last));
}
