import type { SqlExecutor } from '../SqlConnection';
import { decodeRow, encodeValue, type StoredRecord, type Table } from './Table';

export interface ListOptions<Item> {
  /** Column values that a record must equal. */
  where?: Partial<Item>;
  limit?: number;
  offset?: number;
}

export interface Repository<Item> {
  get(id: string): Promise<Item | null>;
  list(options?: ListOptions<Item>): Promise<Item[]>;
  count(where?: Partial<Item>): Promise<number>;
  /** Validates `record`, then inserts it or updates the row with its id. */
  save(record: Item): Promise<void>;
  remove(id: string): Promise<void>;
}

const NO_LIMIT = -1;

function buildWhereClause(table: Table<StoredRecord>, where: object) {
  const entries = Object.entries(where);
  const conditions = entries.map(([column]) => `"${column}" IS ?`);
  return {
    clause: entries.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '',
    parameters: entries.map(([column, value]) =>
      encodeValue(table, column, value),
    ),
  };
}

// INSERT OR REPLACE would delete the existing row and cascade to its children.
function buildUpsert(tableName: string, columns: string[]): string {
  const names = columns.map(column => `"${column}"`);
  const assignments = names.map(name => `${name} = excluded.${name}`);
  return `INSERT INTO ${tableName} (${names.join(', ')})
    VALUES (${names.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

export function createRepository<Item extends StoredRecord>(
  sql: SqlExecutor,
  table: Table<Item>,
): Repository<Item> {
  return {
    async get(id) {
      const [row] = await sql.execute(
        `SELECT * FROM ${table.name} WHERE id = ?`,
        [id],
      );
      return row ? decodeRow(table, row) : null;
    },

    async list({ where = {}, limit = NO_LIMIT, offset = 0 } = {}) {
      const { clause, parameters } = buildWhereClause(table, where);
      const rows = await sql.execute(
        `SELECT * FROM ${table.name} ${clause} ORDER BY ${table.orderBy} LIMIT ? OFFSET ?`,
        [...parameters, limit, offset],
      );
      return rows.map(row => decodeRow(table, row));
    },

    async count(where = {}) {
      const { clause, parameters } = buildWhereClause(table, where);
      const [row] = await sql.execute(
        `SELECT COUNT(*) AS rowCount FROM ${table.name} ${clause}`,
        parameters,
      );
      return Number(row.rowCount);
    },

    async save(record) {
      const validRecord = table.schema.parse(record);
      await sql.execute(
        buildUpsert(table.name, Object.keys(validRecord)),
        Object.entries(validRecord).map(([column, value]) =>
          encodeValue(table, column, value),
        ),
      );
    },

    async remove(id) {
      await sql.execute(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
    },
  };
}
