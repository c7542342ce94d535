import { buildInstrument } from '../support/records';
import { generateNote, generateOpenStrum } from '../support/tunerSignals';
import { expect, test, type AppDriver } from './fixtures';

const SAMPLES_PER_MS = 48;
const STROBE_OBSERVATION_MS = 300;

async function playToEnd(app: AppDriver, samples: Float32Array) {
  await app.feedAudio(samples);
  await app.page.waitForTimeout(samples.length / SAMPLES_PER_MS);
}

async function isStrobeMoving({ page }: AppDriver) {
  const strobe = page.getByTestId('strobe');
  const firstImage = await strobe.screenshot();
  await page.waitForTimeout(STROBE_OBSERVATION_MS);
  return !firstImage.equals(await strobe.screenshot());
}

test('acceptance 03: three saved readings are charted with their means', async ({
  app,
  page,
}) => {
  const expectedMeans = [24, 8, 16];
  await app.open();
  for (const [index, mean] of expectedMeans.entries()) {
    await playToEnd(
      app,
      generateOpenStrum([-mean - 5, mean, -mean, mean - 5, mean, mean]),
    );
    await expect(page.getByLabel(`D3, ${mean} cents flat`)).toBeVisible();
    await app.pressButton('Save reading');
    if (index === 0) {
      await app.fillField('Name', 'Telecaster');
      await app.pressButton('Save');
    }
    await expect
      .poll(() => app.listRecords('tuningReadings'))
      .toHaveLength(index + 1);
  }

  await app.pressButton('Tuning history');
  const chart = page.getByRole('img', { name: 'Chart of 3 readings' });
  // Each point is a path of circular arcs.
  await expect(chart.locator('path[d*="A"]')).toHaveCount(3);
  const chartedMeans = (await chart.getAttribute('aria-label'))
    .match(/\d+\.\d/g)
    .map(Number);
  expect(chartedMeans).toEqual(
    expectedMeans.map(mean => expect.closeTo(mean, 0)),
  );
  await app.pressButton(/cents Today/);
  await app.expectAccessible();
});

test('acceptance 04: a 12th fret 8 cents sharp on G reads "Saddle back"', async ({
  app,
  page,
}) => {
  await app.open({ records: { instruments: [buildInstrument()] } });
  await app.pressButton('Intonation coach');
  await app.pressButton('Skip string');
  await app.pressButton('Check G3');
  await playToEnd(app, generateNote('G3'));
  await expect(app.getText('Play G at fret 12')).toBeVisible();
  await playToEnd(app, generateNote('G4', 8));
  await expect(page.getByRole('group', { name: 'G3 string' })).toContainText(
    'Saddle back',
  );
  await app.expectAccessible();

  await app.pressButton('Save check');
  await app.pressButton(/^1 saddle to move/);
  await expect(app.getText('Saddle back')).toBeVisible();
  await app.expectAccessible();
});

test('the strobe moves only while the pitch is off target', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('radio', { name: 'Single' }).click();
  await playToEnd(app, generateNote('A2', -10));
  await expect.poll(() => isStrobeMoving(app)).toBe(true);
  await playToEnd(app, generateNote('A2', 0, { inharmonicity: 0 }));
  await expect.poll(() => isStrobeMoving(app)).toBe(false);
  await app.expectAccessible();
});
