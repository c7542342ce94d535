import { PITCH_PARTIAL_COUNT } from '../partials';
import { findMaxPower, sumPower, type Peak } from '../peakFinder';
import type { StringFit } from './stringSearch';

const MIN_RELATIVE_POWER = 0.003;
const MIN_EVIDENCE = 1;

export function isSounding(fit: StringFit, peaks: readonly Peak[]): boolean {
  const low = fit.partials.filter(
    ({ candidate }) => candidate.harmonic <= PITCH_PARTIAL_COUNT,
  );
  const evidence = fit.partials.reduce(
    (sum, { candidate, ownership }) => sum + candidate.salience * ownership,
    0,
  );
  return (
    low.length >= 2 &&
    evidence > MIN_EVIDENCE &&
    sumPower(low.map(({ candidate }) => candidate.peak)) >
      MIN_RELATIVE_POWER * findMaxPower(peaks)
  );
}
