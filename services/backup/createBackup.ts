import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import type { AppStorage } from '../AppStorage';
import type { DataAccess } from '../database/Database';
import { countAllRecords, scanTable } from '../database/scanTable';
import { TABLE_NAMES, TABLES, type TableName } from '../database/tables';
import type { FilePath, FileStore } from '../FileStore';
import { getMediaPath, getTempPath, listReferencedMedia } from '../media';
import { loadSettings } from '../settingsStorage';
import {
  APP_ID,
  BackupError,
  FORMAT_VERSION,
  getMediaEntryName,
  getPageEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_ARCHIVE_BYTES,
  type Manifest,
} from './format';
import { createProgressCounter, type ProgressListener } from './progress';
import { createZipWriter } from './zipWriter';

const DEFAULT_PAGE_SIZE = 200;
// A message can hold a 1.5 MB photo, so a default page could exceed MAX_ENTRY_BYTES.
const CHAT_MESSAGE_PAGE_SIZE = 10;

function getPageSize(tableName: TableName): number {
  return tableName === 'chatMessages'
    ? CHAT_MESSAGE_PAGE_SIZE
    : DEFAULT_PAGE_SIZE;
}

/** Omits missing files, and rejects before anything is copied if the total is over the limit. */
async function listExistingMedia(
  access: DataAccess,
  files: FileStore,
): Promise<string[]> {
  const fileNames: string[] = [];
  let totalSize = 0;
  for (const fileName of await listReferencedMedia(access)) {
    const size = await files.getSize(getMediaPath(fileName));
    if (size !== null) {
      fileNames.push(fileName);
      totalSize += size;
    }
  }
  if (totalSize > MAX_ARCHIVE_BYTES) {
    throw new BackupError('overLimit');
  }
  return fileNames;
}

async function buildManifest(
  access: DataAccess,
  { files, keyValueStore }: AppStorage,
): Promise<Manifest> {
  // Parsing drops the install id.
  return manifestSchema.parse({
    app: APP_ID,
    formatVersion: FORMAT_VERSION,
    createdAt: Date.now(),
    settings: await loadSettings(keyValueStore),
    recordCounts: await countAllRecords(access),
    mediaFileNames: await listExistingMedia(access, files),
  });
}

async function writeArchive(
  access: DataAccess,
  storage: AppStorage,
  path: FilePath,
  onProgress: ProgressListener,
) {
  const manifest = await buildManifest(access, storage);
  const progress = createProgressCounter(manifest, onProgress);
  const zip = createZipWriter(storage.files, path);
  await zip.addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest)));
  for (const tableName of TABLE_NAMES) {
    await scanTable(
      access,
      TABLES[tableName],
      getPageSize(tableName),
      async (records, pageIndex) => {
        await zip.addEntry(
          getPageEntryName(tableName, pageIndex),
          strToU8(JSON.stringify(records)),
        );
        progress.addRecords(records.length);
      },
    );
  }
  for (const fileName of manifest.mediaFileNames) {
    await zip.addEntry(
      getMediaEntryName(fileName),
      await storage.files.read(getMediaPath(fileName)),
    );
    progress.addMediaFile();
  }
  await zip.close();
}

/** Writes a backup to the cache and resolves with its path. */
export async function createBackup(
  storage: AppStorage,
  onProgress: ProgressListener,
): Promise<FilePath> {
  const path = getTempPath(
    `strumwright-backup-${format(Date.now(), 'yyyy-MM-dd')}.zip`,
  );
  await storage.files.remove(path);
  try {
    // The transaction blocks other writes, so the records and files are one snapshot.
    await storage.database.runTransaction(transaction =>
      writeArchive(transaction, storage, path, onProgress),
    );
  } catch (error) {
    await storage.files.remove(path);
    throw error;
  }
  return path;
}
