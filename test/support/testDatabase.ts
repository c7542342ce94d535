import initSqlJs from 'sql.js';
import { executeStatement } from '../../dev/services/sqlJs';
import { openDatabase } from '../../services/database/Database';

/** Real SQLite in memory. The data outlives `close()`, so a test can reopen it. */
export async function createTestConnection(fileBytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(fileBytes);
  return {
    execute: async (sql, parameters?) =>
      executeStatement(database, sql, parameters),
    close() {},
    exportFile: () => database.export(),
  };
}

export async function createTestDatabase() {
  return openDatabase(createTestConnection);
}
