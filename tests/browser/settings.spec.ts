import { expect, test } from './support/fixtures';
import { openPreview, restartPreview } from './support/preview';

const VIEW_LABELS = ['Day', '2 days', '3 days', '5 days', 'Week', 'Month'];
const EVENTS = [
  { title: 'Workshop', start: '2027-01-13T12:00', end: '2027-01-13T14:00' },
  { title: 'Lunch', start: '2027-01-13T14:00', end: '2027-01-13T15:00', calendarId: 'personal' },
];

function tapControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).tap();
}

test('onboarding leads to a calendar priced in the chosen currency', async ({ page }) => {
  await openPreview(page, { scenario: 'first-launch', events: EVENTS });

  await tapControl(page, 'Get started');
  await page.getByLabel('Hourly value').fill('12,50');
  await tapControl(page, /^Currency/);
  await tapControl(page, 'Euro', 'radio');
  await tapControl(page, 'Continue');
  await page.getByRole('heading', { name: 'Use the calendars on your phone' }).waitFor();
  await tapControl(page, 'Continue');

  await expect(page.getByRole('button', { name: /^Workshop/ })).toContainText('€25.00');
});

test('acceptance 2: with costs off, no calendar view shows an amount', async ({ page }) => {
  await openPreview(page, { settings: { hourlyValueHundredths: 2000 }, events: EVENTS });
  await expect(page.getByRole('button', { name: /^Workshop/ })).toContainText('$40.00');

  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Show costs', 'switch');
  await tapControl(page, 'Calendar', 'tab');

  for (const viewLabel of VIEW_LABELS) {
    await tapControl(page, viewLabel, 'radio');
    await expect(page.getByRole('button', { name: /^Workshop/ })).toBeVisible();
    await expect(page.getByText(/\$\s?\d/)).toHaveCount(0);
  }
});

test('acceptance 9: with no day theme, the day view and the week view show the week theme', async ({
  page,
}) => {
  await openPreview(page);

  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Themes');
  await page.getByRole('textbox', { name: 'Week theme' }).pressSequentially('Finish the draft');
  await tapControl(page, 'Back');
  await tapControl(page, 'Calendar', 'tab');

  for (const viewLabel of ['Day', 'Week']) {
    await tapControl(page, viewLabel, 'radio');
    await expect(page.getByRole('button', { name: 'Week theme: Finish the draft' })).toBeVisible();
  }
});

test('acceptance 12: the events of a hidden calendar vanish from every view', async ({ page }) => {
  await openPreview(page, { events: EVENTS });

  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, /^Calendars/);
  await tapControl(page, 'Work', 'switch');
  await tapControl(page, 'Back');
  await tapControl(page, 'Calendar', 'tab');

  for (const viewLabel of VIEW_LABELS) {
    await tapControl(page, viewLabel, 'radio');
    await expect(page.getByRole('button', { name: /^Lunch/ })).toBeVisible();
    await expect(page.getByText('Workshop')).toHaveCount(0);
  }
});

test('the horizontal orientation runs time from left to right, also after a restart', async ({ page }) => {
  await openPreview(page);

  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Horizontal', 'radio');
  await restartPreview(page);

  const { width, height } = await page.getByTestId('timeline-day-2027-01-13').boundingBox();
  expect(width).toBeGreaterThan(height);
});

test('segments keep their size when the selection changes', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPreview(page);
  const segment = page.getByRole('radio', { name: 'Month', exact: true });
  const boxBefore = await segment.boundingBox();

  await segment.tap();

  await expect(segment).toBeChecked();
  const boxAfter = await segment.boundingBox();
  expect([boxAfter.x, boxAfter.width]).toEqual([boxBefore.x, boxBefore.width]);
});

test('a row breaks no word at the largest text size on a 320-point screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPreview(page, { fontScale: 2 });

  await tapControl(page, 'Settings', 'tab');

  const titleBox = await page.getByText('Appearance', { exact: true }).boundingBox();
  expect(titleBox.height).toBe(48);
});
