import {
  tuningReadingSchema,
  type TuningReading,
} from '../../model/tuningReading';
import type { Table } from './Table';

export const tuningReadingsTable: Table<TuningReading> = {
  name: 'tuningReadings',
  schema: tuningReadingSchema,
  orderBy: 'takenAt DESC, rowid DESC',
  jsonColumns: ['notes', 'centsPerString'],
};
