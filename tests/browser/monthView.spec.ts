import { expect, test } from './support/fixtures';
import { openPreview, restartPreview } from './support/preview';
import { createTouchscreen, dragTouch, getCenter } from './support/touch';

function openMonth(page) {
  return openPreview(page, { settings: { lastView: 'month' } });
}

function getCells(page) {
  return page.getByRole('button', { name: /^\w+day, \w{3} \d+/ });
}

function getCell(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}\\b`) });
}

function getDivider(page) {
  return page.getByRole('slider', { name: 'Weeks shown' });
}

test('acceptance 6: the divider at its minimum shows one week, also after a restart', async ({ page }) => {
  await openMonth(page);
  const from = await getCenter(getDivider(page));

  await dragTouch(page, { from, to: { x: from.x, y: 100 } });
  await expect(getCells(page)).toHaveCount(7);

  await restartPreview(page);
  await expect(getCells(page)).toHaveCount(7);
  await expect(getCell(page, 'Wednesday, Jan 13')).toBeInViewport();
});

test('the selected date stays above the divider during a drag', async ({ page }) => {
  await openMonth(page);
  const selectedCell = getCell(page, 'Thursday, Jan 28');
  await selectedCell.tap();
  const from = await getCenter(getDivider(page));
  const touchscreen = await createTouchscreen(page);

  await touchscreen.press(from);
  await touchscreen.moveTo({ x: from.x, y: 100 });

  await expect(page.getByText('1 week', { exact: true })).toBeVisible();
  await expect(selectedCell).toBeInViewport({ ratio: 0.9 });
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await openMonth(page);
  const from = await getCenter(getCell(page, 'Sunday, Jan 17'));

  await dragTouch(page, { from, to: { x: 40, y: from.y } });

  await expect(getCell(page, 'Monday, Feb 15')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('heading', { name: 'Saturday, Feb 13' })).toBeVisible();
});

test('a double tap opens the day view of its date', async ({ page }) => {
  await openMonth(page);
  const { x, y } = await getCenter(getCell(page, 'Thursday, Jan 14'));

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('radio', { name: 'Day', exact: true })).toBeChecked();
  await expect(page.getByText('Thu, Jan 14')).toBeVisible();
});
