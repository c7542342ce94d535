export const sessionsMigration = [
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    "key" TEXT,
    tempo INTEGER,
    chords TEXT NOT NULL,
    tab TEXT NOT NULL,
    instrumentId TEXT REFERENCES instruments ON DELETE SET NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX sessionsByUpdatedAt ON sessions (updatedAt)',
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    kind TEXT NOT NULL,
    fileName TEXT NOT NULL,
    durationS REAL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX attachmentsBySession ON attachments (sessionId, createdAt)',
];
