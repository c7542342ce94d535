export const chatMigration = [
  // contextId has no foreign key because its table depends on kind.
  `CREATE TABLE chatThreads (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    contextId TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX chatThreadsByKind ON chatThreads (kind, createdAt)',
  // attachment is last, so that reading the other columns skips a photo's overflow pages.
  `CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    threadId TEXT NOT NULL REFERENCES chatThreads (id) ON DELETE CASCADE,
    turnIndex INTEGER NOT NULL,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    sentAt INTEGER NOT NULL,
    status TEXT NOT NULL,
    attachment TEXT
  ) STRICT`,
  'CREATE INDEX chatMessagesByThread ON chatMessages (threadId, turnIndex, role DESC)',
];
