import type { Spectrum } from './spectrum';

// Keeps the logarithm finite for digital silence.
const MIN_POWER = 1e-30;

/** The local maxima of a spectrum in ascending frequency. Its buffers are reused by every `findPeaks`. */
export class PeakPicker {
  count = 0;
  readonly frequenciesHz: Float64Array;
  readonly amplitudes: Float64Array;
  private readonly spectrum: Spectrum;

  constructor(spectrum: Spectrum) {
    const maxCount = Math.ceil(spectrum.power.length / 2);
    this.spectrum = spectrum;
    this.frequenciesHz = new Float64Array(maxCount);
    this.amplitudes = new Float64Array(maxCount);
  }

  /** Interpolates each maximum above `minPower` with a parabola through the log power. */
  findPeaks(minPower: number): void {
    const { power, binHz } = this.spectrum;
    let count = 0;
    let left = power[0];
    let center = power[1];
    for (let bin = 1, end = power.length - 1; bin < end; bin++) {
      const right = power[bin + 1];
      if (center > minPower && center > left && center >= right) {
        const leftDrop = Math.log(center / (left + MIN_POWER));
        const rightDrop = Math.log(center / (right + MIN_POWER));
        const shift = (leftDrop - rightDrop) / (2 * (leftDrop + rightDrop));
        this.frequenciesHz[count] = (bin + shift) * binHz;
        this.amplitudes[count] = Math.sqrt(
          center * Math.exp(((leftDrop - rightDrop) * shift) / 4),
        );
        count++;
      }
      left = center;
      center = right;
    }
    this.count = count;
  }
}
