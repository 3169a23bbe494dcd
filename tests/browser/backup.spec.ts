import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';

async function openBackupScreen(page, scenario) {
  await openPreview(page, { scenario });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /^Backup and restore/ }).tap();
}

test('a saved backup restores the todos on an empty phone', async ({ page }) => {
  await openBackupScreen(page, 'large');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).tap();
  const filePath = await (await downloadEvent).path();
  await openBackupScreen(page, 'empty');

  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore from a file/ }).tap();
  await (await fileChooserEvent).setFiles(filePath);
  await page.getByRole('button', { name: 'Replace with backup' }).tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(page.getByText('2,000', { exact: true })).toBeVisible();
});
