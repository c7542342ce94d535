import { subDays } from 'date-fns/subDays';
import {
  RECENT_HUMIDITY_DAYS,
  type PlaceHumidity,
} from '../../model/recentHumidity';
import type { SqlExecutor } from '../SqlConnection';

/** One entry per place that has recent readings, in ascending order of humidity. */
export async function queryRecentHumidity(
  sql: SqlExecutor,
  now: number,
): Promise<PlaceHumidity[]> {
  // Beside a single MAX, SQLite takes the bare humidityPct from the same row.
  const rows = await sql.execute(
    `SELECT place, ROUND(AVG(humidityPct), 1) AS meanHumidityPct,
      MAX(takenAt), humidityPct AS latestHumidityPct FROM climateReadings
    WHERE takenAt >= ? GROUP BY place ORDER BY meanHumidityPct`,
    [subDays(now, RECENT_HUMIDITY_DAYS).getTime()],
  );
  return rows.map(row => ({
    place: String(row.place),
    meanHumidityPct: Number(row.meanHumidityPct),
    latestHumidityPct: Number(row.latestHumidityPct),
  }));
}
