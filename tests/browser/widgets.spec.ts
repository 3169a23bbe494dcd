import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';

const EVENTS = [
  { title: 'Review', start: '2027-01-13T13:00', end: '2027-01-13T14:00' },
  { title: 'Yoga', start: '2027-01-13T18:00', end: '2027-01-13T19:00', calendarId: 'personal' },
];

/** Returns, for each of the three widgets, the titles of `EVENTS` that its timeline holds. */
async function listWidgetTitles(page) {
  const snapshot = await page.evaluate(() => window.standIns.widgetPublisher.snapshot ?? {});
  return Object.values(snapshot).map((timeline) =>
    EVENTS.map(({ title }) => title).filter((title) => JSON.stringify(timeline).includes(title)),
  );
}

test('acceptance 12: hiding a calendar removes its events from all three widgets', async ({ page }) => {
  await openPreview(page, { events: EVENTS });
  await expect.poll(() => listWidgetTitles(page)).toEqual(Array(3).fill(['Review', 'Yoga']));

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /^Calendars/ }).tap();
  await page.getByRole('switch', { name: 'Work' }).tap();

  await expect.poll(() => listWidgetTitles(page)).toEqual(Array(3).fill(['Yoga']));
});

test('the link of an upcoming row opens its event', async ({ page }) => {
  await openPreview(page, { events: EVENTS.slice(0, 1) });
  await expect.poll(() => listWidgetTitles(page)).toEqual(Array(3).fill(['Review']));

  await page.evaluate(() => {
    const { links, widgetPublisher } = window.standIns;
    links.incomingUrls.emit(widgetPublisher.snapshot.upcoming.contents[0].rows[0].url);
  });

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
});
