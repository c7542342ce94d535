import uuid from 'react-native-uuid';
import { reconcileStorage } from '../../../services/AppStorage';
import { deleteAllData } from '../../../services/backup/replaceAllData';
import { applyMigrations } from '../../../services/database/migrate';
import { MIGRATIONS } from '../../../services/database/migrationList';
import { runWithMediaCleanup } from '../../../services/media';
import { addAttachment, updateSession } from '../../../services/sessionWrites';
import { createBackupBytes, restoreBackupBytes } from '../../support/backups';
import { injectWriteFailure } from '../../support/faultInjection';
import {
  createPopulatedStorage,
  createStorage,
  readSnapshot,
} from '../../support/testStorage';

const sessionId = 'demo-session-song';
const CLIP = { kind: 'audio', wav: new Uint8Array([1, 2, 3]), durationS: 1 };
const NEXT_MIGRATION = [
  "UPDATE sessions SET title = 'migrated'",
  "UPDATE boards SET name = 'migrated'",
];

function removeRecord({ database, files }, tableName: string, id: string) {
  return runWithMediaCleanup(database, files, transaction =>
    transaction[tableName].remove(id),
  );
}

async function restoreOtherData(storage) {
  const source = await createStorage();
  await addAttachment(source.database, source.files, 'other-session', CLIP);
  await restoreBackupBytes(storage, await createBackupBytes(source));
}

const OPERATIONS = {
  save: ({ database }) =>
    updateSession(database, {
      sessionId,
      changes: { title: 'New', chords: 'C' },
    }),
  attach: ({ database, files }) =>
    addAttachment(database, files, 'new-session', CLIP),
  'delete session': storage => removeRecord(storage, 'sessions', sessionId),
  'delete instrument': storage =>
    removeRecord(storage, 'instruments', 'demo-electric'),
  'delete all': deleteAllData,
  migrate: ({ connection }) =>
    applyMigrations(connection, [...MIGRATIONS, NEXT_MIGRATION]),
  restore: restoreOtherData,
};

async function runAndRestart(
  runOperation,
  failingIndex: number,
  isKilled: boolean,
) {
  const storage = await createPopulatedStorage();
  const fault = injectWriteFailure(storage, failingIndex, isKilled);
  const [{ status }] = await Promise.allSettled([runOperation(storage)]);
  await fault.endProcess();
  await reconcileStorage(storage);
  return {
    status,
    writeCount: fault.getWriteCount(),
    snapshot: await readSnapshot(storage),
  };
}

// Fixed timestamps and ids make the snapshots of separate runs comparable.
beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  jest
    .spyOn(uuid, 'v4')
    .mockReturnValue('00000000-0000-4000-8000-000000000000');
});

describe.each([
  ['the disk is full', false],
  ['the app is killed', true],
])('when %s at any write', (_description, isKilled) => {
  test.each(Object.entries(OPERATIONS))(
    '%s is atomic',
    async (_name, runOperation) => {
      const oldSnapshot = await readSnapshot(await createPopulatedStorage());
      const { snapshot: newSnapshot, writeCount } = await runAndRestart(
        runOperation,
        Infinity,
        false,
      );
      expect(newSnapshot).not.toEqual(oldSnapshot);

      for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
        const { status, snapshot } = await runAndRestart(
          runOperation,
          failingIndex,
          isKilled,
        );

        expect(snapshot).toEqual(
          status === 'fulfilled' ? newSnapshot : oldSnapshot,
        );
      }
    },
  );
});
