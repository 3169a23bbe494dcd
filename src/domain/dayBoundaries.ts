import { toInstantMs, type LocalDate } from './localDate';
import { MINUTES_PER_DAY } from './time';

/** The half-open range of instants of one date, which lasts 23 to 25 hours. */
export interface DayBoundary {
  startMs: number;
  endMs: number;
}

export function getDayBoundaries(dates: readonly LocalDate[]): DayBoundary[] {
  return dates.map((date) => ({ startMs: toInstantMs(date), endMs: toInstantMs(date, MINUTES_PER_DAY) }));
}

/** Returns the index of the first day that ends after `instantMs`, or `boundaries.length` if none does. */
export function findDayIndex(boundaries: readonly DayBoundary[], instantMs: number): number {
  let lowIndex = 0;
  let highIndex = boundaries.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((boundaries[middleIndex] as DayBoundary).endMs <= instantMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
