import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

/** In ascending order of length. */
export const CLIMATE_PERIODS = [
  'twoWeeks',
  'month',
  'threeMonths',
  'year',
  'all',
] as const;

export type ClimatePeriod = (typeof CLIMATE_PERIODS)[number];

export interface ClimateFilter {
  /** Null selects every place. */
  place: string | null;
  period: ClimatePeriod;
}

export interface PlaceSummary {
  place: string;
  lastTakenAt: number;
}

const DEFAULT_PERIOD = 'twoWeeks';
const DAY_COUNTS = { twoWeeks: 14, month: 31, threeMonths: 92, year: 365 };

/** The earliest timestamp in `period`. */
export function computePeriodStart(
  period: ClimatePeriod,
  now = Date.now(),
): number {
  return period === 'all'
    ? 0
    : startOfDay(subDays(now, DAY_COUNTS[period])).getTime();
}

/** The shortest period that contains both `period` and `timestamp`. */
export function extendPeriod(
  period: ClimatePeriod,
  timestamp: number,
  now = Date.now(),
): ClimatePeriod {
  const candidates = CLIMATE_PERIODS.slice(CLIMATE_PERIODS.indexOf(period));
  return (
    candidates.find(
      candidate => computePeriodStart(candidate, now) <= timestamp,
    ) ?? 'all'
  );
}

/**
 * Completes `requested` so that it selects the latest reading. `summaries` is
 * sorted newest first. A place that no longer has readings counts as unset.
 */
export function resolveClimateFilter(
  requested: Partial<ClimateFilter>,
  summaries: PlaceSummary[],
  now = Date.now(),
): ClimateFilter {
  const summary =
    summaries.find(({ place }) => place === requested.place) ?? summaries.at(0);
  const isAllPlaces = requested.place === null && summaries.length > 1;
  return {
    place: summary && !isAllPlaces ? summary.place : null,
    period:
      requested.period ??
      extendPeriod(DEFAULT_PERIOD, summary?.lastTakenAt ?? now, now),
  };
}
