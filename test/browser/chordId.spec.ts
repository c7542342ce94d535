import { generateChords } from '../../dev/signals/chords';
import { addNoise } from '../../dev/signals/noise';
import { expect, test } from './fixtures';

test('strummed chords lead to their names, a diagram and a scale on the Fretboard', async ({
  app,
  page,
}) => {
  async function playChord(voicing: string, expectedName: string) {
    await app.feedAudio(addNoise(generateChords([voicing]), 0.001));
    await expect(
      page.getByRole('heading', { name: expectedName, exact: true }),
    ).toBeVisible();
  }

  await app.open();
  await app.openTab('Practice');
  await app.pressButton(/Chord ID/);
  await app.pressButton('Listen');
  await expect(app.getText('Strum a chord')).toBeVisible();

  await playChord('F#2 A2 D3 A3 D4 F#4', 'D/F♯');
  await playChord('A2 E3 G3 C4 E4', 'Am7');
  await expect(app.getText(/^\d+% sure · also C6\/A$/)).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Am7 shape\. String 6: not played/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Recent chords' }).getByRole('button'),
  ).toContainText(['D/F♯', 'Am7']);
  await app.expectAccessible();

  await app.pressButton('Add to a session');
  await expect(app.getText('No sessions yet')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Back');

  await app.pressButton(/A Dorian/);
  await expect(page.getByRole('img', { name: /^A Dorian/ })).toBeVisible();
});
