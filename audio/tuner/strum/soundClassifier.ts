import {
  findMaxPower,
  isClearOfNoise,
  sumPower,
  type Peak,
} from '../peakFinder';
import { OtherStrings } from './otherStrings';
import { isFitted, type StringState } from './stringFit';
import type { StrumSpectrum } from './strumSpectrum';

// In resolution steps.
const CLUSTER_RADIUS = 5;
const MIN_ISOLATED_SHARE = 0.55;
// A string this close to a semitone out may be a fretted note.
const MAX_OPEN_CENTS = 85;
// The limits below are shares of the power of all peaks.
const MIN_LONE_STRING_SHARE = 0.95;
const MIN_EXPLAINED_SHARE = 0.6;
const MIN_EXPLAINED_SHARE_OF_PARTIAL_STRUM = 0.98;

/** A ringing string puts its power into isolated peaks; a gliding voice smears it over clusters. */
export function isRinging(
  { peaks, lines, resolutionHz }: StrumSpectrum,
  totalPower: number,
): boolean {
  const radiusHz = CLUSTER_RADIUS * resolutionHz;
  const isIsolated = ({ frequencyHz, power }: Peak) => {
    const start = lines.findFirstAbove(frequencyHz - radiusHz);
    const end = lines.findFirstAbove(frequencyHz + radiusHz);
    return power === findMaxPower(peaks.slice(start, end));
  };
  return (
    sumPower(peaks.filter(isClearOfNoise).filter(isIsolated)) >
    MIN_ISOLATED_SHARE * totalPower
  );
}

// One string may be far out of tune, but several missing strings and other notes make a fretted chord.
function isFrettedChord(
  spectrum: StrumSpectrum,
  states: readonly StringState[],
): boolean {
  const strings = new OtherStrings(spectrum, states);
  const explainedPower = sumPower(
    spectrum.peaks.filter((_, index) => strings.isExplained(index)),
  );
  const fits = states.filter(isFitted);
  const unheardCount = states.length - fits.length;
  const semitoneCount = fits.filter(
    fit => Math.abs(fit.string.offset) > MAX_OPEN_CENTS,
  ).length;
  const doubtfulCount = unheardCount + semitoneCount;
  const minShare =
    doubtfulCount > 1
      ? MIN_EXPLAINED_SHARE_OF_PARTIAL_STRUM
      : MIN_EXPLAINED_SHARE;
  const isMostlyFretted =
    unheardCount > 0 && semitoneCount > 0 && doubtfulCount > 2;
  return (
    isMostlyFretted || explainedPower < minShare * sumPower(spectrum.peaks)
  );
}

// The other strings of a real guitar resonate with a lone one.
function isLoneString(
  { peaks }: StrumSpectrum,
  states: readonly StringState[],
): boolean {
  const minPower = MIN_LONE_STRING_SHARE * sumPower(peaks);
  return states
    .filter(isFitted)
    .some(fit => sumPower(fit.observations.map(({ peak }) => peak)) > minPower);
}

export function isOpenStrum(
  spectrum: StrumSpectrum,
  states: readonly StringState[],
): boolean {
  return !isFrettedChord(spectrum, states) && !isLoneString(spectrum, states);
}
