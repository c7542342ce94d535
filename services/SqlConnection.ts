export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs exactly one statement and resolves with its result rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

/** One open SQLite connection. The caller issues BEGIN, COMMIT and PRAGMA statements. */
export interface SqlConnection extends SqlExecutor {
  close(): void;
}
