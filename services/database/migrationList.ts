import type { Migration } from './migrate';
import { instrumentsMigration } from './migrations/001-instruments';

/** The schema version is this list's length. Append only: never edit a released migration. */
export const MIGRATIONS: Migration[] = [instrumentsMigration];
