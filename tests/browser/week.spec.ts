import { expect, test } from './support/fixtures';
import { openPreview, readStoredEvents } from './support/preview';
import { dragTouch, getCenter } from './support/touch';

const MEETING = { title: 'Meeting', start: '2027-01-13T10:00', end: '2027-01-13T12:00' };
const SWIPE_LEFT = { from: { x: 300, y: 500 }, to: { x: 90, y: 500 } };

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function renameEvent(page, title, newTitle) {
  await getButton(page, title).tap();
  await getButton(page, 'Edit').tap();
  await page.getByLabel('Title').fill(newTitle);
  await getButton(page, 'Save').tap();
}

test('a double tap on Save creates one event', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'New event').tap();
  await page.getByLabel('Title').fill('Workshop');
  const { x, y } = await getCenter(getButton(page, 'Save'));

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);

  await expect(getButton(page, 'Save')).toBeHidden();
  expect(await readStoredEvents(page)).toMatchObject([{ title: 'Workshop' }]);
});

test('a failed save keeps a right-to-left title with an emoji in the editor', async ({ page }) => {
  await openPreview(page, { scenario: 'failing-writes' });
  await getButton(page, 'New event').tap();
  await page.getByLabel('Title').fill('اجتماع الفريق 👩‍💻');

  await getButton(page, 'Save').tap();

  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('اجتماع الفريق 👩‍💻');
});

test('a title change leaves 50,000 characters of notes unchanged', async ({ page }) => {
  const notes = 'Agenda 📋\n'.repeat(5000);
  await openPreview(page, { events: [{ ...MEETING, notes }] });

  await renameEvent(page, 'Meeting', 'Review');

  await expect.poll(() => readStoredEvents(page)).toMatchObject([{ title: 'Review', notes }]);
});

test('the last of 100 overlapping events opens from their list', async ({ page }) => {
  const events = Array.from({ length: 100 }, (_, index) => ({ ...MEETING, title: `Meeting ${index + 100}` }));
  await openPreview(page, { events });

  await getButton(page, 'Meeting 150').tap();
  await getButton(page.getByRole('dialog'), 'Meeting 199').tap();

  await expect(page.getByRole('heading', { name: 'Meeting 199' })).toBeVisible();
});

test('four swipes without a pause turn four pages', async ({ page }) => {
  await openPreview(page);

  for (let swipeIndex = 0; swipeIndex < 4; swipeIndex++) await dragTouch(page, SWIPE_LEFT);

  await expect(getButton(page, 'Sun, Jan 17, go to date')).toBeVisible();
  await expect(page.getByTestId('timeline-day-2027-01-17')).toBeInViewport();
});

test('an open week view follows the clock into the first week of a new year', async ({ page }) => {
  await openPreview(page, { now: '2028-12-31T23:59', settings: { lastView: 'week' } });

  await page.evaluate(() => window.standIns.clock.setNow(Date.parse('2029-01-01T00:01')));

  await expect(page.getByTestId('page-subtitle')).toHaveText('Jan 1 – 7');
});
