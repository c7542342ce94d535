import type { z } from 'zod';
import { boardsTable, pedalsTable } from './boards';
import { chatThreadsTable, chatMessagesTable } from './chats';
import { climateReadingsTable } from './climateReadings';
import { customTuningsTable } from './customTunings';
import { instrumentsTable } from './instruments';
import { intonationChecksTable } from './intonationChecks';
import { lockInSessionsTable } from './lockInSessions';
import { metronomePresetsTable } from './metronomePresets';
import { sessionsTable, attachmentsTable } from './sessions';
import { setupBaselinesTable } from './setupBaselines';
import { snagTestsTable } from './snagTests';
import { tuningReadingsTable } from './tuningReadings';

/** A table is listed after the tables that its foreign keys reference. */
export const TABLES = {
  customTunings: customTuningsTable,
  instruments: instrumentsTable,
  tuningReadings: tuningReadingsTable,
  intonationChecks: intonationChecksTable,
  metronomePresets: metronomePresetsTable,
  lockInSessions: lockInSessionsTable,
  boards: boardsTable,
  pedals: pedalsTable,
  chatThreads: chatThreadsTable,
  chatMessages: chatMessagesTable,
  setupBaselines: setupBaselinesTable,
  snagTests: snagTestsTable,
  climateReadings: climateReadingsTable,
  sessions: sessionsTable,
  attachments: attachmentsTable,
};

export type TableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** The record type of each table. */
export type Records = {
  [Name in TableName]: z.infer<(typeof TABLES)[Name]['schema']>;
};
