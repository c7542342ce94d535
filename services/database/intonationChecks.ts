import {
  intonationCheckSchema,
  type IntonationCheck,
} from '../../model/intonationCheck';
import type { Table } from './Table';

export const intonationChecksTable: Table<IntonationCheck> = {
  name: 'intonationChecks',
  schema: intonationCheckSchema,
  orderBy: 'takenAt DESC, rowid DESC',
  jsonColumns: ['notes', 'openCents', 'fret12Cents', 'verdicts'],
};
