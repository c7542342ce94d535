import { OtherStrings } from './otherStrings';
import { isFitted, type StringState } from './stringFit';
import { isSounding, MIN_SOUNDING_SCORE } from './stringPresence';
import { searchString } from './stringSearch';
import type { StrumSpectrum } from './strumSpectrum';

function fitAgainstOthers(
  spectrum: StrumSpectrum,
  states: readonly StringState[],
  stringIndex: number,
) {
  const others = states.map((state, index) =>
    index === stringIndex ? 'silent' : state,
  );
  return searchString(
    spectrum,
    stringIndex,
    new OtherStrings(spectrum, others),
  );
}

function sumScores(states: readonly StringState[]): number {
  return states.reduce(
    (sum, state) => sum + (isFitted(state) ? state.score : MIN_SOUNDING_SCORE),
    0,
  );
}

/**
 * Fits each string to what the others leave unexplained, yielding after each fit
 * so that the caller can spread the work. Whichever string goes first can take
 * another's peaks, so several orders are tried.
 */
export function* fitStrings(
  spectrum: StrumSpectrum,
  targetsHz: readonly number[],
): Generator<void, StringState[]> {
  const ascending = [...targetsHz.keys()].sort(
    (a, b) => targetsHz[a] - targetsHz[b],
  );
  const descending = [...ascending].reverse();
  const bassLast = [...ascending.slice(2), ...descending.slice(-2)];
  const solutions: StringState[][] = [];

  for (const order of [ascending, descending, bassLast]) {
    const states = targetsHz.map((): StringState => 'unknown');
    for (const index of order) {
      states[index] = fitAgainstOthers(spectrum, states, index) ?? 'silent';
      yield;
    }
    // Only with every string in place can one be judged silent.
    for (const index of ascending) {
      const fit = fitAgainstOthers(spectrum, states, index);
      states[index] = fit && isSounding(fit, spectrum) ? fit : 'silent';
      yield;
    }
    solutions.push(states);
  }
  return solutions.sort((a, b) => sumScores(b) - sumScores(a))[0];
}
