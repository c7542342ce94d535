import { customTuningSchema, type CustomTuning } from '../../model/tuning';
import type { Table } from './Table';

export const customTuningsTable: Table<CustomTuning> = {
  name: 'customTunings',
  schema: customTuningSchema,
  orderBy: 'name COLLATE NOCASE',
  jsonColumns: ['notes', 'shortString'],
  booleanColumns: ['hasPairedCourses', 'isFretless'],
};
