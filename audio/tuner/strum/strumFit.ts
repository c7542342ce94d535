import { combinePartials, PITCH_PARTIAL_COUNT } from '../partials';
import { OtherStrings } from './otherStrings';
import {
  computeScatterVariance,
  predictCents,
  predictVariance,
} from '../stiffString';
import type { StringFit, StringState } from './stringFit';
import { isSounding } from './stringPresence';
import { searchString } from './stringSearch';
import type { StrumSpectrum } from './strumSpectrum';

const ROUND_COUNT = 3;

const OUTL = 0.2;
const REV = 0;
const KEEP = 1;

/**
 * Fits each string in turn against the others, yielding after each so that the
 * caller can spread the work. Low strings go first: they have partials that no
 * other shares.
 */
export function* fitStrings(
  spectrum: StrumSpectrum,
  targetsHz: readonly number[],
): Generator<void, StringState[]> {
  const order = [...targetsHz.keys()].sort(
    (a, b) => targetsHz[a] - targetsHz[b],
  );
  const states = targetsHz.map((): StringState => 'unknown');

  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const index of (REV >> round) & 1 ? [...order].reverse() : order) {
      states[index] = 'silent';
      const fit = searchString(
        spectrum,
        index,
        new OtherStrings(spectrum, states),
      );
      // No string is ruled out in the first round, while a lower one may hold its peaks.
      if (fit && (round < KEEP || isSounding(fit, spectrum, index))) {
        states[index] = fit;
      }
      yield;
    }
  }
  return states;
}

/** Each low partial counts by its own peak where that is clean, and by the fitted curve where it is merged. */
export function computeOffsetCents({
  string,
  observations,
}: StringFit): number {
  const partials = observations
    .filter(({ partial }) => partial.harmonic <= PITCH_PARTIAL_COUNT)
    .map(({ partial: { harmonic }, peak, cents, variance }) => {
      const curveCents = predictCents(string, harmonic);
      const curveVariance =
        predictVariance(string, harmonic) + computeScatterVariance(harmonic);
      const gain = curveVariance / (curveVariance + variance);
      return {
        frequencyHz: peak.frequencyHz,
        power: peak.power,
        cents: curveCents + gain * (cents - curveCents),
        variance: gain * variance + OUTL * (cents - curveCents) ** 2,
      };
    });
  return combinePartials(partials).cents;
}
