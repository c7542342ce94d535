import { expect, test } from './fixtures';

test('an instrument is created with a custom tuning', async ({ app }) => {
  await app.open();
  await app.openTab('More');
  await app.expectAccessible();
  await app.pressButton(/^Instruments/);
  await app.pressButton('Add instrument');
  await app.fillField('Name', 'Parlour');
  await app.expectAccessible();
  await app.pressButton('New custom tuning');
  await app.fillField('Tuning name', 'Low C');
  await app.selectOption('String 6 note', 'C');
  await app.expectAccessible();

  await app.pressButton('Save');
  await expect(app.getText('C2 A2 D3 G3 B3 E4')).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getText('6-string electric guitar · Low C')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Tunings');
  await expect(app.getText('Low C')).toBeVisible();
  await app.expectAccessible();
});

test('a setting survives a restart', async ({ app }) => {
  await app.open();
  await app.openTab('More');
  await app.pressButton(/^Settings/);
  await app.pressButton('Lower A4 by 1 Hz');

  await app.reload();
  await app.openTab('More');
  await app.pressButton(/^Settings/);

  await expect(app.getText('439 Hz')).toBeVisible();
  await app.expectAccessible();
});
