/**
 * A Gaussian estimate of a stiff string, whose partial k lies at
 * `offset + stretch · k²` cents from k times the target.
 */
export interface StiffString {
  offset: number;
  stretch: number;
  offsetVariance: number;
  covariance: number;
  stretchVariance: number;
}

const OFFSET_DEVIATION = 50;
const TYPICAL_STRETCH = 0.06;
const STRETCH_DEVIATION = 0.08;

/** The estimate before any partial is known. A stretch of 0.06 is an inharmonicity B of 7e-5. */
export const PRIOR_STRING: StiffString = {
  offset: 0,
  stretch: TYPICAL_STRETCH,
  offsetVariance: OFFSET_DEVIATION ** 2,
  covariance: 0,
  stretchVariance: STRETCH_DEVIATION ** 2,
};

const BRIDGE_SCATTER_CENTS = 3.5;
const MIN_SCATTER_CENTS = 0.6;

/**
 * The variance, in cents², of a real partial about the stiff-string curve. A
 * yielding bridge shifts every partial by a similar number of hertz, which is
 * most cents for the lowest.
 */
export function computeScatterVariance(harmonic: number): number {
  return (BRIDGE_SCATTER_CENTS / harmonic) ** 2 + MIN_SCATTER_CENTS ** 2;
}

export function predictCents(string: StiffString, harmonic: number): number {
  return string.offset + string.stretch * harmonic * harmonic;
}

export function predictVariance(string: StiffString, harmonic: number): number {
  const squared = harmonic * harmonic;
  return (
    string.offsetVariance +
    squared * (2 * string.covariance + squared * string.stretchVariance)
  );
}

/** The Kalman update for one partial measured at `cents` with `variance`. */
export function observePartial(
  string: StiffString,
  harmonic: number,
  cents: number,
  variance: number,
): StiffString {
  const squared = harmonic * harmonic;
  const error = cents - predictCents(string, harmonic);
  const errorVariance = predictVariance(string, harmonic) + variance;
  const offsetGain =
    (string.offsetVariance + squared * string.covariance) / errorVariance;
  const stretchGain =
    (string.covariance + squared * string.stretchVariance) / errorVariance;
  return {
    offset: string.offset + offsetGain * error,
    stretch: string.stretch + stretchGain * error,
    offsetVariance:
      string.offsetVariance - offsetGain * offsetGain * errorVariance,
    covariance: string.covariance - offsetGain * stretchGain * errorVariance,
    stretchVariance:
      string.stretchVariance - stretchGain * stretchGain * errorVariance,
  };
}
