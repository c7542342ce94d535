import type { Peak } from '../peakFinder';
import type { StiffString } from '../stiffString';
import type { ExpectedPartial } from './strumSpectrum';

/** A peak considered as one partial of one string. */
export interface Observation {
  partial: ExpectedPartial;
  peak: Peak;
  peakIndex: number;
  /** The peak's offset from `partial.nominalHz`. */
  cents: number;
  /** The variance of `cents`, from noise and from other strings' partials. */
  variance: number;
  /** The log-likelihood ratio of the peak's level, with this string against without it. */
  evidence: number;
  /** Whether another string has a partial at or beside the peak. */
  isShared: boolean;
}

export interface StringFit {
  string: StiffString;
  /** The peaks taken as the string's partials, lowest first. */
  observations: readonly Observation[];
  /** The log-likelihood ratio of the spectrum with this string against without it. */
  score: number;
}

export type StringState = StringFit | 'silent' | 'unknown';

export function isFitted(state: StringState): state is StringFit {
  return typeof state === 'object';
}
