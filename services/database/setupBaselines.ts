import {
  findLatestMetrics,
  type MetricReading,
} from '../../model/baselineHistory';
import {
  SETUP_METRICS,
  setupBaselineSchema,
  type SetupBaseline,
  type SetupMetric,
} from '../../model/setupBaseline';
import type { SqlExecutor } from '../SqlConnection';
import { decodeRow, type Table } from './Table';
import { queryTimeSeries, type TimePoint } from './timeSeries';

export const setupBaselinesTable: Table<SetupBaseline> = {
  name: 'setupBaselines',
  schema: setupBaselineSchema,
  orderBy: 'measuredAt DESC, rowid DESC',
  mediaColumn: 'photoFileName',
};

/** A baseline can omit metrics, so each metric's last two values are selected separately. */
export async function queryLatestMetrics(
  sql: SqlExecutor,
  instrumentId: string,
): Promise<MetricReading[]> {
  const { orderBy } = setupBaselinesTable;
  const conditions = SETUP_METRICS.map(
    metric => `id IN (SELECT id FROM setupBaselines
      WHERE instrumentId = ? AND ${metric} IS NOT NULL ORDER BY ${orderBy} LIMIT 2)`,
  );
  const rows = await sql.execute(
    `SELECT * FROM setupBaselines WHERE ${conditions.join(' OR ')} ORDER BY ${orderBy}`,
    conditions.map(() => instrumentId),
  );
  return findLatestMetrics(
    rows.map(row => decodeRow(setupBaselinesTable, row)),
  );
}

export function queryMetricSeries(
  sql: SqlExecutor,
  instrumentId: string,
  metric: SetupMetric,
): Promise<TimePoint[]> {
  return queryTimeSeries(
    sql,
    `SELECT measuredAt AS timestamp, ${metric} AS value FROM setupBaselines
    WHERE instrumentId = ? AND ${metric} IS NOT NULL`,
    [instrumentId],
  );
}
