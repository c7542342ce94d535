import {
  climateReadingSchema,
  type ClimateReading,
} from '../../model/climateReading';
import type { Table } from './Table';

export const climateReadingsTable: Table<ClimateReading> = {
  name: 'climateReadings',
  schema: climateReadingSchema,
  orderBy: 'takenAt DESC, rowid DESC',
};
