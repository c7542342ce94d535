export const pendingSettingsMigration = [
  `CREATE TABLE pendingSettings (json TEXT NOT NULL) STRICT`,
];
