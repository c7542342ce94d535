import { expect, test } from './fixtures';

async function openSettings(app) {
  await app.openTab('More');
  await app.pressButton(/^Settings/);
}

test('a backup restores the data after "Delete all data"', async ({
  app,
  page,
}) => {
  await app.open({ hasDemoData: true, settings: { a4Hz: 432 } });
  const expectedSessions = await app.listRecords('sessions');
  await openSettings(app);
  await app.pressButton(/^Backup and export/);
  const download = page.waitForEvent('download');
  await app.pressButton('Back up everything');
  const backupPath = await (await download).path();
  await app.expectAccessible();

  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete');
  await expect(app.getText('Save reading')).toBeVisible();
  expect(await app.listRecords('sessions')).toEqual([]);

  await openSettings(app);
  await expect(app.getText('440 Hz')).toBeVisible();
  await app.pressButton(/^Backup and export/);
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Restore a backup');
  await (await fileChooser).setFiles(backupPath);
  await app.pressButton('Replace');

  await expect(app.getText('Save reading')).toBeVisible();
  expect(await app.listRecords('sessions')).toEqual(expectedSessions);
  await openSettings(app);
  await expect(app.getText('432 Hz')).toBeVisible();
});
