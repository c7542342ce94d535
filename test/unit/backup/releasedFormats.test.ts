// The fixtures were written by a released version. Never regenerate them.
import expectedRecords from '../../fixtures/records-v1.json';
import { restoreBackupBytes } from '../../support/backups';
import {
  createStorage,
  readFixture,
  readSnapshot,
} from '../../support/testStorage';

test('a schema version 10 database opens with all records', async () => {
  const storage = await createStorage(readFixture('database-v10.sqlite'));

  expect((await readSnapshot(storage)).records).toMatchObject(expectedRecords);
});

test('a format version 1 backup restores all records', async () => {
  const storage = await createStorage();

  await restoreBackupBytes(storage, readFixture('backup-v1.zip'));

  expect((await readSnapshot(storage)).records).toMatchObject(expectedRecords);
});
