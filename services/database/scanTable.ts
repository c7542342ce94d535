import type { DataAccess } from './Database';
import { decodeRow, type StoredRecord, type Table } from './Table';
import { TABLE_NAMES, type TableName } from './tables';

/** Passes every record to `onPage` in insertion order, `pageSize` records at a time. */
export async function scanTable(
  { sql }: DataAccess,
  table: Table<StoredRecord>,
  pageSize: number,
  onPage: (records: StoredRecord[], pageIndex: number) => Promise<void>,
): Promise<void> {
  const query = `SELECT rowid, * FROM ${table.name} WHERE rowid > ? ORDER BY rowid LIMIT ?`;
  let rows = await sql.execute(query, [0, pageSize]);
  for (let pageIndex = 0; rows.length > 0; pageIndex++) {
    await onPage(
      rows.map(row => decodeRow(table, row)),
      pageIndex,
    );
    rows = await sql.execute(query, [rows[rows.length - 1].rowid, pageSize]);
  }
}

export async function countAllRecords(access: DataAccess) {
  const recordCounts: Partial<Record<TableName, number>> = {};
  for (const tableName of TABLE_NAMES) {
    recordCounts[tableName] = await access[tableName].count();
  }
  return recordCounts;
}
