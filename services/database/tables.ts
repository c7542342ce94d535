import type { z } from 'zod';
import { customTuningsTable } from './customTunings';
import { instrumentsTable } from './instruments';

/** A table is listed after the tables that its foreign keys reference. */
export const TABLES = {
  customTunings: customTuningsTable,
  instruments: instrumentsTable,
};

export type TableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** The record type of each table. */
export type Records = {
  [Name in TableName]: z.infer<(typeof TABLES)[Name]['schema']>;
};
