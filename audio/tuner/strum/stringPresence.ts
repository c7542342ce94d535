import { findMaxPower, sumPower } from '../peakFinder';
import type { StringFit } from './stringFit';
import type { StrumSpectrum } from './strumSpectrum';

// About one strummed string in twenty is muted or missed.
export const MIN_SOUNDING_SCORE = Math.log(1 / 20);
// Relative to the strongest peak. A string weaker than this is ringing in sympathy.
const MIN_STRING_POWER = 0.002;
const MIN_LONE_FUNDAMENTAL_POWER = 0.02;
const LOW_ODD_HARMONICS = [1, 3, 5, 7];

/** Whether the spectrum is likelier with the fitted string than without it. */
export function isSounding(
  { observations, score }: StringFit,
  spectrum: StrumSpectrum,
): boolean {
  const maxPower = findMaxPower(spectrum.peaks);
  // A dull string misses most of its partials, but nothing else can explain its fundamental.
  const hasOwnFundamental = observations.some(
    ({ partial, peak, isShared }) =>
      partial.harmonic === 1 &&
      !isShared &&
      peak.power > MIN_LONE_FUNDAMENTAL_POWER * maxPower,
  );
  // Even partials alone are the note an octave up.
  const oddHarmonics = observations
    .map(({ partial }) => partial.harmonic)
    .filter(harmonic => LOW_ODD_HARMONICS.includes(harmonic));
  const hasOddPartials = oddHarmonics.includes(1) || oddHarmonics.length > 1;
  const power = sumPower(observations.map(({ peak }) => peak));
  return (
    hasOwnFundamental ||
    (hasOddPartials &&
      score > MIN_SOUNDING_SCORE &&
      power > MIN_STRING_POWER * maxPower)
  );
}
