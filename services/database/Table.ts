import type { z } from 'zod';
import type { SqlRow, SqlValue } from '../SqlConnection';

export interface StoredRecord {
  id: string;
}

/** Maps a record type to a table that has one column per key of `schema`. */
export interface Table<Item extends StoredRecord> {
  name: string;
  schema: z.ZodType<Item> & { shape: object };
  /** The ORDER BY clause of `Repository.list`. */
  orderBy: string;
  jsonColumns?: string[];
  booleanColumns?: string[];
  /** The column that holds a media file name. A file lives as long as a row names it. */
  mediaColumn?: string;
}

export function encodeValue(
  table: Table<StoredRecord>,
  column: string,
  value: unknown,
): SqlValue {
  if (value === null) {
    return null;
  }
  if (table.jsonColumns?.includes(column)) {
    return JSON.stringify(value);
  }
  if (typeof value === 'boolean') {
    return Number(value);
  }
  if (typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  throw new TypeError(
    `Cannot encode ${typeof value} for column ${table.name}.${column}`,
  );
}

function decodeValue(
  table: Table<StoredRecord>,
  column: string,
  value: SqlValue,
): unknown {
  if (table.jsonColumns?.includes(column) && typeof value === 'string') {
    return JSON.parse(value);
  }
  return table.booleanColumns?.includes(column) ? value === 1 : value;
}

/** Rows are validated when written, so decoding does not validate again. */
export function decodeRow<Item extends StoredRecord>(
  table: Table<Item>,
  row: SqlRow,
): Item {
  const entries = Object.keys(table.schema.shape).map(column => [
    column,
    decodeValue(table, column, row[column]),
  ]);
  return Object.fromEntries(entries);
}
