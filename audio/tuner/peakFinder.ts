import { PeakPicker } from '../dsp/peakPicker';
import { Spectrum } from '../dsp/spectrum';
import { computeMean } from '../statistics';

export interface Peak {
  frequencyHz: number;
  power: number;
  /** The mean power per bin of the noise around the peak. */
  noisePower: number;
}

/** Reaches the second partial of F6 and the ninth of a guitar's high E. */
export const BANDWIDTH_HZ = 3200;

const MIN_FREQUENCY_HZ = 24;
// Noise power is exponentially distributed: one bin in 20,000 exceeds ten times its mean.
export const MIN_SIGNAL_TO_NOISE = 10;
const CLEAR_SIGNAL_TO_NOISE = 100;
const NOISE_BAND_HZ = 200;
const NOISE_SAMPLE_COUNT = 48;
// The lower quartile lies between the partials even for the lowest notes.
const NOISE_QUANTILE = 0.25;
const QUANTILE_TO_MEAN = -1 / Math.log(1 - NOISE_QUANTILE);
const DYNAMIC_RANGE = 1e7;

const HANN_NOISE_BANDWIDTH = 1.5;
// Decay and pitch drift raise the sidelobes of a real partial.
const SIDELOBE_MARGIN = 16;
const SIDELOBE_NEIGHBOR_COUNT = 8;

export function isClearOfNoise(peak: Peak): boolean {
  return peak.power > CLEAR_SIGNAL_TO_NOISE * peak.noisePower;
}

export function findMaxPower(peaks: readonly Peak[]): number {
  return peaks.reduce((max, peak) => (peak.power > max ? peak.power : max), 0);
}

/** The power of the strongest peak within `radiusHz` of `frequencyHz`, or 0. */
export function findPowerNear(
  peaks: readonly Peak[],
  frequencyHz: number,
  radiusHz: number,
): number {
  return findMaxPower(
    peaks.filter(peak => Math.abs(peak.frequencyHz - frequencyHz) < radiusHz),
  );
}

export function sumPower(peaks: readonly Peak[]): number {
  return peaks.reduce((sum, peak) => sum + peak.power, 0);
}

/** Finds the sinusoids of a frame: the maxima that are neither noise nor window sidelobes. */
export class PeakFinder {
  readonly spectrum: Spectrum;
  private readonly picker: PeakPicker;
  private readonly bandLength: number;
  private readonly noisePowers: Float64Array;
  private readonly noiseSamples = new Float64Array(NOISE_SAMPLE_COUNT);

  constructor(fftSize: number, rateHz: number) {
    this.spectrum = new Spectrum(fftSize, rateHz, BANDWIDTH_HZ);
    this.picker = new PeakPicker(this.spectrum);
    this.noisePowers = new Float64Array(BANDWIDTH_HZ / NOISE_BAND_HZ);
    this.bandLength = this.spectrum.power.length / this.noisePowers.length;
  }

  /** Returns the peaks in ascending frequency. */
  findPeaks(frame: Float64Array): Peak[] {
    const { spectrum, picker, noisePowers } = this;
    spectrum.compute(frame);
    this.estimateNoise();
    picker.findPeaks(MIN_SIGNAL_TO_NOISE * Math.min(...noisePowers));

    const peaks: Peak[] = [];
    for (let index = 0; index < picker.count; index++) {
      const frequencyHz = picker.frequenciesHz[index];
      const power = picker.amplitudes[index] ** 2;
      const noisePower = noisePowers[Math.floor(frequencyHz / NOISE_BAND_HZ)];
      if (
        frequencyHz > MIN_FREQUENCY_HZ &&
        power > MIN_SIGNAL_TO_NOISE * noisePower
      ) {
        peaks.push({ frequencyHz, power, noisePower });
      }
    }
    const minPower = findMaxPower(peaks) / DYNAMIC_RANGE;
    const resolutionHz = this.getResolutionHz();
    return peaks.filter(
      (peak, index) =>
        peak.power > minPower && !isSidelobe(peaks, index, resolutionHz),
    );
  }

  /** The reciprocal of the last frame's duration. */
  getResolutionHz(): number {
    const { binHz, fftSize, frameLength } = this.spectrum;
    return (binHz * fftSize) / frameLength;
  }

  /** The power of the whole last frame, on the scale of a peak's. */
  computeTotalPower(): number {
    const { power, binHz } = this.spectrum;
    const bandwidthHz = HANN_NOISE_BANDWIDTH * this.getResolutionHz();
    return (computeMean(power) * power.length * binHz) / bandwidthHz;
  }

  private estimateNoise(): void {
    const { noisePowers, noiseSamples, bandLength } = this;
    const { power } = this.spectrum;
    const stride = bandLength / NOISE_SAMPLE_COUNT;
    for (let band = 0; band < noisePowers.length; band++) {
      for (let index = 0; index < NOISE_SAMPLE_COUNT; index++) {
        noiseSamples[index] =
          power[Math.floor(band * bandLength + index * stride)];
      }
      noisePowers[band] =
        QUANTILE_TO_MEAN *
        noiseSamples.sort()[NOISE_QUANTILE * NOISE_SAMPLE_COUNT];
    }
  }
}

// At d resolution steps from a peak, Hann sidelobes have the amplitude 1 / (πd(d² − 1)).
function isSidelobe(
  peaks: readonly Peak[],
  index: number,
  resolutionHz: number,
): boolean {
  const { frequencyHz, power } = peaks[index];
  const end = Math.min(peaks.length, index + SIDELOBE_NEIGHBOR_COUNT + 1);
  for (
    let other = Math.max(0, index - SIDELOBE_NEIGHBOR_COUNT);
    other < end;
    other++
  ) {
    const neighbor = peaks[other];
    if (neighbor.power > power) {
      const distance = (neighbor.frequencyHz - frequencyHz) / resolutionHz;
      const attenuation = Math.PI * distance * (distance * distance - 1);
      if (
        power * attenuation * attenuation <
        SIDELOBE_MARGIN * neighbor.power
      ) {
        return true;
      }
    }
  }
  return false;
}
