import type { SqlExecutor } from '../SqlConnection';

/** Commits if `work` resolves and rolls back if it rejects. */
export async function runInTransaction<Result>(
  sql: SqlExecutor,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await sql.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}
