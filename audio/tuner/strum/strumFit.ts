import {
  combinePartials,
  PITCH_PARTIAL_COUNT,
  type PartialPitch,
} from '../partials';
import type { Peak } from '../peakFinder';
import { listCandidates } from './candidates';
import { estimateExplainedPowers, weighCandidate } from './sharedPeaks';
import {
  computeScatterVariance,
  predictCents,
  predictVariance,
} from './stiffString';
import { isSounding } from './stringPresence';
import { searchString, type StringFit } from './stringSearch';

const ROUND_COUNT = 3;

/**
 * Fits each string to the peaks that the others leave unexplained; null for a
 * silent string. Low strings go first, as they have partials that no other shares.
 */
export function fitStrings(
  peaks: readonly Peak[],
  targetsHz: readonly number[],
  resolutionHz: number,
): (StringFit | null)[] {
  const candidates = listCandidates(peaks, targetsHz);
  const order = [...targetsHz.keys()].sort(
    (a, b) => targetsHz[a] - targetsHz[b],
  );
  const fits: (StringFit | null)[] = targetsHz.map(() => null);

  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const stringIndex of order) {
      fits[stringIndex] = null;
      const explainedPowers = estimateExplainedPowers(
        fits.map(fit => fit?.partials ?? []),
        peaks.length,
      );
      const fit = searchString(
        candidates[stringIndex].map(partialCandidates =>
          partialCandidates.map(candidate =>
            weighCandidate(
              candidate,
              explainedPowers[candidate.peakIndex],
              resolutionHz,
            ),
          ),
        ),
      );
      fits[stringIndex] = isSounding(fit, peaks) ? fit : null;
    }
  }
  return fits;
}

/** A partial's own peak where that is clean, and the fitted curve where it is merged or missing. */
function estimatePartial(
  fit: StringFit,
  targetHz: number,
  harmonic: number,
): PartialPitch {
  const frequencyHz = harmonic * targetHz;
  const cents = predictCents(fit.string, harmonic);
  const variance =
    predictVariance(fit.string, harmonic) + computeScatterVariance(harmonic);
  const observation = fit.partials.find(
    ({ candidate }) => candidate.harmonic === harmonic,
  );
  if (!observation) {
    return { frequencyHz, cents, variance };
  }
  const gain = variance / (variance + observation.variance);
  return {
    frequencyHz,
    cents: cents + gain * (observation.candidate.cents - cents),
    variance: gain * observation.variance,
  };
}

export function computeOffsetCents(fit: StringFit, targetHz: number): number {
  return combinePartials(
    Array.from({ length: PITCH_PARTIAL_COUNT }, (_, index) =>
      estimatePartial(fit, targetHz, index + 1),
    ),
  ).cents;
}
