import { openAppDatabase } from '@/database/database';
import { loadGoalThemes, saveGoalTheme } from '@/database/goalThemeRepository';

import { InMemoryDatabase } from '../../dev/standIns/inMemoryDatabase';

const LIFE_THEME = { scope: 'life', periodKey: 'life', text: 'Make things that last' };

let client;

function listTableNames() {
  return client
    .getAllSync("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB '__*' ORDER BY name")
    .map(({ name }) => name);
}

beforeEach(async () => {
  client = (await InMemoryDatabase.create()).asClient();
});

test('opening a new database creates its tables', async () => {
  await openAppDatabase(client);

  expect(listTableNames()).toEqual(
    expect.arrayContaining([
      'event_overlays',
      'folders',
      'goal_themes',
      'settings',
      'todo_checks',
      'todo_folders',
      'todos',
    ]),
  );
});

test('opening a database again keeps its rows', async () => {
  saveGoalTheme(await openAppDatabase(client), LIFE_THEME);

  expect(loadGoalThemes(await openAppDatabase(client))).toEqual([LIFE_THEME]);
});

test('a repeated write prepares no further native statement', async () => {
  const database = await openAppDatabase(client);
  saveGoalTheme(database, LIFE_THEME);
  const prepareSync = jest.spyOn(client, 'prepareSync');

  saveGoalTheme(database, { ...LIFE_THEME, text: 'Keep learning' });

  expect(prepareSync).not.toHaveBeenCalled();
});

test('foreign keys are enforced once the database is open', async () => {
  await openAppDatabase(client);

  expect(() =>
    client.execSync("INSERT INTO todo_folders (todo_id, folder_id) VALUES ('missing', 'missing')"),
  ).toThrow('FOREIGN KEY constraint failed');
});

test('a migration that fails rejects, and leaves the existing tables and rows as they were', async () => {
  client.execSync("CREATE TABLE todos (title); INSERT INTO todos VALUES ('Keep me')");

  await expect(openAppDatabase(client)).rejects.toThrow();

  expect(listTableNames()).toEqual(['todos']);
  expect(client.getAllSync('SELECT title FROM todos')).toEqual([{ title: 'Keep me' }]);
});

test('a migration that leaves a row without its parent rejects', async () => {
  client.execSync(`
    CREATE TABLE parents (id PRIMARY KEY);
    CREATE TABLE children (parent_id REFERENCES parents);
    INSERT INTO children VALUES ('missing');
  `);

  await expect(openAppDatabase(client)).rejects.toThrow('foreign_key_check must report no rows');
});

test('a row without its parent is still reported at the next start', async () => {
  client.execSync(`
    CREATE TABLE parents (id PRIMARY KEY);
    CREATE TABLE children (parent_id REFERENCES parents);
    INSERT INTO children VALUES ('missing');
  `);
  await Promise.allSettled([openAppDatabase(client)]);

  await expect(openAppDatabase(client)).rejects.toThrow('foreign_key_check must report no rows');
});
