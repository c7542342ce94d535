import type { SqlExecutor } from '../SqlConnection';
import { runInTransaction } from './transaction';

/** The statements that raise the schema version by one. */
export type Migration = string[];

export class SchemaTooNewError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
  }
}

/** Applies each pending migration and its version number in one transaction. */
export async function applyMigrations(
  sql: SqlExecutor,
  migrations: Migration[],
): Promise<void> {
  const [row] = await sql.execute('PRAGMA user_version');
  const storedVersion = Number(row.user_version);
  if (storedVersion > migrations.length) {
    throw new SchemaTooNewError(storedVersion, migrations.length);
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await runInTransaction(sql, async () => {
      for (const statement of migrations[index]) {
        await sql.execute(statement);
      }
      await sql.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
