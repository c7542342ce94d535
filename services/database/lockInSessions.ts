import {
  lockInSessionSchema,
  type LockInSession,
} from '../../model/lockInSession';
import type { Table } from './Table';

export const lockInSessionsTable: Table<LockInSession> = {
  name: 'lockInSessions',
  schema: lockInSessionSchema,
  orderBy: 'startedAt DESC, rowid DESC',
  jsonColumns: ['offsetsMs'],
};
