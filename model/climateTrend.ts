import { millisecondsInDay } from 'date-fns/constants';
import { formatCount } from '../text/formatNumber';
import { capitalizeFirst } from '../text/formatText';
import type { ClimateFlag } from './climateReading';

/** The humidity during a longer interval without readings is treated as unknown. */
export const MAX_TREND_GAP_MS = 14 * millisecondsInDay;

/** The latest consecutive readings of one place that have the same flag. */
export interface ClimateTrend {
  flag: ClimateFlag;
  firstTakenAt: number;
  lastTakenAt: number;
}

/** Formats as "Dry for 4 days". Only the time between readings counts. */
export function describeClimateTrend(
  { flag, firstTakenAt, lastTakenAt }: ClimateTrend,
  now = Date.now(),
): string {
  const dayCount = Math.round((lastTakenAt - firstTakenAt) / millisecondsInDay);
  const isCurrent = now - lastTakenAt <= MAX_TREND_GAP_MS;
  const duration =
    isCurrent && dayCount > 0
      ? `for ${formatCount(dayCount, 'day')}`
      : 'at the last reading';
  return `${capitalizeFirst(flag)} ${duration}`;
}
