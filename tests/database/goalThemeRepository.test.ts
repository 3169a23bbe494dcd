import { openAppDatabase } from '@/database/database';
import { loadGoalThemes, replaceGoalThemes, saveGoalTheme } from '@/database/goalThemeRepository';

import { InMemoryDatabase } from '../../dev/standIns/inMemoryDatabase';

const WEEK_THEME = { scope: 'week', periodKey: '2027-W02', text: 'Finish Sam\'s "draft" 🌱' };
const NEXT_WEEK_THEME = { scope: 'week', periodKey: '2027-W03', text: 'Rest' };

let database;

beforeEach(async () => {
  database = await openAppDatabase((await InMemoryDatabase.create()).asClient());
  saveGoalTheme(database, WEEK_THEME);
});

test('each period keeps its own theme', () => {
  saveGoalTheme(database, NEXT_WEEK_THEME);

  expect(loadGoalThemes(database)).toEqual([WEEK_THEME, NEXT_WEEK_THEME]);
});

test('saving a period again replaces its text', () => {
  saveGoalTheme(database, { ...WEEK_THEME, text: 'Edit' });

  expect(loadGoalThemes(database)).toEqual([{ ...WEEK_THEME, text: 'Edit' }]);
});

test('an empty text deletes only the theme of its period', () => {
  saveGoalTheme(database, NEXT_WEEK_THEME);

  saveGoalTheme(database, { ...WEEK_THEME, text: '' });

  expect(loadGoalThemes(database)).toEqual([NEXT_WEEK_THEME]);
});

test('a text over the limit is rejected', () => {
  expect(() => saveGoalTheme(database, { ...WEEK_THEME, text: 'a'.repeat(301) })).toThrow(
    'text must have at most 300 code points, received 301',
  );
});

test('replacing removes the themes that are not listed', () => {
  database.transaction((transaction) => replaceGoalThemes(transaction, [NEXT_WEEK_THEME]));

  expect(loadGoalThemes(database)).toEqual([NEXT_WEEK_THEME]);
});

test('a replacement that fails keeps the previous themes', () => {
  const replaceWithDuplicates = () =>
    database.transaction((transaction) => replaceGoalThemes(transaction, [NEXT_WEEK_THEME, NEXT_WEEK_THEME]));

  expect(replaceWithDuplicates).toThrow();
  expect(loadGoalThemes(database)).toEqual([WEEK_THEME]);
});
