export const metronomeMigration = [
  `CREATE TABLE metronomePresets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    bpm INTEGER NOT NULL,
    meter TEXT NOT NULL,
    subdivision TEXT NOT NULL,
    emphases TEXT NOT NULL,
    ramp TEXT
  ) STRICT`,
];
