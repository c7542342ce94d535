import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../../services/database/Database';
import { TABLE_NAMES } from '../../services/database/tables';
import { getMediaPath, listReferencedMedia } from '../../services/media';
import { loadSettings, saveSettings } from '../../services/settingsStorage';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
} from './memoryStores';
import { createTestConnection } from './testDatabase';

export function readFixture(fileName: string) {
  return new Uint8Array(
    readFileSync(path.join(__dirname, '../fixtures', fileName)),
  );
}

export async function createStorage(databaseBytes?: Uint8Array) {
  const connection = await createTestConnection(databaseBytes);
  const keyValueStore = createMemoryKeyValueStore();
  await loadSettings(keyValueStore);
  return {
    connection,
    database: await openDatabase(async () => connection),
    files: createMemoryFileStore(),
    keyValueStore,
  };
}

/** Has rows in every table, their media files and a changed setting. */
export async function createPopulatedStorage() {
  const storage = await createStorage(readFixture('database-v10.sqlite'));
  for (const fileName of await listReferencedMedia(storage.database)) {
    await storage.files.write(getMediaPath(fileName), Buffer.from(fileName));
  }
  await saveSettings(storage.keyValueStore, { a4Hz: 432 });
  return storage;
}

/** Everything that a backup holds. */
export async function readSnapshot({ database, files, keyValueStore }) {
  const records = {};
  for (const tableName of TABLE_NAMES) {
    records[tableName] = await database[tableName].list();
  }
  const documents = [...files.contents].filter(([filePath]) =>
    filePath.startsWith('documents/'),
  );
  return {
    records,
    files: Object.fromEntries(documents),
    settings: { ...(await loadSettings(keyValueStore)), installId: undefined },
  };
}
