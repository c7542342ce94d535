import { settingsSchema, type Settings } from '../../model/settings';
import { reconcileStorage, type AppStorage } from '../AppStorage';
import type { DataAccess } from '../database/Database';
import { TABLE_NAMES } from '../database/tables';
import { stagePendingSettings } from '../pendingSettings';

/** Replaces all records and the given settings. One transaction is the only commit point. */
export async function replaceAllData(
  storage: AppStorage,
  settings: Partial<Settings>,
  writeData?: (transaction: DataAccess) => Promise<void>,
): Promise<void> {
  try {
    await storage.database.runTransaction(async transaction => {
      for (const tableName of [...TABLE_NAMES].reverse()) {
        await transaction.sql.execute(`DELETE FROM ${tableName}`);
      }
      await writeData?.(transaction);
      await stagePendingSettings(transaction, settings);
    });
  } finally {
    await reconcileStorage(storage);
  }
}

/** Leaves no records or files, the default settings and a new install id. */
export async function deleteAllData(storage: AppStorage): Promise<void> {
  await replaceAllData(storage, settingsSchema.parse({}));
  // Deleted rows stay readable in SQLite's free pages until the file is rebuilt.
  // The deletion has committed, so a failure here must not be reported as a failed write.
  await storage.database.sql.execute('VACUUM').catch(() => {});
}
