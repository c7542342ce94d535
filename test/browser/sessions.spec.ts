import { generatePluck } from '../../dev/signals/strings';
import { createEmptySession } from '../../model/session';
import { buildInstrument } from '../support/records';
import { buildTuningReading } from '../support/tuningRecords';
import { expect, test } from './fixtures';

async function openSessions(app) {
  await app.openTab('More');
  await app.pressButton(/^Sessions/);
}

async function addPhoto(app) {
  const buffer = await app.page.screenshot();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Pick photo');
  await (
    await fileChooser
  ).setFiles({ name: 'lyrics.png', mimeType: 'image/png', buffer });
}

function listMediaFiles(app) {
  return app.page.evaluate(() =>
    window.devControls.files.listFiles('documents/media'),
  );
}

test('acceptance 11: a clip stops at 60 s, and deleting the session removes its files', async ({
  app,
}) => {
  await app.open();
  await app.feedAudio(generatePluck({ frequencyHz: 110 }));
  await openSessions(app);
  await app.pressButton('New session');
  await addPhoto(app);

  await app.pressButton('Record a clip');

  await expect(app.getText('Clip 1 · 60 s')).toBeVisible({ timeout: 120_000 });
  expect(await app.listRecords('attachments')).toMatchObject([
    { kind: 'photo' },
    { durationS: 60 },
  ]);
  expect(await listMediaFiles(app)).toHaveLength(2);

  await app.pressButton('Delete session');
  await app.pressButton('Delete');

  await expect(app.getText('No sessions yet')).toBeVisible();
  expect(await listMediaFiles(app)).toEqual([]);
});

test('acceptance 12: deleting an instrument removes its readings and unlinks its session', async ({
  app,
}) => {
  const instrument = buildInstrument();
  const session = {
    ...createEmptySession('session-1'),
    title: 'Last train',
    instrumentId: instrument.id,
  };
  const tuningReadings = [buildTuningReading([1, 2, 3, 4, 5, 6])];
  await app.open({
    records: { instruments: [instrument], tuningReadings, sessions: [session] },
  });
  await app.openTab('More');
  await app.pressButton(/^Instruments/);
  await app.pressButton(/Telecaster/);

  await app.pressButton('Delete instrument');
  await app.pressButton('Delete');

  await expect(app.getText('No instruments yet')).toBeVisible();
  expect(await app.listRecords('tuningReadings')).toEqual([]);
  await app.pressButton('Back');
  await app.pressButton(/^Sessions/);
  await app.pressButton(/Last train/);
  await expect(app.getText('Played on')).toBeVisible();
  expect(await app.listRecords('sessions')).toEqual([
    { ...session, instrumentId: null },
  ]);
});

test('fast typing is stored without lost keystrokes', async ({ app, page }) => {
  const title = 'The quick brown fox takes the last train home';
  await app.open();
  await openSessions(app);
  await app.pressButton('New session');

  await page.getByRole('textbox', { name: 'Title' }).pressSequentially(title);
  await app.pressButton('Back');

  await expect(app.getText(title)).toBeVisible();
  await app.expectAccessible();
});

test('a stored clip plays with progress', async ({ app, page }) => {
  await app.open({ hasDemoData: true });
  await openSessions(app);
  await app.pressButton(/Last train home/);

  await app.pressButton('Play Clip 1');

  await expect(
    page.getByRole('progressbar', { name: 'Playback position' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await app.expectAccessible();
});

test('a photo opens full screen', async ({ app, page }) => {
  await app.open();
  await openSessions(app);
  await app.pressButton('New session');
  await addPhoto(app);

  await app.pressButton('Open Photo 1');

  await expect(page.getByRole('dialog', { name: 'Photo 1' })).toBeVisible();
  await app.expectAccessible();
});
