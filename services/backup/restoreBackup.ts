import type { AppStorage } from '../AppStorage';
import type { DataAccess } from '../database/Database';
import type { Repository } from '../database/Repository';
import type { StoredRecord } from '../database/Table';
import { TABLE_NAMES } from '../database/tables';
import type { FileStore } from '../FileStore';
import { getMediaPath } from '../media';
import { BackupError, type Manifest } from './format';
import type { Backup } from './openBackup';
import { createProgressCounter, type ProgressListener } from './progress';
import { replaceAllData } from './replaceAllData';

async function extractMediaFile(
  files: FileStore,
  backup: Backup,
  fileName: string,
) {
  const bytes = await backup.readMedia(fileName);
  const path = getMediaPath(fileName);
  // Media files are immutable and uniquely named, so a complete copy is never rewritten.
  if ((await files.getSize(path)) !== bytes.length) {
    await files.write(path, bytes);
  }
}

async function assertConsistent(
  transaction: DataAccess,
  { recordCounts }: Manifest,
) {
  const foreignKeyViolations = await transaction.sql.execute(
    'PRAGMA foreign_key_check',
  );
  if (foreignKeyViolations.length > 0) {
    throw new BackupError('corrupt');
  }
  for (const tableName of TABLE_NAMES) {
    if (
      (await transaction[tableName].count()) !== (recordCounts[tableName] ?? 0)
    ) {
      throw new BackupError('corrupt');
    }
  }
}

/** Replaces all data with the backup's. After a failure the previous data is intact. */
export function restoreBackup(
  storage: AppStorage,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { manifest } = backup;
  const progress = createProgressCounter(manifest, onProgress);
  return replaceAllData(storage, manifest.settings, async transaction => {
    // Deferring lets assertConsistent report a dangling reference as a damaged backup.
    await transaction.sql.execute('PRAGMA defer_foreign_keys = ON');
    await backup.scanRecords(async (tableName, records) => {
      const repository: Repository<StoredRecord> = transaction[tableName];
      for (const record of records) {
        await repository.save(record);
      }
      progress.addRecords(records.length);
    });
    await assertConsistent(transaction, manifest);
    for (const fileName of manifest.mediaFileNames) {
      await extractMediaFile(storage.files, backup, fileName);
      progress.addMediaFile();
    }
  });
}
