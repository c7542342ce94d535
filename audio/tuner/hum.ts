import { findPowerNear, type Peak } from './peakFinder';

const MAINS_FREQUENCIES_HZ = [50, 60];
const MAX_HUM_HARMONIC = 10;
const TOLERANCE_HZ = 0.7;
/** For a weak peak in a short frame, whose frequency is less certain. */
export const WIDE_HUM_TOLERANCE_HZ = 1.6;
// A peak this much stronger than the hum measured before the attack is a string.
const MAX_HUM_POWER_RISE = 3;

export function isMainsHarmonic(
  frequencyHz: number,
  toleranceHz = TOLERANCE_HZ,
): boolean {
  return MAINS_FREQUENCIES_HZ.some(mainsHz => {
    const harmonic = Math.round(frequencyHz / mainsHz);
    return (
      harmonic <= MAX_HUM_HARMONIC &&
      Math.abs(frequencyHz - harmonic * mainsHz) < toleranceHz
    );
  });
}

export function removeHum(
  peaks: readonly Peak[],
  humPeaks: readonly Peak[],
): Peak[] {
  return peaks.filter(
    ({ frequencyHz, power }) =>
      power >
        MAX_HUM_POWER_RISE *
          findPowerNear(humPeaks, frequencyHz, WIDE_HUM_TOLERANCE_HZ) ||
      !isMainsHarmonic(frequencyHz),
  );
}
