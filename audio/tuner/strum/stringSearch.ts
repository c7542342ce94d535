import { shiftByCents } from '../../../theory/pitch';
import type { OtherStrings } from './otherStrings';
import {
  MAX_OFFSET_CENTS,
  predictCents,
  predictVariance,
  STRING_PRIORS,
  updateString,
} from '../stiffString';
import type { Observation, StringFit } from './stringFit';
import type { ExpectedPartial, StrumSpectrum } from './strumSpectrum';

type Beam = readonly StringFit[];

const BEAM_WIDTH = 4;
// A fit this far behind the best does not catch up.
const BEAM_SCORE_RANGE = 12;
const MAX_DEVIATIONS = 3.5;
// The margin allows for the scatter of a string's partials.
const MAX_SEARCH_CENTS = MAX_OFFSET_CENTS + 8;
const MAX_LOWEST_HARMONIC = 3;
// Stiffness only sharpens partials; this much the other way is measurement error.
const MIN_STRETCH = -0.03;
// Damping grows with frequency, so a worn string loses every partial above some cutoff.
// That is one event with this log-probability, not a run of independent misses.
const CUTOFF_SCORE = Math.log(1 / 20);
const MIN_CUTOFF_HARMONIC = 6;

/** The indices of the peaks close to where some fit predicts `partial`. */
function findCandidatePeaks(
  { lines, resolutionHz }: StrumSpectrum,
  beams: readonly Beam[],
  { harmonic, nominalHz, scatterVariance }: ExpectedPartial,
): number[] {
  const indices: number[] = [];
  for (const beam of beams) {
    for (const { string } of beam) {
      const cents = predictCents(string, harmonic);
      const radiusCents = Math.min(
        MAX_SEARCH_CENTS,
        MAX_DEVIATIONS *
          Math.sqrt(predictVariance(string, harmonic) + scatterVariance),
      );
      const start = lines.findFirstAbove(
        shiftByCents(nominalHz, cents - radiusCents) - resolutionHz,
      );
      const end = lines.findFirstAbove(
        shiftByCents(nominalHz, cents + radiusCents) + resolutionHz,
      );
      for (let index = start; index < end; index++) {
        if (!indices.includes(index)) {
          indices.push(index);
        }
      }
    }
  }
  return indices;
}

function scoreExtension(
  { string, score }: StringFit,
  observation: Observation,
  variance: number,
): number {
  const { harmonic } = observation.partial;
  const error = observation.cents - predictCents(string, harmonic);
  const errorVariance = predictVariance(string, harmonic) + variance;
  const squaredDeviations = (error * error) / errorVariance;
  return squaredDeviations > MAX_DEVIATIONS * MAX_DEVIATIONS
    ? -Infinity
    : score +
        observation.evidence -
        (squaredDeviations + Math.log(2 * Math.PI * errorVariance)) / 2;
}

// Only the best fit through each peak survives, which keeps the beam diverse.
function extendBestFit(beam: Beam, observation: Observation): StringFit | null {
  const { harmonic, scatterVariance } = observation.partial;
  const variance = scatterVariance + observation.variance;
  let bestFit: StringFit | null = null;
  let bestScore = -Infinity;
  for (const fit of beam) {
    const score = scoreExtension(fit, observation, variance);
    if (score > bestScore) {
      bestFit = fit;
      bestScore = score;
    }
  }
  return (
    bestFit && {
      string: updateString(
        bestFit.string,
        harmonic,
        observation.cents,
        variance,
      ),
      observations: bestFit.observations.concat(observation),
      score: bestScore,
    }
  );
}

/** Keeps the best of: each fit with `harmonic` missed, and each fit with one of `observations`. */
function extendBeam(
  beam: Beam,
  observations: readonly Observation[],
  harmonic: number,
): Beam {
  const fits = beam.filter(
    fit => harmonic < MAX_LOWEST_HARMONIC || fit.observations.length > 0,
  );
  for (const observation of observations) {
    const fit = extendBestFit(beam, observation);
    if (
      fit &&
      fit.string.stretch > MIN_STRETCH &&
      Math.abs(fit.string.offset) < MAX_SEARCH_CENTS
    ) {
      fits.push(fit);
    }
  }
  return fits
    .sort(compareScores)
    .filter(
      (fit, rank) =>
        rank < BEAM_WIDTH && fit.score > fits[0].score - BEAM_SCORE_RANGE,
    );
}

function compareScores(a: StringFit, b: StringFit): number {
  return b.score - a.score;
}

/** The best fit of each beam, with the `missScore` of its remaining partials replaced by a cutoff. */
function listCutoffFits(
  beams: readonly Beam[],
  missScore: number,
): StringFit[] {
  return beams
    .filter(beam => beam.length > 0)
    .map(([{ string, observations, score }]) => ({
      string,
      observations,
      score: score - missScore + CUTOFF_SCORE,
    }));
}

/** Beam search, from the fundamental up, for the stiff string that best explains what `others` do not. */
export function searchString(
  spectrum: StrumSpectrum,
  stringIndex: number,
  others: OtherStrings,
): StringFit | undefined {
  const partials = spectrum.partialsByString[stringIndex];
  // Every fit starts with all partials missed, and each observation cancels its own miss.
  let missScore = partials.reduce(
    (sum, partial) => sum + Math.log(partial.missProbability),
    0,
  );
  let beams: Beam[] = STRING_PRIORS.map(({ string, probability }) => [
    { string, observations: [], score: missScore + Math.log(probability) },
  ]);
  const cutoffFits: StringFit[] = [];
  for (const partial of partials) {
    const observations = findCandidatePeaks(spectrum, beams, partial).map(
      index => others.observePeak(index, partial),
    );
    beams = beams.map(beam => extendBeam(beam, observations, partial.harmonic));
    missScore -= Math.log(partial.missProbability);
    if (partial.harmonic >= MIN_CUTOFF_HARMONIC && missScore < CUTOFF_SCORE) {
      cutoffFits.push(...listCutoffFits(beams, missScore));
    }
  }
  return beams.flat().concat(cutoffFits).sort(compareScores)[0];
}
