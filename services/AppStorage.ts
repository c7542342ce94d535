import type { Database } from './database/Database';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import { removeOrphanedFiles } from './media';
import { applyPendingSettings } from './pendingSettings';

/** The three stores that together hold all of the player's data. */
export interface AppStorage {
  database: Database;
  files: FileStore;
  keyValueStore: KeyValueStore;
}

/**
 * Makes the files and settings consistent with the database. It never rejects,
 * because every start-up runs it again.
 */
export async function reconcileStorage({
  database,
  files,
  keyValueStore,
}: AppStorage): Promise<void> {
  await Promise.allSettled([
    removeOrphanedFiles(database, files),
    applyPendingSettings(database, keyValueStore),
  ]);
}
