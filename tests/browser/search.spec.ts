import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';

test('search from the Todos tab takes typing at once and finds events without their accents', async ({
  page,
}) => {
  await openPreview(page, {
    events: [{ title: 'Café with Zoë', start: '2027-02-01T15:00', end: '2027-02-01T16:30' }],
  });
  await page.getByRole('tab', { name: 'Todos' }).tap();
  await page.getByRole('button', { name: 'Search' }).tap();
  await expect(page.getByLabel('Search events, todos and themes')).toBeFocused();

  await page.keyboard.type('cafe zoe');

  await expect(
    page.getByRole('button', { name: 'Café with Zoë, Mon, Feb 1 · 3:00 PM, $60.00' }),
  ).toBeVisible();
});

test('an event that is deleted from its result leaves the results', async ({ page }) => {
  await openPreview(page, {
    events: [{ title: 'Dentist', start: '2027-02-01T15:00', end: '2027-02-01T16:00' }],
  });
  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByLabel('Search events, todos and themes').fill('dentist');
  await page.getByRole('button', { name: /^Dentist, / }).tap();

  await page.getByRole('button', { name: /^Delete/ }).tap();
  await page.getByRole('button', { name: 'Delete event' }).last().tap();

  await expect(page.getByText('No results')).toBeVisible();
});
