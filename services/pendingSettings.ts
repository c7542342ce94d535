// Settings live outside SQLite. To change atomically with the records, they are
// staged in the records' transaction and copied to the key-value store afterwards.
import type { Settings } from '../model/settings';
import type { DataAccess } from './database/Database';
import type { KeyValueStore } from './KeyValueStore';
import { saveSettings } from './settingsStorage';

export async function stagePendingSettings(
  { sql }: DataAccess,
  settings: Partial<Settings>,
): Promise<void> {
  await sql.execute('INSERT INTO pendingSettings (json) VALUES (?)', [
    JSON.stringify(settings),
  ]);
}

/** Also runs at start-up, to complete an interrupted restore or deletion. */
export async function applyPendingSettings(
  { sql }: DataAccess,
  store: KeyValueStore,
): Promise<void> {
  const rows = await sql.execute(
    'SELECT rowid, json FROM pendingSettings ORDER BY rowid',
  );
  for (const { rowid, json } of rows) {
    await saveSettings(store, JSON.parse(String(json)));
    await sql.execute('DELETE FROM pendingSettings WHERE rowid = ?', [rowid]);
  }
}
