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

/** A string farther than this from its target is not read from a strum. */
export const MAX_OFFSET_CENTS = 100;

function createPrior(stretch: number, stretchDeviation: number): StiffString {
  return {
    offset: 0,
    stretch,
    offsetVariance: (MAX_OFFSET_CENTS / 2) ** 2,
    covariance: 0,
    stretchVariance: stretchDeviation ** 2,
  };
}

/**
 * Stretch is 866 times the inharmonicity B. Most strings are thin or wound on a
 * thin core, with B near 4e-5; thick plain strings and bass strings reach 5e-4.
 */
export const STRING_PRIORS = [
  { string: createPrior(0.035, 0.02), probability: 0.85 },
  { string: createPrior(0.15, 0.12), probability: 0.15 },
];

/** A prior that leaves the stretch to the measurements. */
export const UNKNOWN_STRING = createPrior(0, 5);

const BRIDGE_SCATTER_CENTS = 3;
const MIN_SCATTER_CENTS = 0.4;

/**
 * The variance, in cents², of a real partial about the stiff-string curve. A
 * yielding bridge shifts every partial by a similar number of hertz, which is
 * most cents for the lowest.
 */
export function computeScatterVariance(harmonic: number): number {
  return (BRIDGE_SCATTER_CENTS / harmonic) ** 2 + MIN_SCATTER_CENTS ** 2;
}

const BODY_SHIFT_CENTS = 5;
const BODY_SHIFT_CUTOFF_HZ = 150;

/**
 * The variance, in cents², that an acoustic body adds to the scatter. Its air
 * resonance, near 100 Hz, can shift a partial beside it by 10 cents or more.
 */
export function computeBodyShiftVariance(frequencyHz: number): number {
  const attenuation = 1 + (frequencyHz / BODY_SHIFT_CUTOFF_HZ) ** 4;
  return (BODY_SHIFT_CENTS / attenuation) ** 2;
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
export function updateString(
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
