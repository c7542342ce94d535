import type { Peak } from './peakFinder';

export interface PitchEstimate {
  cents: number;
  /** In cents². */
  variance: number;
}

/** The pitch that one partial implies. */
export interface PartialPitch extends PitchEstimate {
  frequencyHz: number;
  /** Only its ratio to the other partials matters. */
  power: number;
}

/** Higher partials are too sharp, from stiffness, to stand for the string's pitch. */
export const PITCH_PARTIAL_COUNT = 4;

const CENTS_PER_NEPER = 1200 / Math.LN2;
// The ear takes pitch mostly from partials in this region, and hears loudness as power^0.3.
const DOMINANT_HZ = 450;
const DOMINANCE_WIDTH_OCTAVES = 1;

const LOUDNESS_EXPONENT = 0.3;

/** The relative power of a partial of an ideal plucked string. */
export function computeIdealPower(harmonic: number): number {
  return 1 / (harmonic * harmonic);
}

/** Converts a small frequency difference at `frequencyHz` to cents. */
export function convertSpanToCents(
  spanHz: number,
  frequencyHz: number,
): number {
  return (CENTS_PER_NEPER * spanHz) / frequencyHz;
}

/** The variance, in cents², that noise and unresolved sinusoids add to a peak's frequency. */
export function computePeakVariance(
  peak: Peak,
  resolutionHz: number,
  interferencePower: number,
): number {
  const resolutionCents = convertSpanToCents(resolutionHz, peak.frequencyHz);
  const disturbance = (peak.noisePower + interferencePower) / peak.power;
  return resolutionCents * resolutionCents * Math.min(1, disturbance);
}

function computeProminence({ frequencyHz, power }: PartialPitch): number {
  const distance =
    Math.log2(frequencyHz / DOMINANT_HZ) / DOMINANCE_WIDTH_OCTAVES;
  return power ** LOUDNESS_EXPONENT * Math.exp((-distance * distance) / 2);
}

/**
 * The pitch of a string, whose partials disagree by a few cents, as their weighted
 * mean. Partials measured better than `varianceFloor` count as equally precise.
 */
export function combinePartials(
  partials: readonly PartialPitch[],
  varianceFloor: number,
): PitchEstimate {
  let weightSum = 0;
  let centsSum = 0;
  let varianceSum = 0;
  for (const partial of partials) {
    const weight =
      computeProminence(partial) / (varianceFloor + partial.variance);
    weightSum += weight;
    centsSum += weight * partial.cents;
    varianceSum += weight * weight * partial.variance;
  }
  return {
    cents: centsSum / weightSum,
    variance: varianceSum / weightSum ** 2,
  };
}
