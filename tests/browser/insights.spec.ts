import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';

test('a month bar opens the calendar on the same total', async ({ page }) => {
  await openPreview(page, { scenario: 'demo' });
  await page.getByRole('button', { name: 'Insights' }).tap();
  await page.getByRole('radio', { name: 'Year' }).tap();
  const bar = page.getByRole('button', { name: /^March 2027, / });
  const amount = (await bar.getAttribute('aria-label')).split(', ').at(-1);

  await bar.tap();

  await expect(page.getByRole('button', { name: 'March 2027, go to date' })).toBeVisible();
  await expect(page.getByTestId('page-subtitle')).toContainText(amount);
});

test('a six-digit amount is not cut on a 320-point screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPreview(page, {
    settings: { hourlyValueHundredths: 10_000_000 },
    events: [{ title: 'Board meeting', start: '2027-01-13T09:00', end: '2027-01-13T17:00' }],
  });

  await page.getByRole('button', { name: 'Insights' }).tap();

  await expect(page.getByText('By calendar')).toBeVisible();
  const amounts = page.getByText('$800,000.00', { exact: true }).filter({ visible: true });
  await expect(amounts).toHaveCount(2);
  const isWhole = await amounts.evaluateAll((elements) =>
    elements.map((element) => {
      const textRange = document.createRange();
      textRange.selectNodeContents(element);
      const lineBoxes = textRange.getClientRects();
      return (
        lineBoxes.length === 1 && lineBoxes[0].right <= element.parentElement.getBoundingClientRect().right
      );
    }),
  );
  expect(isWhole).toEqual([true, true]);
});
