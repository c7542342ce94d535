export const roomMigration = [
  `CREATE TABLE climateReadings (
    id TEXT PRIMARY KEY,
    takenAt INTEGER NOT NULL,
    humidityPct REAL NOT NULL,
    tempC REAL NOT NULL,
    place TEXT NOT NULL,
    flag TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX climateReadingsByTime ON climateReadings (takenAt)',
  'CREATE INDEX climateReadingsByPlace ON climateReadings (place, takenAt)',
];
