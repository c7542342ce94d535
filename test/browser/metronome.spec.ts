import { expect, test } from './fixtures';

/** Runs in the page. Returns an array that receives the start time of every audible buffer. */
function recordClickTimes(): number[] {
  const startTimesS: number[] = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (startTimeS = 0) {
    if (this.buffer?.getChannelData(0).some(sample => sample !== 0)) {
      startTimesS.push(startTimeS);
    }
    start.call(this, startTimeS);
  };
  return startTimesS;
}

test('acceptance 05: a ramp of +5 every 2 bars from 100 BPM holds 120 after 8 bars', async ({
  app,
  page,
}) => {
  await app.open();
  const clickTimes = await page.evaluateHandle(recordClickTimes);
  await app.openTab('Practice');
  await app.pressButton('Metronome');
  await app.pressButton(/Tempo ramp/);
  await app.fillField('Start at', '100');
  await app.fillField('End at', '120');
  await app.fillField('Change by', '5');
  await app.fillField('Every', '2');
  await app.pressButton('Set ramp');
  const tempoFigure = page.getByRole('button', { name: /type a tempo/ });
  await expect(tempoFigure).toHaveText('100');

  await app.pressButton('Start');

  await expect(app.getText(/holding 120/)).toBeVisible({ timeout: 60_000 });
  await expect(tempoFigure).toHaveText('120');
  await expect(app.getText(/^Bar 1[2-9]/)).toBeVisible();
  await expect(tempoFigure).toHaveText('120');

  const timesS = await clickTimes.jsonValue();
  const beatTempos = timesS
    .slice(1, 45)
    .map((timeS, index) => Math.round(60 / (timeS - timesS[index])));
  const barTempos = [100, 100, 105, 105, 110, 110, 115, 115, 120, 120, 120];
  expect(beatTempos).toEqual(barTempos.flatMap(bpm => [bpm, bpm, bpm, bpm]));
});

test('a saved preset loads after a reload', async ({ app }) => {
  await app.open();
  await app.openTab('Practice');
  await app.pressButton('Metronome');
  await app.selectOption('Meter', '7/8');
  await app.pressButton('Beat 5, normal');
  await app.expectAccessible();
  await app.pressButton('Presets');
  await app.pressButton('Save current settings');
  await app.fillField('Name', 'Odd riff');
  await app.pressButton('Save');
  await expect(app.getText('Odd riff')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.expectAccessible();

  await app.reload();
  await app.openTab('Practice');
  await app.pressButton('Metronome');
  await app.selectOption('Meter', '2/4');
  await app.pressButton('Presets');
  await app.pressButton(/^Odd riff/);

  await expect(app.page.getByLabel('Beat 5, accented')).toBeVisible();
});
