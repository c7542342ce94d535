import { isClearOfNoise, sumPower, type Peak } from '../peakFinder';
import {
  collectSeries,
  findFundamentalHz,
  type FrequencyRange,
} from './noteFinder';

export interface IdentifiedNote {
  frequencyHz: number;
  power: number;
  /** The note's share of the power of the peaks in which it was found. */
  purity: number;
}

/** The note that best explains `peaks`, if it stands clear of the noise. */
export function identifyNote(
  peaks: readonly Peak[],
  range: FrequencyRange,
): IdentifiedNote | null {
  const frequencyHz = findFundamentalHz(peaks, range);
  if (frequencyHz === null) {
    return null;
  }
  const series = collectSeries(peaks, frequencyHz);
  const power = sumPower(series);
  return series.some(isClearOfNoise)
    ? { frequencyHz, power, purity: power / sumPower(peaks) }
    : null;
}
