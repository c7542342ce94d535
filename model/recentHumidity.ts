import { classifyHumidity, type ClimateFlag } from './climateReading';

export const RECENT_HUMIDITY_DAYS = 14;

/** Summarizes one place's readings over the last RECENT_HUMIDITY_DAYS. */
export interface PlaceHumidity {
  place: string;
  meanHumidityPct: number;
  latestHumidityPct: number;
}

/** A place is stable only if both its mean and its latest reading are. The mean takes precedence. */
export function classifyPlace({
  meanHumidityPct,
  latestHumidityPct,
}: PlaceHumidity): ClimateFlag {
  const meanFlag = classifyHumidity(meanHumidityPct);
  return meanFlag === 'stable' ? classifyHumidity(latestHumidityPct) : meanFlag;
}

export function describeHumidity(humidity: PlaceHumidity): string {
  const { place, meanHumidityPct, latestHumidityPct } = humidity;
  return `${place} has been ${classifyPlace(humidity)}: ${latestHumidityPct}% at the last reading, ${meanHumidityPct}% on average over ${RECENT_HUMIDITY_DAYS} days.`;
}
