import { findMaxPower, sumPower } from '../peakFinder';
import type { StringFit } from './stringFit';
import type { StrumSpectrum } from './strumSpectrum';

// About one strummed string in twenty is muted or missed.
const MIN_EVIDENCE = Math.log(1 / 20);
// Relative to the strongest peak. A string weaker than this is ringing in sympathy.
const MIN_STRING_POWER = 0.002;
const MIN_LONE_FUNDAMENTAL_POWER = 0.02;

/** Whether the spectrum is likelier with the fitted string than without it. */
export function isSounding(
  { observations, score }: StringFit,
  spectrum: StrumSpectrum,
  stringIndex: number,
): boolean {
  const maxPower = findMaxPower(spectrum.peaks);
  // A dull string misses most of its partials, but nothing else can explain its fundamental.
  const hasOwnFundamental = observations.some(
    ({ partial, peak, isShared }) =>
      partial.harmonic === 1 &&
      !isShared &&
      peak.power > MIN_LONE_FUNDAMENTAL_POWER * maxPower,
  );
  const evidence = spectrum.partialsByString[stringIndex].reduce(
    (sum, partial) => sum + Math.log(partial.missProbability),
    score,
  );
  const power = sumPower(observations.map(({ peak }) => peak));
  return (
    hasOwnFundamental ||
    (evidence > MIN_EVIDENCE && power > MIN_STRING_POWER * maxPower)
  );
}
