import {
  setupBaselineSchema,
  type SetupBaseline,
} from '../../model/setupBaseline';
import type { Table } from './Table';

export const setupBaselinesTable: Table<SetupBaseline> = {
  name: 'setupBaselines',
  schema: setupBaselineSchema,
  orderBy: 'measuredAt DESC, rowid DESC',
  mediaColumn: 'photoFileName',
};
