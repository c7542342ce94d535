import {
  combinePartials,
  PITCH_PARTIAL_COUNT,
  type PartialPitch,
} from '../partials';
import {
  computeScatterVariance,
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
  { partial: { harmonic }, peak, cents, variance }: Observation,
): PartialPitch {
  const curveCents = predictCents(string, harmonic);
  const curveVariance =
    predictVariance(string, harmonic) + computeScatterVariance(harmonic);
  const gain = curveVariance / (curveVariance + variance);
  return {
    frequencyHz: peak.frequencyHz,
    power: peak.power,
    cents: curveCents + gain * (cents - curveCents),
    variance:
      gain * variance + MISASSIGNMENT_PROBABILITY * (cents - curveCents) ** 2,
  };
}

export function computeOffsetCents({
  string,
  observations,
}: StringFit): number {
  const partials = observations
    .filter(({ partial }) => partial.harmonic <= PITCH_PARTIAL_COUNT)
    .map(observation => estimatePartial(string, observation));
  return combinePartials(partials, VARIANCE_FLOOR).cents;
}
