import fc from 'fast-check';

import { readBackupContents, replaceBackupContents } from '@/database/backupRepository';
import { openAppDatabase } from '@/database/database';
import { loadEventColors } from '@/database/overlayRepository';
import { loadSettings, saveSettings } from '@/database/settingsRepository';
import { readTodoSnapshot } from '@/database/todoQueries';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { calculateStreak } from '@/domain/todos/streak';

import { seedLargeTodos } from '../../dev/sampleData/todos';
import { InMemoryDatabase } from '../../dev/standIns/inMemoryDatabase';
import { backupContentsArbitrary } from '../support/backupArbitrary';
import { readFixture } from '../support/backupFixture';

const LOCALE = {
  languageTag: 'en-US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  firstWeekday: 'mon',
};
const EXPORTED_MS = Date.parse('2027-01-13T16:20:00Z');

async function openDatabase(bytes = undefined) {
  const database = await openAppDatabase((await InMemoryDatabase.create(bytes)).asClient());
  loadSettings(database, LOCALE);
  return database;
}

function exportText(database) {
  return serializeBackup({ exportedMs: EXPORTED_MS, contents: readBackupContents(database) });
}

function restoreText(database, text) {
  const { backup, error } = parseBackup(text);
  expect(error).toBeUndefined();
  replaceBackupContents(database, backup.contents);
}

async function openRestoredFixture() {
  const database = await openDatabase();
  restoreText(database, readFixture('backup-v1.json').toString());
  return database;
}

test('export then restore is the identity, whatever the target held', async () => {
  const [source, target] = [await openDatabase(), await openDatabase()];

  fc.assert(
    fc.property(backupContentsArbitrary, (contents) => {
      replaceBackupContents(source, contents);

      restoreText(target, Buffer.from(exportText(source)).toString());

      expect(readBackupContents(target)).toEqual(contents);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('five years of 50 habits survive export and restore', async () => {
  const [source, target] = [await openDatabase(), await openDatabase()];
  seedLargeTodos(source, '2027-01-13');
  const text = exportText(source);

  restoreText(target, text);

  expect(readBackupContents(target).checks.length).toBeGreaterThan(80_000);
  // A failing `toBe` would print a diff of several megabytes.
  expect(exportText(target) === text).toBe(true);
});

test('the file holds no device-specific id', async () => {
  const database = await openDatabase(readFixture('database-v1.sqlite'));

  expect(exportText(database)).not.toMatch(/device-calendar|device-event/);
});

test('a restore keeps the device-specific settings', async () => {
  const database = await openDatabase();
  const deviceSettings = {
    hiddenCalendarIds: ['7'],
    calendarRoles: { 9: 'tracked' },
    hasCompletedOnboarding: true,
  };
  saveSettings(database, deviceSettings);

  restoreText(database, readFixture('backup-v1.json').toString());

  expect(loadSettings(database, LOCALE)).toMatchObject(deviceSettings);
});

test('a restore that fails at its last write changes nothing', async () => {
  const database = await openRestoredFixture();
  const contents = readBackupContents(database);
  const settings = { ...contents.settings, currency: null };

  expect(() =>
    replaceBackupContents(database, { folders: [], todos: [], checks: [], skips: [], themes: [], settings }),
  ).toThrow();

  expect(readBackupContents(database)).toEqual(contents);
});

describe.each([
  ['backup file', openRestoredFixture],
  ['database', () => openDatabase(readFixture('database-v1.sqlite'))],
])('the version 1 %s', (_description, openFixture) => {
  test('keeps its todos, their nesting and their folders', async () => {
    const { todos, folders } = readTodoSnapshot(await openFixture());
    const [health, mornings, travel] = folders;

    expect(folders).toMatchObject([
      { name: 'Health' },
      { name: 'Mornings', parentId: health.id },
      { name: 'Travel' },
    ]);
    expect(todos).toMatchObject([
      { title: 'Stretch', reminderMinute: 450, folderIds: [health.id, mornings.id] },
      { title: 'Plan the trip to Zürich 🚆', priority: 3, dueDate: '2027-01-20', folderIds: [travel.id] },
      { title: 'Renew passport', parentId: todos[1].id, completedDate: '2027-01-11' },
      { title: 'Cold shower', isStopped: true, checkedDates: ['2027-01-01', '2027-01-04'] },
    ]);
  });

  test('keeps a streak across a skip and a change of recurrence', async () => {
    const [stretch] = readTodoSnapshot(await openFixture()).todos;

    expect(calculateStreak(stretch, '2027-01-13')).toBe(6);
  });

  test('keeps its themes', async () => {
    expect(readBackupContents(await openFixture()).themes).toEqual([
      { scope: 'year', periodKey: '2027', text: 'Make room for deep work' },
      { scope: 'month', periodKey: '2027-01', text: 'Build the morning routine' },
      { scope: 'day', periodKey: '2027-01-13', text: 'One thing at a time' },
      { scope: 'week', periodKey: '2027-W02', text: 'Book the trip' },
      { scope: 'life', periodKey: 'life', text: 'Stay curious' },
    ]);
  });

  test('keeps its settings', async () => {
    expect(loadSettings(await openFixture(), LOCALE)).toMatchObject(
      JSON.parse(readFixture('backup-v1.json')).settings,
    );
  });
});

test('the version 1 database keeps its event colors', async () => {
  const database = await openDatabase(readFixture('database-v1.sqlite'));

  expect(loadEventColors(database)).toEqual(new Map([['device-event-1', '#2563EB']]));
});
