import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeWav } from '../../dev/analyze/wav';
import { buildLaunchOptions } from '../../dev/chromium';
import { generateOpenStrum } from '../support/tunerSignals';
import { expect, test } from './fixtures';

const WAV_PATH = path.join(tmpdir(), `strumwright-strum-${process.pid}.wav`);
const RED = 'rgb(240, 102, 92)';

test.use({ launchOptions: buildLaunchOptions(WAV_PATH) });

test.beforeAll(() =>
  writeWav(WAV_PATH, {
    samples: generateOpenStrum([-20, 0, 0, 0, 0, 0]),
    sampleRateHz: 48000,
  }),
);

test.afterAll(() => rmSync(WAV_PATH));

test('acceptance 02: a strum through the microphone shows low E 20 cents flat', async ({
  app,
  page,
}) => {
  await app.open();
  // The file loops, so one snapshot ensures that all six values are from the same strum.
  await expect(page.getByRole('group', { name: 'Strings' }))
    .toMatchAriaSnapshot(`
    - button /^E2, (19|20|21) cents flat$/
    - button "A2, in tune"
    - button "D3, in tune"
    - button "G3, in tune"
    - button "B3, in tune"
    - button "E4, in tune"
  `);
  await expect(app.getText(/^−(19|20|21)$/)).toHaveCSS('color', RED);
  await app.expectAccessible();
});
