import fc from 'fast-check';

import { CURRENCY_CODES } from '@/domain/cost';
import { createDateRange, FIRST_WEEKDAYS, listDates } from '@/domain/localDate';
import { getPeriodKey, PERIOD_SCOPES } from '@/domain/periodKey';
import { ACCENT_NAMES, CALENDAR_VIEWS, DATE_FORMATS } from '@/domain/settings';
import { RECURRENCE_TYPES } from '@/domain/todoRecurrence';

const DATES = listDates(createDateRange('2027-12-20', 80));
const MAX_NODE_COUNT = 9;

const dateArbitrary = fc.constantFrom(...DATES);
const instantArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 12 }),
  fc.constantFrom('"quoted" \\', "'); --", 'null', '007', '[1]', 'a\r\nb', 'a\uFFFDb', '\\\uFFFD', '%_'),
);
/** The editors trim a one-line value and replace its line breaks. */
const lineArbitrary = textArbitrary.map((text) => text.replace(/[\r\n]/g, ' ').trim()).filter(Boolean);

const settingsArbitrary = fc.record({
  hourlyValueHundredths: fc.nat(10_000_000),
  currency: fc.constantFrom(...CURRENCY_CODES),
  showCost: fc.boolean(),
  orientation: fc.constantFrom('vertical', 'horizontal'),
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  use24h: fc.boolean(),
  firstWeekday: fc.constantFrom(...FIRST_WEEKDAYS),
  density: fc.constantFrom('compact', 'normal', 'comfortable'),
  showWeekNumbers: fc.boolean(),
  highlightToday: fc.boolean(),
  showTodosOnCalendar: fc.boolean(),
  monthWeeks: fc.integer({ min: 1, max: 6 }),
  hourHeight: fc.integer({ min: 24, max: 240 }),
  lastView: fc.constantFrom(...CALENDAR_VIEWS),
  defaultReminderMinutes: fc.option(fc.nat(40_320)),
  appearance: fc.constantFrom('system', 'light', 'dark'),
  accent: fc.constantFrom(...ACCENT_NAMES),
  companionLinkTemplate: fc.constantFrom(null, 'tracker://new?start={start}&end={end}'),
  manuallySortedListIds: fc.subarray(['today', 'folder-0']),
});

/** Pairs ascending dates into periods; an odd last date starts the open period. */
const periodsArbitrary = fc
  .tuple(
    fc.subarray(DATES, { maxLength: 5 }),
    fc.constantFrom(...RECURRENCE_TYPES),
    fc.subarray([0, 3, 6], { minLength: 1 }),
  )
  .map(([dates, type, weekdays]) =>
    dates.flatMap((firstDate, index) =>
      index % 2 === 0
        ? { type, weekdays, startDate: dates[0], firstDate, lastDate: dates[index + 1] ?? null }
        : [],
    ),
  );

const todoArbitrary = fc.record({
  title: lineArbitrary,
  notes: textArbitrary,
  priority: fc.nat(3),
  dueDate: fc.option(dateArbitrary),
  recurrencePeriods: periodsArbitrary,
  isStopped: fc.boolean(),
  completedDate: fc.option(dateArbitrary),
  reminderMinute: fc.option(fc.nat(1439)),
  createdAt: instantArbitrary,
  updatedAt: instantArbitrary,
  parentOffset: fc.option(fc.integer({ min: 2, max: 3 })),
  folderIndexes: fc.subarray([0, 1, 2]),
  historyDates: fc.subarray(DATES, { maxLength: 10 }),
});

const folderArbitrary = fc.record({
  name: lineArbitrary,
  parentOffset: fc.option(fc.integer({ min: 2, max: 3 })),
});

const themeArbitrary = fc
  .tuple(fc.constantFrom(...PERIOD_SCOPES), dateArbitrary, lineArbitrary)
  .map(([scope, date, text]) => ({ scope, periodKey: getPeriodKey(scope, date, 'mon'), text }));

/** A parent comes two or three nodes after its child, so the deepest tree has five levels. */
function buildTree(prefix, nodes) {
  return nodes.map(({ parentOffset, ...node }, index) => ({
    ...node,
    id: `${prefix}-${index}`,
    parentId: parentOffset && nodes[index + parentOffset] ? `${prefix}-${index + parentOffset}` : null,
    sortIndex: index,
  }));
}

/** Valid `BackupContents`, in the order in which the database lists them. */
export const backupContentsArbitrary = fc
  .record({
    settings: settingsArbitrary,
    folders: fc.array(folderArbitrary, { maxLength: MAX_NODE_COUNT }),
    todos: fc.array(todoArbitrary, { maxLength: MAX_NODE_COUNT }),
    themes: fc.uniqueArray(themeArbitrary, { selector: (theme) => theme.periodKey }),
  })
  .map(({ settings, themes, ...nodes }) => {
    const folders = buildTree('folder', nodes.folders);
    const todos = buildTree('todo', nodes.todos);
    const history = todos.flatMap(({ id, historyDates }) =>
      historyDates.map((date) => ({ todoId: id, date })),
    );
    return {
      settings,
      folders,
      todos: todos.map(({ folderIndexes, historyDates, ...todo }) => ({
        ...todo,
        isStopped: todo.isStopped && todo.recurrencePeriods.at(-1)?.lastDate !== null,
        folderIds: folderIndexes.flatMap((index) => folders[index]?.id ?? []),
      })),
      checks: history
        .filter((_, index) => index % 3 > 0)
        .map((row) => ({ ...row, checkedAt: `${row.date}T08:00:00.000Z` })),
      skips: history.filter((_, index) => index % 3 === 0),
      themes: themes.sort((left, right) => (left.periodKey < right.periodKey ? -1 : 1)),
    };
  });
