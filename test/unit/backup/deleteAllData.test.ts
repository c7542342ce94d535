import { deleteAllData } from '../../../services/backup/replaceAllData';
import { loadSettings } from '../../../services/settingsStorage';
import {
  createPopulatedStorage,
  createStorage,
  readSnapshot,
} from '../../support/testStorage';

test('leaves the state of a fresh install', async () => {
  const storage = await createPopulatedStorage();

  await deleteAllData(storage);

  expect(await readSnapshot(storage)).toEqual(
    await readSnapshot(await createStorage()),
  );
});

test('replaces the install id', async () => {
  const storage = await createPopulatedStorage();
  const { installId } = await loadSettings(storage.keyValueStore);

  await deleteAllData(storage);

  expect((await loadSettings(storage.keyValueStore)).installId).not.toBe(
    installId,
  );
});

test('leaves no deleted text in the database file', async () => {
  const storage = await createPopulatedStorage();
  const [{ title }] = await storage.database.sessions.list();

  await deleteAllData(storage);

  const fileBytes = Buffer.from(storage.connection.exportFile());
  expect(fileBytes.includes(title)).toBe(false);
});
