export const rigMigration = [
  `CREATE TABLE boards (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    supplyMa INTEGER,
    isSupplyEstimated INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX boardsByCreatedAt ON boards (createdAt)',
  `CREATE TABLE pedals (
    id TEXT PRIMARY KEY,
    boardId TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    currentMa INTEGER NOT NULL,
    voltage INTEGER NOT NULL,
    currentSource TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX pedalsByBoard ON pedals (boardId, position)',
];
