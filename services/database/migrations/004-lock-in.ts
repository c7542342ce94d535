export const lockInMigration = [
  `CREATE TABLE lockInSessions (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    bpm INTEGER NOT NULL,
    subdivision TEXT NOT NULL,
    hits INTEGER NOT NULL,
    inPocket INTEGER NOT NULL,
    meanOffsetMs REAL NOT NULL,
    offsetsMs TEXT NOT NULL,
    ignoredCount INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX lockInSessionsByTime ON lockInSessions (startedAt)',
];
