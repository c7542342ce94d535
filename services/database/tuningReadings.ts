import {
  tuningReadingSchema,
  type TuningReading,
} from '../../model/tuningReading';
import type { SqlExecutor } from '../SqlConnection';
import type { Table } from './Table';
import { MAX_POINT_COUNT, queryTimeSeries, type TimePoint } from './timeSeries';

export const tuningReadingsTable: Table<TuningReading> = {
  name: 'tuningReadings',
  schema: tuningReadingSchema,
  orderBy: 'takenAt DESC, rowid DESC',
  jsonColumns: ['notes', 'centsPerString'],
};

export type HistoryRange = 'latest' | 'all';

/** The mean offset of each reading over time. The cost of `latest` does not grow with the table. */
export function queryMeanOffsets(
  sql: SqlExecutor,
  instrumentId: string,
  range: HistoryRange,
): Promise<TimePoint[]> {
  const limitClause =
    range === 'latest' ? `ORDER BY takenAt DESC LIMIT ${MAX_POINT_COUNT}` : '';
  return queryTimeSeries(
    sql,
    `SELECT takenAt AS timestamp, meanAbsCents AS value FROM tuningReadings
    WHERE instrumentId = ? ${limitClause}`,
    [instrumentId],
  );
}
