import { generateTakeRecording } from '../../dev/signals/takes';
import { expect, test } from './fixtures';

test('acceptance 06: onsets at +20 and +45 ms score 1 of 2 and +32.5 ms behind', async ({
  app,
}) => {
  await app.open();
  await app.openTab('Practice');
  await app.pressButton('Lock-In');
  await app.selectOption('Tempo', '90 BPM');
  await app.feedAudio(
    generateTakeRecording(
      { bpm: 90, subdivision: 'quarter', barCount: 1 },
      { offsetsMs: [20, 45], clickGain: 0 },
    ),
    { method: 'feedInputAtFirstClick' },
  );

  await app.pressButton('Start');
  await expect(app.getText('+45')).toBeVisible();
  await app.pressButton('Stop');

  await expect(app.getText('+32.5 ms')).toBeVisible();
  await expect(app.getText('behind the beat')).toBeVisible();
  await expect(app.getText('1 of 2 notes in the pocket')).toBeVisible();
  await app.expectAccessible();
});

test('the history draws saved takes as a chart', async ({ app, page }) => {
  await app.open({ hasDemoData: true });
  await app.openTab('Practice');
  await app.pressButton('Lock-In');

  await app.pressButton('History');

  const chart = page.getByRole('img', { name: /Progress over 10 takes/ });
  await expect(chart.locator('svg')).toBeVisible();
  await app.expectAccessible();
});
