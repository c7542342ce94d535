import { snagTestSchema, type SnagTest } from '../../model/snagTest';
import type { Table } from './Table';

export const snagTestsTable: Table<SnagTest> = {
  name: 'snagTests',
  schema: snagTestSchema,
  orderBy: 'takenAt DESC, rowid DESC',
  jsonColumns: ['snagFrets', 'snagFretsTreble'],
};
