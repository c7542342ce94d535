import type { SqlExecutor, SqlRow, SqlValue } from '../SqlConnection';

export const MAX_POINT_COUNT = 100;

// Each interval contributes its minimum and maximum; the first and last rows add two points.
const INTERVAL_COUNT = MAX_POINT_COUNT / 2 - 1;

export interface TimePoint {
  timestamp: number;
  value: number;
}

function decodePoint(row: SqlRow): TimePoint {
  return { timestamp: Number(row.timestamp), value: Number(row.value) };
}

/**
 * Runs `select`, which must yield `timestamp` and `value` columns, and returns at
 * most MAX_POINT_COUNT points in time order. Downsampling keeps the extremes.
 */
export async function queryTimeSeries(
  sql: SqlExecutor,
  select: string,
  parameters: SqlValue[],
): Promise<TimePoint[]> {
  const [{ rowCount, startTime, durationMs }] = await sql.execute(
    `SELECT COUNT(*) AS rowCount, MIN(timestamp) AS startTime,
      MAX(timestamp) - MIN(timestamp) + 1 AS durationMs FROM (${select})`,
    parameters,
  );
  if (Number(rowCount) <= MAX_POINT_COUNT) {
    const rows = await sql.execute(
      `SELECT * FROM (${select}) ORDER BY timestamp`,
      parameters,
    );
    return rows.map(decodePoint);
  }
  // Beside a single MIN or MAX, SQLite takes the other column from the same row.
  const rows = await sql.execute(
    `WITH series AS (${select}),
      points AS (SELECT *, CAST((timestamp - ?) * ${INTERVAL_COUNT} / ? AS INTEGER) AS intervalIndex FROM series)
    SELECT timestamp, MIN(value) AS value FROM points GROUP BY intervalIndex
    UNION SELECT timestamp, MAX(value) FROM points GROUP BY intervalIndex
    UNION SELECT MIN(timestamp), value FROM points
    UNION SELECT MAX(timestamp), value FROM points
    ORDER BY timestamp`,
    [...parameters, startTime, durationMs],
  );
  return rows.map(decodePoint);
}
