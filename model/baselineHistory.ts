import { roundTo } from '../text/formatNumber';
import {
  convertLength,
  formatSignedLength,
  LENGTH_DECIMALS,
  type LengthUnit,
} from './length';
import {
  SETUP_METRICS,
  type SetupBaseline,
  type SetupMetric,
} from './setupBaseline';

export interface MetricReading {
  metric: SetupMetric;
  valueMm: number;
  measuredAt: number;
  source: SetupBaseline['source'];
  /** The difference from the previous measured value, or null if there is none. */
  changeMm: number | null;
}

/** The newest value of each measured metric. `baselines` is sorted newest first. */
export function findLatestMetrics(
  baselines: readonly SetupBaseline[],
): MetricReading[] {
  return SETUP_METRICS.flatMap(metric => {
    const [latest, previous] = baselines.flatMap(baseline => {
      const { measuredAt, source } = baseline;
      const valueMm = baseline[metric];
      return valueMm === null ? [] : { metric, valueMm, measuredAt, source };
    });
    if (!latest) {
      return [];
    }
    const changeMm = previous
      ? roundTo(latest.valueMm - previous.valueMm, LENGTH_DECIMALS)
      : null;
    return { ...latest, changeMm };
  });
}

/** The measured metrics of `baseline`, each compared with the older entries of `history`. */
export function listBaselineMetrics(
  baseline: SetupBaseline,
  history: readonly SetupBaseline[],
): MetricReading[] {
  return findLatestMetrics(history.slice(history.indexOf(baseline))).filter(
    ({ metric }) => baseline[metric] !== null,
  );
}

export function describeChange(
  changeMm: number | null,
  lengthUnit: LengthUnit,
): string {
  if (changeMm === null) {
    return 'first measurement';
  }
  return convertLength(changeMm, lengthUnit) === 0
    ? 'no change'
    : `${formatSignedLength(changeMm, lengthUnit)} since last`;
}
