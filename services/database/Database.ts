import type { SqlConnection, SqlExecutor } from '../SqlConnection';
import { createTaskQueue } from '../taskQueue';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrationList';
import { createRepository, type Repository } from './Repository';
import { TABLES, type Records, type TableName } from './tables';
import { runInTransaction } from './transaction';

export type Repositories = { [Name in TableName]: Repository<Records[Name]> };

/** One repository per table, and `sql` for the queries in this directory. */
export interface DataAccess extends Repositories {
  sql: SqlExecutor;
}

export interface Database extends DataAccess {
  /**
   * `work` must use its `transaction` argument. Statements issued through the
   * database wait for the transaction to end, so awaiting one would deadlock.
   */
  runTransaction<Result>(
    work: (transaction: DataAccess) => Promise<Result>,
  ): Promise<Result>;
}

function createDataAccess(sql: SqlExecutor): DataAccess {
  const entries = Object.entries(TABLES).map(([name, table]) => [
    name,
    createRepository<Records[TableName]>(sql, table),
  ]);
  return { ...Object.fromEntries(entries), sql };
}

function createDatabase(connection: SqlExecutor): Database {
  // There is one connection, so a concurrent statement would join an open transaction.
  const enqueue = createTaskQueue();
  const transaction = createDataAccess(connection);
  return {
    ...createDataAccess({
      execute: (sql, parameters) =>
        enqueue(() => connection.execute(sql, parameters)),
    }),
    runTransaction: work =>
      enqueue(() => runInTransaction(connection, () => work(transaction))),
  };
}

/** Opens and migrates the database. A failure leaves the stored data unchanged. */
export async function openDatabase(
  openConnection: () => Promise<SqlConnection>,
): Promise<Database> {
  const connection = await openConnection();
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await applyMigrations(connection, MIGRATIONS);
  } catch (error) {
    connection.close();
    throw error;
  }
  return createDatabase(connection);
}
