import { isMainsHarmonic, removeHum, WIDE_HUM_TOLERANCE_HZ } from './hum';
import type { Peak, PeakFinder } from './peakFinder';

/** What was sounding just before an attack. */
export interface Background {
  power: Float64Array;
  binHz: number;
  peaks: readonly Peak[];
  humPeaks: readonly Peak[];
}

const MIN_POWER_RISE = 2;

export function measureBackground(
  finder: PeakFinder,
  frame: Float64Array,
): Background {
  const peaks = finder.findPeaks(frame);
  const humPeaks = peaks.filter(peak =>
    isMainsHarmonic(peak.frequencyHz, WIDE_HUM_TOLERANCE_HZ),
  );
  const { power, binHz } = finder.spectrum;
  return { power: power.slice(), binHz, peaks, humPeaks };
}

/** With no `background` to compare with, every peak on a mains harmonic counts as hum. */
export function removeBackgroundHum(
  peaks: readonly Peak[],
  background: Background | null,
): Peak[] {
  return background
    ? removeHum(peaks, background.humPeaks)
    : peaks.filter(peak => !isMainsHarmonic(peak.frequencyHz));
}

/** The peaks that the attack brought, without hum or strings that were already ringing. */
export function selectRisenPeaks(
  peaks: readonly Peak[],
  { power, binHz }: Background,
): Peak[] {
  return peaks.filter(
    peak =>
      peak.power > MIN_POWER_RISE * power[Math.round(peak.frequencyHz / binHz)],
  );
}
