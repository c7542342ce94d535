export const tuneMigration = [
  // tuningId has no foreign key, so that a record outlives its tuning.
  `CREATE TABLE tuningReadings (
    id TEXT PRIMARY KEY,
    instrumentId TEXT NOT NULL REFERENCES instruments (id) ON DELETE CASCADE,
    takenAt INTEGER NOT NULL,
    tuningId TEXT NOT NULL,
    tuningName TEXT NOT NULL,
    notes TEXT NOT NULL,
    a4Hz REAL NOT NULL,
    capoFret INTEGER NOT NULL,
    centsPerString TEXT NOT NULL,
    meanAbsCents REAL NOT NULL
  ) STRICT`,
  'CREATE INDEX tuningReadingsByInstrument ON tuningReadings (instrumentId, takenAt)',
  `CREATE TABLE intonationChecks (
    id TEXT PRIMARY KEY,
    instrumentId TEXT NOT NULL REFERENCES instruments (id) ON DELETE CASCADE,
    takenAt INTEGER NOT NULL,
    tuningId TEXT NOT NULL,
    tuningName TEXT NOT NULL,
    notes TEXT NOT NULL,
    a4Hz REAL NOT NULL,
    openCents TEXT NOT NULL,
    fret12Cents TEXT NOT NULL,
    verdicts TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX intonationChecksByInstrument ON intonationChecks (instrumentId, takenAt)',
];
