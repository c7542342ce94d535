import type { Observation } from './sharedPeaks';
import {
  computeScatterVariance,
  observePartial,
  predictCents,
  predictVariance,
  PRIOR_STRING,
  type StiffString,
} from './stiffString';

export interface StringFit {
  string: StiffString;
  /** The observations taken as the string's partials, lowest first. */
  partials: readonly Observation[];
  /** A log-likelihood ratio against the string being silent. */
  score: number;
}

const BEAM_WIDTH = 6;
const MAX_SQUARED_DEVIATIONS = 12;
// The evidence of any peak in the right position, and the extra for a salient one of the string's own.
const MATCH_SCORE = 2;
const OWN_PEAK_SCORE = 5;
const HALF_SCORE_HARMONIC = 8;
// Stiffness only sharpens partials; this much the other way is measurement error.
const MIN_STRETCH = -0.03;

function insertFit(beam: StringFit[], fit: StringFit): void {
  let index = Math.min(beam.length, BEAM_WIDTH - 1);
  for (; index > 0 && beam[index - 1].score < fit.score; index--) {
    beam[index] = beam[index - 1];
  }
  beam[index] = fit;
}

/** Keeps the best of: each fit unchanged, and each fit extended by one of `observations`. */
function extendBeam(
  beam: readonly StringFit[],
  observations: readonly Observation[],
  harmonic: number,
): StringFit[] {
  const extended = beam.slice();
  const scatterVariance = computeScatterVariance(harmonic);
  const ownPeakScore =
    (2 * OWN_PEAK_SCORE) / (1 + harmonic / HALF_SCORE_HARMONIC);
  for (const fit of beam) {
    const expectedCents = predictCents(fit.string, harmonic);
    const expectedVariance =
      predictVariance(fit.string, harmonic) + scatterVariance;
    for (const observation of observations) {
      const { candidate, ownership, variance } = observation;
      const error = candidate.cents - expectedCents;
      const squaredDeviations = (error * error) / (expectedVariance + variance);
      if (squaredDeviations > MAX_SQUARED_DEVIATIONS) {
        continue;
      }
      const score =
        fit.score +
        MATCH_SCORE +
        ownPeakScore * candidate.salience * ownership -
        (squaredDeviations + Math.log(expectedVariance + variance)) / 2;
      if (
        extended.length === BEAM_WIDTH &&
        score <= extended[BEAM_WIDTH - 1].score
      ) {
        continue;
      }
      const string = observePartial(
        fit.string,
        harmonic,
        candidate.cents,
        scatterVariance + variance,
      );
      if (string.stretch > MIN_STRETCH) {
        insertFit(extended, {
          string,
          partials: [...fit.partials, observation],
          score,
        });
      }
    }
  }
  return extended;
}

/** Beam search, from the fundamental up, for the stiff string that best explains the observations of each partial. */
export function searchString(
  observationsByPartial: readonly (readonly Observation[])[],
): StringFit {
  let beam: StringFit[] = [{ string: PRIOR_STRING, partials: [], score: 0 }];
  observationsByPartial.forEach((observations, index) => {
    beam = extendBeam(beam, observations, index + 1);
  });
  return beam[0];
}
