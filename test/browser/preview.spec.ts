import { buildInstrument } from '../support/records';
import { expect, test } from './fixtures';

test('the SQLite database survives a reload', async ({ app }) => {
  await app.open({ records: { instruments: [buildInstrument()] } });

  expect(await app.listRecords('instruments')).toEqual([buildInstrument()]);
});

test('the panel plays a generated strum into the app', async ({ page }) => {
  await page.goto('/');
  const frame = page.frameLocator('iframe');
  await frame.getByLabel('E2, not heard').waitFor();

  await page.getByRole('button', { name: 'Play into the microphone' }).click();

  await expect(frame.getByLabel('E2, 20 cents flat')).toBeVisible();
});
