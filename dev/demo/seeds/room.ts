import { createClimateReading } from '../../../model/climateReading';
import { createRandom, drawBetween } from '../../signals/random';
import { getTimestampDaysAgo, type DemoSeed } from '../demoRecords';

const HISTORY_DAY_COUNT = 364;
const MAX_TIME_JITTER_MS = 2 * 3_600_000;
/** Indexed by age in days. */
const RECENT_ROOM_HUMIDITY_PCT = [
  35, 39, 36, 38, 39, 41, 43, 45, 47, 53, 58, 51, 48, 46,
];

/** A room that has just turned dry after a humid season, and a case that stays stable. */
export const seedRecords: DemoSeed = async ({ climateReadings }) => {
  const random = createRandom(8);

  function saveReading(place: string, ageDays: number, humidityPct: number) {
    return climateReadings.save(
      createClimateReading({
        id: `demo-${place}-${ageDays}`,
        takenAt:
          getTimestampDaysAgo(ageDays) -
          Math.round(random() * MAX_TIME_JITTER_MS),
        humidityPct: Math.round(humidityPct),
        tempC: Math.round(drawBetween(random, 19, 22)),
        place,
      }),
    );
  }

  for (const [ageDays, humidityPct] of RECENT_ROOM_HUMIDITY_PCT.entries()) {
    await saveReading('Music room', ageDays, humidityPct);
  }
  for (
    let ageDays = RECENT_ROOM_HUMIDITY_PCT.length;
    ageDays < HISTORY_DAY_COUNT;
    ageDays += 7
  ) {
    const seasonalPct =
      50 - 10 * Math.cos((2 * Math.PI * ageDays) / HISTORY_DAY_COUNT);
    await saveReading(
      'Music room',
      ageDays,
      seasonalPct + drawBetween(random, -3, 3),
    );
  }
  for (let ageDays = 1; ageDays < 60; ageDays += 4) {
    await saveReading('Dreadnought case', ageDays, drawBetween(random, 45, 50));
  }
};
