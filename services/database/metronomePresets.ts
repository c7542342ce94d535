import {
  metronomePresetSchema,
  type MetronomePreset,
} from '../../model/metronomePreset';
import type { Table } from './Table';

export const metronomePresetsTable: Table<MetronomePreset> = {
  name: 'metronomePresets',
  schema: metronomePresetSchema,
  orderBy: 'name COLLATE NOCASE',
  jsonColumns: ['emphases', 'ramp'],
};
