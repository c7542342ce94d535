import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlRow, SqlValue } from '../../services/SqlConnection';

export function executeStatement(
  database: SqlJsDatabase,
  sql: string,
  parameters?: SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      // The schema has no BLOB column.
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE)\b/.test(sql);
}
