import { instrumentSchema, type Instrument } from '../../model/instrument';
import type { Table } from './Table';

export const instrumentsTable: Table<Instrument> = {
  name: 'instruments',
  schema: instrumentSchema,
  orderBy: 'createdAt, rowid',
};
