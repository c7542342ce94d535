import {
  computePeriodStart,
  type ClimateFilter,
  type PlaceSummary,
} from '../../model/climateFilter';
import type { ClimateReading } from '../../model/climateReading';
import { MAX_TREND_GAP_MS, type ClimateTrend } from '../../model/climateTrend';
import { findMatchingPlace } from '../../model/place';
import { climateReadingsTable } from './climateReadings';
import type { DataAccess, Database } from './Database';
import { decodeRow } from './Table';
import { queryTimeSeries, type TimePoint } from './timeSeries';

function buildFilterCondition({ place, period }: ClimateFilter) {
  const startTime = computePeriodStart(period);
  return place === null
    ? { condition: 'takenAt >= ?', parameters: [startTime] }
    : {
        condition: 'place = ? AND takenAt >= ?',
        parameters: [place, startTime],
      };
}

/** Sorted by latest reading, newest first. */
export async function listPlaceSummaries({
  sql,
}: DataAccess): Promise<PlaceSummary[]> {
  // The recursion costs one index seek per place, where GROUP BY would scan every row.
  const rows = await sql.execute(
    `WITH RECURSIVE places (name) AS (
      SELECT MIN(place) FROM climateReadings
      UNION ALL
      SELECT (SELECT MIN(place) FROM climateReadings WHERE place > name)
      FROM places WHERE name IS NOT NULL
    )
    SELECT name, (SELECT MAX(takenAt) FROM climateReadings WHERE place = name) AS lastTakenAt
    FROM places WHERE name IS NOT NULL ORDER BY lastTakenAt DESC`,
  );
  return rows.map(row => ({
    place: String(row.name),
    lastTakenAt: Number(row.lastTakenAt),
  }));
}

export async function listClimateReadings(
  { sql }: DataAccess,
  filter: ClimateFilter,
  { limit, offset }: { limit: number; offset: number },
): Promise<ClimateReading[]> {
  const { condition, parameters } = buildFilterCondition(filter);
  const rows = await sql.execute(
    `SELECT * FROM climateReadings WHERE ${condition}
    ORDER BY ${climateReadingsTable.orderBy} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map(row => decodeRow(climateReadingsTable, row));
}

export function queryHumiditySeries(
  { sql }: DataAccess,
  filter: ClimateFilter,
): Promise<TimePoint[]> {
  const { condition, parameters } = buildFilterCondition(filter);
  return queryTimeSeries(
    sql,
    `SELECT takenAt AS timestamp, humidityPct AS value FROM climateReadings WHERE ${condition}`,
    parameters,
  );
}

/** Resolves with null if `place` has no readings. */
export async function queryClimateTrend(
  { climateReadings, sql }: DataAccess,
  place: string,
): Promise<ClimateTrend | null> {
  const [latest] = await climateReadings.list({ where: { place }, limit: 1 });
  if (!latest) {
    return null;
  }
  // Each recursion step seeks the earliest reading within the gap limit and after the last flag change.
  const [{ firstTakenAt }] = await sql.execute(
    `WITH RECURSIVE steps (stepTime, changeTime) AS (
      SELECT ?, IFNULL(MAX(takenAt) + 1, 0) FROM climateReadings WHERE place = ? AND flag <> ?
      UNION
      SELECT (SELECT MIN(takenAt) FROM climateReadings
        WHERE place = ? AND takenAt >= MAX(stepTime - ?, changeTime)), changeTime
      FROM steps
    )
    SELECT MIN(stepTime) AS firstTakenAt FROM steps`,
    [latest.takenAt, place, latest.flag, place, MAX_TREND_GAP_MS],
  );
  return {
    flag: latest.flag,
    firstTakenAt: Number(firstTakenAt),
    lastTakenAt: latest.takenAt,
  };
}

/**
 * Keeps one spelling per place, so that queries can compare places exactly. A reading
 * added to a place takes its spelling; an edit to only the spelling renames the place.
 */
export function saveClimateReading(
  database: Database,
  reading: ClimateReading,
): Promise<ClimateReading> {
  return database.runTransaction(async transaction => {
    const summaries = await listPlaceSummaries(transaction);
    const storedPlace =
      findMatchingPlace(
        summaries.map(({ place }) => place),
        reading.place,
      ) ?? reading.place;
    const previous = await transaction.climateReadings.get(reading.id);
    const isRename =
      previous?.place === storedPlace && reading.place !== storedPlace;
    if (isRename) {
      await transaction.sql.execute(
        'UPDATE climateReadings SET place = ? WHERE place = ?',
        [reading.place, storedPlace],
      );
    }
    const savedReading = isRename
      ? reading
      : { ...reading, place: storedPlace };
    await transaction.climateReadings.save(savedReading);
    return savedReading;
  });
}
