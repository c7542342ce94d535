import {
  combinePartials,
  PITCH_PARTIAL_COUNT,
  type PartialPitch,
} from '../partials';
import {
  predictCents,
  predictVariance,
  type StiffString,
} from '../stiffString';
import type { Observation, StringFit } from './stringFit';

// A peak far from the string's curve may belong to another string.
const MISASSIGNMENT_PROBABILITY = 0.02;
// A low floor lets one clean partial outweigh several merged ones.
const VARIANCE_FLOOR = 0.1;

/** A partial's own peak where that is clean, and the string's curve where it is merged with another. */
function estimatePartial(
  string: StiffString,
  {
    partial: { harmonic, scatterVariance },
    peak,
    cents,
    variance,
  }: Observation,
): PartialPitch {
  const curveCents = predictCents(string, harmonic);
  const curveVariance = predictVariance(string, harmonic) + scatterVariance;
  const gain = curveVariance / (curveVariance + variance);
  return {
    frequencyHz: peak.frequencyHz,
    power: peak.power,
    cents: curveCents + gain * (cents - curveCents),
    variance:
      gain * variance + MISASSIGNMENT_PROBABILITY * (cents - curveCents) ** 2,
  };
}

// Above a string's highest unshared partial, its curve may follow the peaks of other strings.
function findMaxPitchHarmonic(observations: readonly Observation[]): number {
  const lastUnshared = observations.filter(({ isShared }) => !isShared).pop();
  return Math.min(
    PITCH_PARTIAL_COUNT,
    lastUnshared?.partial.harmonic ?? Infinity,
  );
}

export function computeOffsetCents({
  string,
  observations,
}: StringFit): number {
  const maxHarmonic = findMaxPitchHarmonic(observations);
  const partials = observations
    .filter(({ partial }) => partial.harmonic <= maxHarmonic)
    .map(observation => estimatePartial(string, observation));
  return combinePartials(partials, VARIANCE_FLOOR).cents;
}
