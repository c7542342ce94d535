import { expect, test, type AppDriver } from './fixtures';

async function openFretboard(app: AppDriver) {
  await app.open();
  await app.openTab('Practice');
  await app.pressButton(/Fretboard/);
}

test('a chord shape is derived again when the tuning changes', async ({
  app,
  page,
}) => {
  await openFretboard(app);
  await app.selectOption('Key', 'D');
  const diagram = page.getByRole('img', { name: /^D, Shape 1/ });
  await expect(diagram).toHaveAccessibleName(/String 6: not played/);
  await app.selectOption('Tuning', 'Drop D · Guitar');
  await expect(diagram).toHaveAccessibleName(/String 6: open/);
  await expect(diagram.locator('canvas')).toBeVisible();
  await app.expectAccessible();
});

test('a scale shows notes on the whole neck and fingers in a position', async ({
  app,
  page,
}) => {
  await openFretboard(app);
  await page.getByRole('radio', { name: 'Scales' }).click();
  await app.selectOption('Key', 'F');
  await expect(app.getText('F G A B♭ C D E')).toBeVisible();
  const diagram = page.getByRole('img', { name: /^F major/ });
  await expect(diagram).toHaveAccessibleName(
    /Whole neck. String 6: open E, .*fret 6 B♭, .*fret 15 G/,
  );
  await app.selectOption('Position', 'Frets 5–8');
  await expect(diagram).toHaveAccessibleName(
    /String 6: fret 5 finger 1, fret 6 finger 2, fret 8 finger 4/,
  );
});

test('playback of a shape ends by itself', async ({ app, page }) => {
  await openFretboard(app);
  await app.pressButton('Play');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
});
