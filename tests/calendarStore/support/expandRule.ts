/* A day-by-day RFC 5545 expansion for the simulated providers. It shares no code with the app's own. */
export const DAY_MS = 86_400_000;

const formats = new Map();
const wallClocks = new Map();

export function getDeviceZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the instant at which a UTC clock reads what a clock in `timeZone` reads at `instantMs`. */
export function toWallClockMs(instantMs, timeZone) {
  const key = `${timeZone} ${instantMs}`;
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
    );
  }
  if (!wallClocks.has(key)) {
    wallClocks.set(key, Date.parse(`${formats.get(timeZone).format(instantMs).replace(' ', 'T')}Z`));
  }
  return wallClocks.get(key);
}

export function fromWallClockMs(wallClockMs, timeZone) {
  const [earlier, later] = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (probeMs) => wallClockMs - (toWallClockMs(probeMs, timeZone) - probeMs),
  );
  const isOnlyLaterValid =
    toWallClockMs(earlier, timeZone) !== wallClockMs && toWallClockMs(later, timeZone) === wallClockMs;
  return isOnlyLaterValid ? later : earlier;
}

function matchesRule({ frequency, interval = 1, weekdays }, first, day) {
  const dayCount = Math.round((day - first) / DAY_MS);
  const monthCount =
    (day.getUTCFullYear() - first.getUTCFullYear()) * 12 + day.getUTCMonth() - first.getUTCMonth();
  const weekCount = Math.floor((dayCount + ((first.getUTCDay() + 6) % 7)) / 7);
  const isSameDayOfMonth = day.getUTCDate() === first.getUTCDate();
  switch (frequency) {
    case 'daily':
      return dayCount % interval === 0 && (weekdays?.includes(day.getUTCDay()) ?? true);
    case 'weekly':
      return weekCount % interval === 0 && (weekdays ?? [first.getUTCDay()]).includes(day.getUTCDay());
    case 'monthly':
      return isSameDayOfMonth && monthCount % interval === 0;
    case 'yearly':
      return isSameDayOfMonth && monthCount % (12 * interval) === 0;
  }
}

/** `rule` has the library's fields, plus `weekdays` for BYDAY. Returns the starts up to `limitMs`. */
export function expandRule({ startMs, timeZone, rule }, limitMs) {
  const lastMs = Math.min(limitMs, rule.endDate ? Date.parse(rule.endDate) : Infinity);
  const first = new Date(toWallClockMs(startMs, timeZone));
  const starts = [startMs];
  for (let dayMs = first.getTime() + DAY_MS; dayMs < lastMs + DAY_MS; dayMs += DAY_MS) {
    if (starts.length >= (rule.occurrence ?? Infinity)) {
      break;
    }
    if (matchesRule(rule, first, new Date(dayMs))) {
      starts.push(fromWallClockMs(dayMs, timeZone));
    }
  }
  return starts.filter((instantMs) => instantMs <= lastMs);
}
