import { isMainsHarmonic, removeHum } from '../tuner/hum';
import { sumPower, type Peak } from '../tuner/peakFinder';

// 23 dB: out of reach of noise, even where its spectrum slopes within a band.
const MIN_TONAL_SIGNAL_TO_NOISE = 200;
// Rumble lies below this, and even the lowest strings have partials above it.
const MIN_TONAL_FREQUENCY_HZ = 70;
// Below one step of a 16-bit converter, a peak can only be a rounding artifact.
const MIN_TONAL_POWER = 1e-10;
const MAX_HUM_SHARE = 0.8;
// Lifting the fingers sounds the open strings about 20 dB below the chord.
const MIN_RELATIVE_POWER = 0.02;
const RELEASE_DB_PER_SECOND = 4;

/** Passes the frames in which strings sound, and rejects noise, mains hum and faint tails. */
export class SoundGate {
  private readonly releasePerFrame: number;
  private humPeaks: readonly Peak[] = [];
  private recentPower = 0;

  constructor(hopSeconds: number) {
    this.releasePerFrame = 10 ** ((-RELEASE_DB_PER_SECOND * hopSeconds) / 10);
  }

  /** Returns the frame's peaks without hum, or null if no string sounds. */
  filterPeaks(framePeaks: readonly Peak[]): Peak[] | null {
    this.recentPower *= this.releasePerFrame;
    if (!hasStringSound(framePeaks)) {
      this.humPeaks = selectMainsPeaks(framePeaks);
      return null;
    }
    const peaks = removeHum(framePeaks, this.humPeaks);
    const power = sumPower(peaks);
    this.recentPower = Math.max(this.recentPower, power);
    return power > MIN_RELATIVE_POWER * this.recentPower ? peaks : null;
  }
}

function selectMainsPeaks(peaks: readonly Peak[]): Peak[] {
  return peaks.filter(peak => isMainsHarmonic(peak.frequencyHz));
}

function hasStringSound(peaks: readonly Peak[]): boolean {
  const tonalPeaks = peaks.filter(
    ({ frequencyHz, power, noisePower }) =>
      frequencyHz > MIN_TONAL_FREQUENCY_HZ &&
      power > MIN_TONAL_POWER &&
      power > MIN_TONAL_SIGNAL_TO_NOISE * noisePower,
  );
  const humPower = sumPower(selectMainsPeaks(tonalPeaks));
  return humPower < MAX_HUM_SHARE * sumPower(tonalPeaks);
}
