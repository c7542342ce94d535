// A media file is written before its row and removed after it. An interruption
// therefore leaves at worst an orphaned file, which the next start-up removes.
import { createId } from '../model/createId';
import type { DataAccess, Database } from './database/Database';
import { TABLES } from './database/tables';
import type { FilePath, FileStore } from './FileStore';

const MEDIA_DIRECTORY = 'documents/media';
const TEMP_DIRECTORY = 'cache/temp';

export function getMediaPath(fileName: string): FilePath {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

/** The file is removed at the next start-up. */
export function getTempPath(fileName: string): FilePath {
  return `${TEMP_DIRECTORY}/${fileName}`;
}

/** Returns a unique file name with the extension of `sourceName`. */
export function createMediaFileName(sourceName: string): string {
  return (
    createId() + sourceName.slice(sourceName.lastIndexOf('.')).toLowerCase()
  );
}

/** Copies `source` into the media directory and resolves with its new file name. */
export async function importMediaFile(
  files: FileStore,
  source: FilePath,
): Promise<string> {
  const fileName = createMediaFileName(source);
  await files.copy(source, getMediaPath(fileName));
  return fileName;
}

export async function listReferencedMedia({
  sql,
}: DataAccess): Promise<Set<string>> {
  const fileNames = new Set<string>();
  for (const { name, mediaColumn } of Object.values(TABLES)) {
    if (mediaColumn) {
      const rows = await sql.execute(
        `SELECT ${mediaColumn} FROM ${name} WHERE ${mediaColumn} IS NOT NULL`,
      );
      rows.forEach(row => fileNames.add(String(row[mediaColumn])));
    }
  }
  return fileNames;
}

async function removeUnreferencedMedia(
  database: Database,
  files: FileStore,
  candidateNames: Iterable<string>,
) {
  const referencedNames = await listReferencedMedia(database);
  for (const fileName of candidateNames) {
    if (!referencedNames.has(fileName)) {
      await files.remove(getMediaPath(fileName));
    }
  }
}

/** Runs `work` in a transaction, then removes the files whose rows it deleted. */
export async function runWithMediaCleanup(
  database: Database,
  files: FileStore,
  work: (transaction: DataAccess) => Promise<void>,
): Promise<void> {
  const previousNames = await listReferencedMedia(database);
  await database.runTransaction(work);
  // The transaction has committed, so a failure here must not be reported as a failed write.
  await removeUnreferencedMedia(database, files, previousNames).catch(() => {});
}

/** Removes temporary files and media files that no row names. */
export async function removeOrphanedFiles(
  database: Database,
  files: FileStore,
): Promise<void> {
  await removeUnreferencedMedia(
    database,
    files,
    await files.listFiles(MEDIA_DIRECTORY),
  );
  await files.remove(TEMP_DIRECTORY);
}
