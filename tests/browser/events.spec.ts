import { expect, test } from './support/fixtures';
import { openPreview, readStoredEvents } from './support/preview';

const EVENT = { title: 'Write', start: '2027-01-13T13:00', end: '2027-01-13T14:00', notes: 'draft' };

async function openEventDetail(page, fields = {}) {
  await openPreview(page, { events: [{ ...EVENT, ...fields }] });
  await page.getByRole('button', { name: /^Write, / }).tap();
}

test('acceptance 10: with the companion missing, Track shows the install sheet', async ({ page }) => {
  await openEventDetail(page);

  await page.getByRole('button', { name: 'Track in companion app' }).tap();

  await expect(page.getByRole('button', { name: 'Get Toggl Track' })).toBeInViewport();
});

test('acceptance 10: with the companion installed, Track opens it with start, end and notes', async ({
  page,
}) => {
  await openEventDetail(page);
  await page.evaluate(() => window.standIns.links.installedSchemes.push('toggl'));

  await page.getByRole('button', { name: 'Track in companion app' }).tap();

  await expect
    .poll(() => page.evaluate(() => window.standIns.links.openedUrls))
    .toEqual([
      'toggl://tracker/timeEntry/new?startTime=2027-01-13T18%3A00%3A00.000Z&stopTime=2027-01-13T19%3A00%3A00.000Z&duration=3600&description=draft',
    ]);
});

test('an edit of one occurrence returns to its detail', async ({ page }) => {
  await openEventDetail(page, { repeatRule: { frequency: 'daily', interval: 1, end: { type: 'never' } } });
  await page.getByRole('button', { name: 'Edit' }).tap();
  await page.getByLabel('Title').fill('Proofread');

  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'This event' }).tap();

  await expect(page.getByRole('heading', { name: 'Proofread' })).toBeVisible();
  expect((await readStoredEvents(page)).map(({ title }) => title)).toEqual(['Write', 'Proofread']);
});
