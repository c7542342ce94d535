import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlRow } from '../SqlConnection';

const DATABASE_FILE_NAME = 'strumwright.sqlite';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  const database = open({ name: DATABASE_FILE_NAME });
  return {
    async execute(sql, parameters) {
      const { rows } = await database.execute(sql, parameters);
      // The library's row type also covers BLOB columns, which the schema does not use.
      return rows as SqlRow[];
    },
    close: () => database.close(),
  };
}
