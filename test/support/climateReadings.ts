import { millisecondsInDay } from 'date-fns/constants';
import { createClimateReading } from '../../model/climateReading';
import { createId } from '../../model/createId';

const NOW = Date.now();

export function buildClimateReading({ ageDays = 0, ...overrides } = {}) {
  return createClimateReading({
    id: createId(),
    takenAt: NOW - Math.round(ageDays * millisecondsInDay),
    humidityPct: 45,
    tempC: 21,
    place: 'Music room',
    ...overrides,
  });
}

/** One reading per day, starting today and going back in time. */
export function buildDailyReadings(humidityValues: number[]) {
  return humidityValues.map((humidityPct, ageDays) =>
    buildClimateReading({ humidityPct, ageDays }),
  );
}
