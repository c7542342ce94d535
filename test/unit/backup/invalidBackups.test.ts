import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  BackupError,
  MAX_ARCHIVE_BYTES,
} from '../../../services/backup/format';
import { createBackupBytes, restoreBackupBytes } from '../../support/backups';
import { buildInstrument } from '../../support/records';
import {
  createPopulatedStorage,
  createStorage,
  readSnapshot,
} from '../../support/testStorage';

let source;
let validBytes: Uint8Array;

beforeAll(async () => {
  source = await createPopulatedStorage();
  validBytes = await createBackupBytes(source);
});

function editJsonEntry(name: string, editJson) {
  const entries = unzipSync(validBytes);
  const json = editJson(JSON.parse(strFromU8(entries[name])));
  return zipSync({ ...entries, [name]: strToU8(JSON.stringify(json)) });
}

function editRecords(tableName: string, changes: object) {
  return editJsonEntry(`records/${tableName}/0.json`, records =>
    records.map(record => ({ ...record, ...changes })),
  );
}

test.each([
  ['an empty file', () => new Uint8Array(), /isn’t a Strumwright backup/],
  ['a text file', () => strToU8('hello'), /isn’t a Strumwright backup/],
  [
    'a foreign zip',
    () => zipSync({ 'manifest.json': strToU8('{}') }),
    /isn’t a Strumwright backup/,
  ],
  ['a truncated file', () => validBytes.slice(0, -100), /incomplete/],
  [
    'a newer format',
    () =>
      editJsonEntry('manifest.json', json => ({ ...json, formatVersion: 2 })),
    /newer/,
  ],
  [
    'a parent-directory entry',
    () =>
      zipSync({ ...unzipSync(validBytes), 'media/../../a.db': strToU8('') }),
    /outside/,
  ],
  [
    'a path in a file name',
    () => editRecords('attachments', { fileName: '../a.wav' }),
    /damaged/,
  ],
  [
    'an out-of-range value',
    () => editRecords('climateReadings', { humidityPct: 120 }),
    /damaged/,
  ],
  [
    'a dangling foreign key',
    () => editRecords('attachments', { sessionId: 'unknown' }),
    /damaged/,
  ],
  [
    'duplicate ids',
    () => editRecords('climateReadings', { id: 'same' }),
    /damaged/,
  ],
  [
    'missing media',
    () =>
      zipSync(
        unzipSync(validBytes, { filter: ({ name }) => name.endsWith('.json') }),
      ),
    /damaged/,
  ],
])(
  '%s is rejected without changing data',
  async (_description, createBytes, expectedMessage) => {
    const target = await createStorage();
    await target.database.instruments.save(buildInstrument());
    const expected = await readSnapshot(target);

    await expect(restoreBackupBytes(target, createBytes())).rejects.toThrow(
      expectedMessage,
    );

    expect(await readSnapshot(target)).toEqual(expected);
  },
);

test('a file over the size limit is rejected', async () => {
  const target = await createStorage();
  jest.spyOn(target.files, 'getSize').mockResolvedValue(MAX_ARCHIVE_BYTES + 1);

  await expect(restoreBackupBytes(target, validBytes)).rejects.toThrow(
    'up to 2 GB',
  );
});

test('a corrupted byte never restores different data', async () => {
  const expected = await readSnapshot(source);
  await fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), async offset => {
      const bytes = validBytes.slice();
      bytes[offset] += 1;
      const target = await createStorage();

      const error = await restoreBackupBytes(target, bytes).catch(
        reason => reason,
      );

      if (error) {
        expect(error).toBeInstanceOf(BackupError);
      } else {
        expect(await readSnapshot(target)).toEqual(expected);
      }
    }),
    { seed: 1, numRuns: 80 },
  );
});
