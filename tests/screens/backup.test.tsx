import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { readBackupContents } from '@/database/backupRepository';

import { seedTodos } from '../../dev/sampleData/todos';
import { buildBackupText } from '../support/backupFixture';
import { press } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const BACKUP_ROW_NAME = /^Backup and restore/;

/** The phone starts with one todo. `readContents` reads what its database holds. */
async function openSettings(settings = {}) {
  let readContents;
  const standIns = await renderApp({
    settings,
    seedDatabase: (database) => {
      seedTodos(database, [{ id: 'milk', title: 'Buy milk', dueDate: '2027-01-13' }]);
      readContents = () => readBackupContents(database);
    },
  });
  await press('Settings', 'tab');
  return { ...standIns, readContents };
}

async function openBackupScreen() {
  const app = await openSettings();
  await press(BACKUP_ROW_NAME);
  return app;
}

async function pickFile(app, overrides = {}) {
  app.fileSharing.pickedFile = { byteCount: 5000, readText: async () => buildBackupText(), ...overrides };
  await press(/^Restore from a file/);
}

async function restoreFixture(app) {
  await pickFile(app);
  await press('Replace with backup');
}

test('a double tap on Save a backup shares one dated file with the todos', async () => {
  const app = await openBackupScreen();
  const button = screen.getByRole('button', { name: 'Save a backup' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(app.fileSharing.sharedFiles).toEqual([
    { fileName: 'hourworth-backup-2027-01-13.json', text: expect.stringContaining('"title":"Buy milk"') },
  ]);
});

test('Settings shows the date of the last backup after a restart', async () => {
  const app = await openBackupScreen();
  await press('Save a backup');

  await restartApp(app);
  await press('Settings', 'tab');

  expect(screen.getByText('Last backup Jan 13, 2027')).toBeOnTheScreen();
});

test('Settings marks a backup that is over 30 days old', async () => {
  await openSettings({ lastBackupMs: Date.parse('2026-12-13T12:00') });

  expect(screen.getByText('Dec 13, 2026 · Over 30 days old')).toBeOnTheScreen();
});

test('a failed share does not count as a backup', async () => {
  const app = await openBackupScreen();
  jest.spyOn(app.fileSharing, 'shareJsonFile').mockRejectedValue(new Error('disk full'));

  await press('Save a backup');

  expect(screen.getByText(/^Couldn’t make the backup/)).toBeOnTheScreen();
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test('a chosen backup shows what it holds before anything changes', async () => {
  const app = await openBackupScreen();
  const contents = app.readContents();

  await pickFile(app);

  expect(screen.getByText(/^Made on Jan 12, 2027 at 6:30 PM/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Todos: 1 now, 4 after')).toBeOnTheScreen();
  expect(app.readContents()).toEqual(contents);
});

test('progress shows while the file is being read', async () => {
  const app = await openBackupScreen();

  await pickFile(app, { readText: () => new Promise(() => {}) });

  expect(screen.getByText('Checking the file…')).toBeOnTheScreen();
});

test('the restored date format applies without a restart', async () => {
  const app = await openBackupScreen();
  await press('Save a backup');

  await restoreFixture(app);

  expect(screen.getByText(/^Made on 13 Jan 2027/)).toBeOnTheScreen();
});

test('the restored themes show without a restart', async () => {
  await restoreFixture(await openBackupScreen());

  await press('Back');
  await press(/^Themes/);

  expect(screen.getByDisplayValue('One thing at a time')).toBeOnTheScreen();
});

test('the restored todos show without a restart', async () => {
  await restoreFixture(await openBackupScreen());

  await press('Back');
  await press('Todos', 'tab');

  expect(screen.getByRole('checkbox', { name: 'Stretch' })).toBeOnTheScreen();
});

test('restored reminders ask for permission and are scheduled', async () => {
  const app = await openBackupScreen();

  await restoreFixture(app);
  await advanceTime(2000);

  expect(app.notifications.scheduled[0]).toMatchObject({
    title: 'Stretch',
    fireAtMs: Date.parse('2027-01-14T07:30'),
  });
});

test.each([
  ['in the toast', ['Undo']],
  ['on the screen', [/^Undo the restore/, 'Bring back earlier data']],
])('Undo %s brings back what was replaced', async (_description, buttonNames) => {
  const app = await openBackupScreen();
  const contents = app.readContents();
  await restoreFixture(app);

  for (const name of buttonNames) await press(name);

  expect(screen.getByText('Your earlier data is back')).toBeOnTheScreen();
  expect(app.readContents()).toEqual(contents);
});

test.each([
  [
    'a newer',
    { readText: async () => buildBackupText((file) => (file.version = 2)) },
    /from a newer version/,
  ],
  ['an oversized', { byteCount: 80_000_000, readText: () => new Promise(() => {}) }, /^This file is 80 MB/],
  ['an unreadable', { readText: () => Promise.reject(new Error('offline')) }, /^Couldn’t read that file/],
])('%s file gets a message and changes nothing', async (_description, file, expectedMessage) => {
  const app = await openBackupScreen();
  const contents = app.readContents();

  await pickFile(app, file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.readContents()).toEqual(contents);
});

test('a restore that cannot be written says so and offers no Undo', async () => {
  const app = await openBackupScreen();
  app.inMemoryDatabase.shouldFailWrites = true;

  await restoreFixture(app);

  expect(screen.getByText('Couldn’t restore the backup. Nothing was changed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
});

test('the Privacy page says what the system backup includes', async () => {
  await openSettings();

  await press(/^Privacy/);

  expect(
    screen.getByText(
      Platform.select({ ios: 'Backups of your iPhone', android: 'Not in your Google backup' }),
    ),
  ).toBeOnTheScreen();
});
