import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlConnection } from '../../services/SqlConnection';
import { assertDiskNotFull } from '../simulation';
import { executeStatement, isWriteStatement } from './sqlJs';

const store = createStore('strumwright-sqlite', 'snapshots');
const SNAPSHOT_KEY = 'database';

/** Real SQLite in memory, with a snapshot in IndexedDB after each committed write. */
export async function openBrowserSqlConnection(): Promise<SqlConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(
    await get<Uint8Array>(SNAPSHOT_KEY, store),
  );
  let isInTransaction = false;

  function saveSnapshot() {
    // export() reopens the database, which resets its pragmas.
    const [pragma] = executeStatement(database, 'PRAGMA foreign_keys');
    const snapshot = database.export();
    database.run(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
    return set(SNAPSHOT_KEY, snapshot, store);
  }

  return {
    async execute(sql, parameters) {
      if (isWriteStatement(sql)) {
        assertDiskNotFull();
      }
      const rows = executeStatement(database, sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
        isInTransaction = sql.startsWith('BEGIN');
      }
      if (sql === 'COMMIT' || (isWriteStatement(sql) && !isInTransaction)) {
        await saveSnapshot();
      }
      return rows;
    },
    // The app and the dev controls share this connection until the page unloads.
    close() {},
  };
}
