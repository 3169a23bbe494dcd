import type { LocalDate } from '../localDate';

/** Returns the index of the first of the ascending `dates` that is not before `date`. */
function findLowerBound(dates: readonly LocalDate[], date: LocalDate): number {
  let lowIndex = 0;
  let highIndex = dates.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((dates[middleIndex] ?? date) < date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function includesDate(dates: readonly LocalDate[], date: LocalDate): boolean {
  return dates[findLowerBound(dates, date)] === date;
}

/** Returns the ascending `dates` with or without `date`. */
export function setDateIncluded(
  dates: readonly LocalDate[],
  date: LocalDate,
  isIncluded: boolean,
): readonly LocalDate[] {
  if (includesDate(dates, date) === isIncluded) return dates;
  const index = findLowerBound(dates, date);
  return isIncluded ? dates.toSpliced(index, 0, date) : dates.toSpliced(index, 1);
}
