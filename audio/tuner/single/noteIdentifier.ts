import { selectRisenPeaks, type Background } from '../background';
import { isMainsHarmonic, WIDE_HUM_TOLERANCE_HZ } from '../hum';
import { isClearOfNoise, sumPower, type Peak } from '../peakFinder';
import {
  collectSeries,
  findFundamentalHz,
  type FrequencyRange,
} from './harmonicSeries';

export interface IdentifiedNote {
  frequencyHz: number;
  power: number;
  /** The power of the peaks that the note does not explain. */
  residualPower: number;
}

const MIN_PLUCK_POWER_SHARE = 0.1;
const MIN_SUSTAINED_PURITY = 0.7;

export function computePurity({
  power,
  residualPower,
}: IdentifiedNote): number {
  return power / (power + residualPower);
}

function identifyNote(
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
    ? { frequencyHz, power, residualPower: sumPower(peaks) - power }
    : null;
}

/** The note that an attack added to `background`. */
export function identifyPluckedNote(
  peaks: readonly Peak[],
  range: FrequencyRange,
  background: Background,
): IdentifiedNote | null {
  const note = identifyNote(selectRisenPeaks(peaks, background), range);
  return note && note.power > MIN_PLUCK_POWER_SHARE * sumPower(peaks)
    ? note
    : null;
}

/** A note without an attack that dominates `peaks` and is neither hum nor the one at `followedHz`. */
export function identifySustainedNote(
  peaks: readonly Peak[],
  range: FrequencyRange,
  followedHz: number | undefined,
): IdentifiedNote | null {
  const followedPower = followedHz
    ? sumPower(collectSeries(peaks, followedHz))
    : 0;
  const hasTone = peaks.some(
    peak =>
      isClearOfNoise(peak) &&
      !isMainsHarmonic(peak.frequencyHz, WIDE_HUM_TOLERANCE_HZ),
  );
  if (
    !hasTone ||
    followedPower > (1 - MIN_SUSTAINED_PURITY) * sumPower(peaks)
  ) {
    return null;
  }
  const note = identifyNote(peaks, range);
  return note && computePurity(note) > MIN_SUSTAINED_PURITY ? note : null;
}
