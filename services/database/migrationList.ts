import type { Migration } from './migrate';
import { instrumentsMigration } from './migrations/001-instruments';
import { tuneMigration } from './migrations/002-tune';
import { metronomeMigration } from './migrations/003-metronome';
import { rigMigration } from './migrations/005-rig';
import { chatMigration } from './migrations/006-chat';

/** The schema version is this list's length. Append only: never edit a released migration. */
export const MIGRATIONS: Migration[] = [
  instrumentsMigration,
  tuneMigration,
  metronomeMigration,
  rigMigration,
  chatMigration,
];
