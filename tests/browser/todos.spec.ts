import { expect, test } from './support/fixtures';
import { openPreview, restartPreview } from './support/preview';
import { createTouchscreen, dragTouch, getCenter, HOLD_MS } from './support/touch';

const HEALTH_TITLES = ['Book the dentist', 'Evening routine', 'Stretch', 'Long run'];

/** A row's accessible name is its title, then its details after a comma. */
function getRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) });
}

function getCheckbox(page, title) {
  return page.getByRole('checkbox', { name: title, exact: true });
}

/** The list recycles its cells, so the order of the elements is not the order on screen. */
function listRowTitles(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

async function openTodos(page, options = {}) {
  await openPreview(page, options);
  await page.getByRole('tab', { name: 'Todos' }).tap();
}

async function openHealthList(page) {
  await openTodos(page, { scenario: 'demo' });
  await getRow(page, 'Health').tap();
  await expect.poll(() => listRowTitles(page)).toEqual(HEALTH_TITLES);
}

async function swipeRowLeft(page, title) {
  const { x, y } = await getCenter(getRow(page, title));
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press({ x, y });
  await touchscreen.moveTo({ x: x - 160, y });
  // Chromium swallows a tap that follows a fling, so the finger rests before it lifts.
  await page.waitForTimeout(HOLD_MS);
  await touchscreen.release();
}

async function addHabit(page, { title, repeat, startDate }) {
  await getRow(page, 'Add todo').tap();
  await page.getByLabel('Title').fill(title);
  await getRow(page, 'Repeat').tap();
  await page.getByRole('radio', { name: repeat }).tap();
  await getRow(page, 'Starts').tap();
  await page.getByLabel('Date', { exact: true }).fill(startDate);
  await getRow(page, 'Done').tap();
  await getRow(page, 'Save').tap();
}

test('acceptance 7: unchecking today leaves yesterday checked, with a streak of 1', async ({ page }) => {
  await openTodos(page);
  await addHabit(page, { title: 'Stretch', repeat: 'Every day', startDate: '2027-01-01' });
  await getRow(page, 'All').tap();
  await getRow(page, 'Previous day').tap();
  await getCheckbox(page, 'Stretch').tap();
  await getRow(page, 'Next day').tap();
  await getCheckbox(page, 'Stretch').tap();

  await getCheckbox(page, 'Stretch').tap();

  await expect(getCheckbox(page, 'Stretch')).not.toBeChecked();
  await expect(getRow(page, 'Stretch')).toHaveAccessibleName('Stretch, Every day, streak of 1');
  await getRow(page, 'Previous day').tap();
  await expect(getCheckbox(page, 'Stretch')).toBeChecked();
});

test('acceptance 8: a month-end todo is due on February 28 and not on February 27', async ({ page }) => {
  await openTodos(page, { now: '2026-02-27T09:00' });
  await addHabit(page, { title: 'Pay rent', repeat: 'Last day of the month', startDate: '2026-01-31' });

  await getRow(page, 'Today').tap();

  await expect(page.getByText('Nothing due')).toBeVisible();
  await getRow(page, 'Next day').tap();
  await expect(getCheckbox(page, 'Pay rent')).toBeEnabled();
});

test('acceptance 11: with calendar access denied, the banner shows and todos work', async ({ page }) => {
  await openPreview(page, { scenario: 'denied' });
  await expect(page.getByText('Calendar access is off')).toBeVisible();

  await page.getByRole('tab', { name: 'Todos' }).tap();
  await getRow(page, 'Add todo').tap();
  await page.getByLabel('Title').fill('Buy milk');
  await getRow(page, 'Save').tap();
  await getCheckbox(page, 'Buy milk').tap();

  await expect(getCheckbox(page, 'Buy milk')).toBeChecked();
});

test('a long list stays virtualized while the editor covers it', async ({ page }) => {
  await openPreview(page, { scenario: 'large' });
  await page.getByRole('tab', { name: 'Todos' }).tap();
  await getRow(page, 'All').tap();

  await getRow(page, 'Task \\d+').first().tap();
  await getRow(page, 'Cancel').tap();

  await expect(getRow(page, 'Next day')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('a swiped row can be deleted and brought back', async ({ page }) => {
  await openHealthList(page);

  await swipeRowLeft(page, 'Book the dentist');
  await getRow(page, 'Delete').tap();

  await expect.poll(() => listRowTitles(page)).toEqual(['Evening routine', 'Stretch', 'Long run']);
  await getRow(page, 'Undo').tap();
  await expect.poll(() => listRowTitles(page)).toEqual(HEALTH_TITLES);
});

test('a swiped habit can be skipped', async ({ page }) => {
  await openHealthList(page);

  await swipeRowLeft(page, 'Stretch');
  await getRow(page, 'Skip this day').tap();

  await expect(getRow(page, 'Stretch')).toHaveAccessibleName('Stretch, Skipped · Every day, streak of 33');
});

test('a row dragged by its handle keeps its new position after a restart', async ({ page }) => {
  await openHealthList(page);
  const from = await getCenter(page.getByTestId('drag-handle-stretch'));
  const to = await getCenter(page.getByTestId('drag-handle-dentist'));

  await dragTouch(page, { from, to });

  await expect(getRow(page, 'Manual order')).toBeVisible();
  await restartPreview(page);
  await page.getByRole('tab', { name: 'Todos' }).tap();
  await getRow(page, 'Health').tap();
  await expect
    .poll(() => listRowTitles(page))
    .toEqual(['Stretch', 'Book the dentist', 'Evening routine', 'Long run']);
});

test('a row held at the bottom edge scrolls the list and drops at its end', async ({ page }) => {
  await openTodos(page, { scenario: 'demo' });
  await getRow(page, 'All').tap();
  const from = await getCenter(page.getByTestId('drag-handle-invoice'));
  const touchscreen = await createTouchscreen(page);

  await touchscreen.press(from);
  await touchscreen.moveTo({ x: from.x, y: page.viewportSize().height - 20 });
  await expect(page.getByText('Not due on this day')).toBeInViewport({ ratio: 1 });
  await touchscreen.release();

  await expect
    .poll(async () => (await listRowTitles(page)).join())
    .toContain('Fix the bike light,Send the invoice');
});
