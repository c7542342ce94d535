import type { Peak } from './peakFinder';

/** The pitch that one partial implies, relative to a reference frequency. */
export interface PartialPitch {
  frequencyHz: number;
  cents: number;
  /** The variance of the measurement, in cents². */
  variance: number;
}

/** Higher partials are too sharp, from stiffness, to stand for the string's pitch. */
export const PITCH_PARTIAL_COUNT = 4;

const CENTS_PER_NEPER = 1200 / Math.LN2;
// The ear takes pitch mostly from partials in this region.
const DOMINANT_HZ = 350;
const DOMINANCE_WIDTH_OCTAVES = 1;
// Partials measured better than this count alike, so a room's resonances do not move the reading.
const VARIANCE_FLOOR = 0.5;

/** Converts a small frequency difference at `frequencyHz` to cents. */
export function convertSpanToCents(
  spanHz: number,
  frequencyHz: number,
): number {
  return (CENTS_PER_NEPER * spanHz) / frequencyHz;
}

/** The variance, in cents², that noise and an unresolved sinusoid add to a peak's frequency. */
export function computePeakVariance(
  peak: Peak,
  resolutionHz: number,
  interferencePower: number,
): number {
  const resolutionCents = convertSpanToCents(resolutionHz, peak.frequencyHz);
  const disturbance = Math.min(
    1,
    (peak.noisePower + interferencePower) / peak.power,
  );
  return (resolutionCents * resolutionCents * disturbance) / 4;
}

/** The pitch of a string, whose partials disagree by a few cents, as their weighted mean. */
export function combinePartials(
  partials: readonly PartialPitch[],
): Omit<PartialPitch, 'frequencyHz'> {
  let weightSum = 0;
  let centsSum = 0;
  let varianceSum = 0;
  for (const { frequencyHz, cents, variance } of partials) {
    const distance =
      Math.log2(frequencyHz / DOMINANT_HZ) / DOMINANCE_WIDTH_OCTAVES;
    const weight =
      Math.exp((-distance * distance) / 2) / (VARIANCE_FLOOR + variance);
    weightSum += weight;
    centsSum += weight * cents;
    varianceSum += weight * weight * variance;
  }
  return {
    cents: centsSum / weightSum,
    variance: varianceSum / weightSum ** 2,
  };
}
