export const instrumentsMigration = [
  `CREATE TABLE customTunings (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    notes TEXT NOT NULL,
    hasPairedCourses INTEGER NOT NULL,
    shortString TEXT,
    isFretless INTEGER NOT NULL
  ) STRICT`,
  // tuningId has no foreign key because built-in tunings are not stored.
  `CREATE TABLE instruments (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    guitarKind TEXT,
    stringCount INTEGER NOT NULL,
    tuningId TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
];
