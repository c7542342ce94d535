import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { MAX_PHOTO_BASE64_LENGTH } from '../../../model/chatRequest';
import { createEmptySession } from '../../../model/session';
import { createBackup } from '../../../services/backup/createBackup';
import { MAX_ENTRY_BYTES } from '../../../services/backup/format';
import { getMediaPath } from '../../../services/media';
import { addAttachment, updateSession } from '../../../services/sessionWrites';
import { loadSettings, saveSettings } from '../../../services/settingsStorage';
import { createBackupBytes, restoreBackupBytes } from '../../support/backups';
import { buildInstrument, saveRecords } from '../../support/records';
import {
  createPopulatedStorage,
  createStorage,
  readSnapshot,
} from '../../support/testStorage';
import { buildTuningReading } from '../../support/tuningRecords';

async function expectRoundTrip(source, transformBytes = bytes => bytes) {
  const target = await createStorage();
  await restoreBackupBytes(
    target,
    transformBytes(await createBackupBytes(source)),
  );
  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
}

const unicodeText = fc
  .string({ unit: 'grapheme' })
  .map(text => `${text}\n"夜の歌" שיר 🎸`);

const playerData = fc.record({
  name: unicodeText,
  sessions: fc.array(
    fc.record({ title: unicodeText, chords: unicodeText, tab: unicodeText }),
    { maxLength: 3 },
  ),
  wav: fc.uint8Array({ maxLength: 500 }),
  cents: fc.array(fc.double({ min: -99, max: 99, noNaN: true }), {
    minLength: 6,
    maxLength: 6,
  }),
  a4Hz: fc.integer({ min: 415, max: 466 }),
});

test('any data survives backup and restore unchanged', () =>
  fc.assert(
    fc.asyncProperty(
      playerData,
      async ({ name, sessions, wav, cents, a4Hz }) => {
        const source = await createPopulatedStorage();
        const { database, files, keyValueStore } = source;
        await saveRecords(database, {
          instruments: [buildInstrument({ name })],
          tuningReadings: [buildTuningReading(cents)],
        });
        for (const [index, changes] of sessions.entries()) {
          await updateSession(database, {
            sessionId: `session-${index}`,
            changes,
          });
        }
        await addAttachment(database, files, 'session-0', {
          kind: 'audio',
          wav,
          durationS: 1,
        });
        await saveSettings(keyValueStore, { a4Hz });

        await expectRoundTrip(source);
      },
    ),
    { seed: 1, numRuns: 20 },
  ));

test('a table that spans several pages keeps its order', async () => {
  const source = await createStorage();
  const sessions = Array.from({ length: 401 }, (_, index) =>
    createEmptySession(`session-${index}`),
  );
  await saveRecords(source.database, { sessions });

  await expectRoundTrip(source);
});

test('media that contains zip signatures is restored', async () => {
  const source = await createStorage();
  const wav = Buffer.from(
    'PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06'.repeat(10),
  );
  await addAttachment(source.database, source.files, 'session-1', {
    kind: 'audio',
    wav,
    durationS: 1,
  });

  await expectRoundTrip(source);
});

test('a record whose media file is missing is restored', async () => {
  const source = await createPopulatedStorage();
  const [attachment] = await source.database.attachments.list();
  await source.files.remove(getMediaPath(attachment.fileName));

  await expectRoundTrip(source);
});

test('a backup that was extracted and compressed again is restored', async () => {
  await expectRoundTrip(await createPopulatedStorage(), bytes =>
    zipSync({ 'My backup': unzipSync(bytes) }),
  );
});

test('a chat message page has room for a maximum-size photo per message', async () => {
  const source = await createPopulatedStorage();
  const [message] = await source.database.chatMessages.list();
  const chatMessages = Array.from({ length: 100 }, (_, index) => ({
    ...message,
    id: `message-${index}`,
  }));
  await saveRecords(source.database, { chatMessages });

  const entries = unzipSync(await createBackupBytes(source));

  const page = JSON.parse(strFromU8(entries['records/chatMessages/0.json']));
  expect(page.length * MAX_PHOTO_BASE64_LENGTH).toBeLessThan(MAX_ENTRY_BYTES);
});

test('a backup does not contain the install id', async () => {
  const source = await createPopulatedStorage();
  const { installId } = await loadSettings(source.keyValueStore);

  const entries = Object.values(unzipSync(await createBackupBytes(source)));

  expect(entries.map(bytes => strFromU8(bytes)).join()).not.toContain(
    installId,
  );
});

test('progress ends at 1', async () => {
  const onProgress = jest.fn();

  await createBackup(await createPopulatedStorage(), onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});
