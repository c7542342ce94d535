import type { Migration } from './migrate';
import { instrumentsMigration } from './migrations/001-instruments';
import { tuneMigration } from './migrations/002-tune';
import { metronomeMigration } from './migrations/003-metronome';
import { lockInMigration } from './migrations/004-lock-in';
import { rigMigration } from './migrations/005-rig';
import { chatMigration } from './migrations/006-chat';
import { benchMigration } from './migrations/007-bench';
import { roomMigration } from './migrations/008-room';
import { sessionsMigration } from './migrations/009-sessions';
import { pendingSettingsMigration } from './migrations/010-pending-settings';

/** The schema version is this list's length. Append only: never edit a released migration. */
export const MIGRATIONS: Migration[] = [
  instrumentsMigration,
  tuneMigration,
  metronomeMigration,
  lockInMigration,
  rigMigration,
  chatMigration,
  benchMigration,
  roomMigration,
  sessionsMigration,
  pendingSettingsMigration,
];
