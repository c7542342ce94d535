import { computePeakVariance } from '../partials';
import type { Candidate } from './candidates';

/** A candidate, weighed against what the other strings put into its peak. */
export interface Observation {
  candidate: Candidate;
  /** From 0 to 1: the confidence that the other strings alone do not explain the peak. */
  ownership: number;
  /** The variance of `candidate.cents` from noise and merged partials. */
  variance: number;
}

// A partial can be about 10 dB stronger than its neighbors suggest.
const ENVELOPE_MARGIN = 10;
const ENVELOPE_SLOPE = 2;

// The power of a plucked string's partials falls with the square of their number.
function computeTypicalPower({ harmonic }: Candidate): number {
  return 1 / harmonic ** ENVELOPE_SLOPE;
}

/**
 * Estimates the power that `strings` put into each peak. A string's spectrum is
 * smooth, so each partial is judged by its neighbors rather than by its own
 * peak, which may hide another string.
 */
export function estimateExplainedPowers(
  strings: readonly (readonly Observation[])[],
  peakCount: number,
): Float64Array {
  const claims = new Float64Array(peakCount);
  for (const partials of strings) {
    for (const { candidate } of partials) {
      claims[candidate.peakIndex] += computeTypicalPower(candidate);
    }
  }

  const explainedPowers = new Float64Array(peakCount);
  for (const partials of strings) {
    const powers = partials.map(
      ({ candidate }) =>
        (candidate.peak.power * computeTypicalPower(candidate)) /
        claims[candidate.peakIndex],
    );
    partials.forEach(({ candidate }, index) => {
      const below = powers[Math.max(0, index - 1)];
      const above = powers[Math.min(powers.length - 1, index + 1)];
      explainedPowers[candidate.peakIndex] += Math.sqrt(below * above);
    });
  }
  return explainedPowers;
}

export function weighCandidate(
  candidate: Candidate,
  explainedPower: number,
  resolutionHz: number,
): Observation {
  const { peak } = candidate;
  return {
    candidate,
    ownership: peak.power / (peak.power + ENVELOPE_MARGIN * explainedPower),
    variance: computePeakVariance(peak, resolutionHz, explainedPower),
  };
}
