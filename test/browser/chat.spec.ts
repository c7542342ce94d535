import { buildChatMessage, RIG_THREAD } from '../support/chatRecords';
import { addGeotag, GPS_AREA_NAME } from '../support/exif';
import { createBoardRecords } from '../support/pedals';
import { buildInstrument } from '../support/records';
import { expect, test, type AppDriver } from './fixtures';

async function openBoard(app: AppDriver, aiMode = 'canned') {
  await app.open({
    records: createBoardRecords(['tuner', 'drive']),
    simulation: { aiMode },
  });
  await app.openTab('Rig');
  await app.pressButton(/^Gig board/);
}

test('a budget reply is saved as a board with estimated figures', async ({
  app,
}) => {
  await openBoard(app);
  await app.pressButton('Budget version');
  await app.pressButton('Send');
  await app.pressButton('Save as new board');
  await app.expectAccessible();
  await app.pressButton('Open saved board');
  await expect(app.getText('85 mA')).toBeVisible();
  await expect(app.getText('estimate')).toHaveCount(3);
  await expect(app.getText('Includes the assistant’s estimates')).toBeVisible();
});

test('a reply taller than the screen is shown from its first line', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openBoard(app);
  await app.pressButton('Dream version');
  await app.pressButton('Send');
  await expect(app.getText('This is a canned reply.')).toBeInViewport();
  await expect(app.getText('Save as new board')).not.toBeInViewport();
});

test('the failure of a message taller than the screen is in view', async ({
  app,
}) => {
  await openBoard(app, 'failing');
  await app.pressButton('Ask assistant');
  await app.fillField('Message', 'Why does it hum? '.repeat(100));
  await app.pressButton('Send');
  await expect(app.getText('Message failed')).toBeInViewport();
});

test('a send interrupted by a restart is failed and can be retried', async ({
  app,
}) => {
  await openBoard(app, 'slow');
  await app.pressButton('Rig profile');
  await app.pressButton('Send');
  await expect(app.getText('Waiting for a reply…')).toBeVisible();
  await app.updateSimulation({ aiMode: 'canned' });
  await app.reload();
  await app.openTab('Rig');
  await app.pressButton('Rig chats');
  await expect(app.getText('Failed')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton(/^Give me a rig profile.*Failed$/);
  await app.pressButton('Retry');
  await expect(app.getText('This is a canned reply.')).toBeVisible();
  await expect(app.getText('Message failed')).toBeHidden();
});

test('images, links and HTML in a reply render as text', async ({
  app,
  page,
}) => {
  const text =
    '![A fuzz](/remote.png) [Manual](/remote) <img src="/remote.gif">';
  await app.open({
    records: {
      chatThreads: [RIG_THREAD],
      chatMessages: [buildChatMessage(0, 'Hello'), buildChatMessage(1, text)],
    },
  });
  await app.openTab('Rig');
  await app.pressButton('Rig chats');
  await app.pressButton(/^Hello/);
  await expect(
    app.getText('A fuzz Manual (/remote) <img src="/remote.gif">'),
  ).toBeVisible();
  await expect(page.locator('[src*="remote"], [href*="remote"]')).toHaveCount(
    0,
  );
});

test('a geotagged photo replaces the summary for one message, without its location', async ({
  app,
  page,
}) => {
  await app.open({ records: { instruments: [buildInstrument()] } });
  const buffer = addGeotag(await page.screenshot({ type: 'jpeg' }));
  await app.openTab('Bench');
  await app.pressButton('Ask doctor');
  await app.pressButton('Attach a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Pick photo');
  await (
    await fileChooser
  ).setFiles({ name: 'neck.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByLabel('Photo attached')).toBeVisible();
  for (const [index, question] of [
    'Is this a crack?',
    'Can I play it?',
  ].entries()) {
    await app.fillField('Message', question);
    await app.pressButton('Send');
    await expect(app.getText('This is a canned reply.')).toHaveCount(index + 1);
  }
  const [photo, , summary] = (await app.listRecords('chatMessages')).map(
    message => message.attachment,
  );
  expect(Buffer.from(photo.jpegBase64, 'base64').includes(GPS_AREA_NAME)).toBe(
    false,
  );
  expect(summary).toEqual({
    type: 'instrument',
    text: expect.stringContaining('Telecaster'),
  });
});
