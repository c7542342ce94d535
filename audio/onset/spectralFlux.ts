import type { Spectrum } from '../dsp/spectrum';
import { CLICK_BAND } from '../rhythm/clickSound';

const MIN_FREQUENCY_HZ = 50;
// Bins are evenly spaced, so without a tilt the treble would outweigh the bass.
const TILT_CORNER_HZ = 200;
const TILT_EXPONENT = -0.25;

/** Rises below this power ratio (1 dB) are ripple. */
const MIN_RISE_RATIO = 1.26;
/** The share of a neighboring bin's earlier power that a bin may gain from vibrato. */
const NEIGHBOR_RATIO = 0.3;

// Power below the floor adds no flux. The floor follows the recent peak level,
// the click's included, so it also covers the click's spectral skirts.
const ABSOLUTE_FLOOR_POWER = 1e-10;
const PEAK_FLOOR_RATIO = 1.26e-6;
const PEAK_DECAY_PER_FRAME = 0.99;
/** Covers a speaker's second harmonic, relative to the bin an octave below. */
const CLICK_HARMONIC_RATIO = 0.002;

/**
 * Measures how much each frame's spectrum rose, in mean decibels per bin. The
 * click's band is left out, so a click adds no flux and hides no note.
 */
export class SpectralFlux {
  fluxDb = 0;
  /** The last frame's total power outside the click's band. */
  power = 0;
  private peakPower = 0;
  private readonly weights: Float64Array;
  private readonly clickStartBin: number;
  private readonly clickEndBin: number;
  /** The three previous power spectra, oldest first, widened by `NEIGHBOR_RATIO`. */
  private references: Float64Array[];

  constructor(private readonly spectrum: Spectrum) {
    const { binHz, power } = spectrum;
    this.clickStartBin = Math.ceil(CLICK_BAND.minHz / binHz);
    this.clickEndBin = Math.ceil(CLICK_BAND.maxHz / binHz);
    const weights = power
      .map((_, bin) => Math.max(bin * binHz, TILT_CORNER_HZ) ** TILT_EXPONENT)
      .fill(0, 0, Math.ceil(MIN_FREQUENCY_HZ / binHz))
      .fill(0, this.clickStartBin, this.clickEndBin);
    const weightSum = weights.reduce((sum, weight) => sum + weight);
    this.weights = weights.map(weight => weight / weightSum);
    this.references = [0, 1, 2].map(() => new Float64Array(power.length));
  }

  /** Reads the spectrum's current frame. */
  update(): void {
    const { weights, clickEndBin } = this;
    const { power } = this.spectrum;
    // The newest reference overlaps this frame too much to be compared with it.
    const [oldest, older, newest] = this.references;
    const frameFloor = this.updateFloorPower();
    let flux = 0;
    let totalPower = 0;

    for (let bin = 1, endBin = power.length - 1; bin < endBin; bin++) {
      const weight = weights[bin];
      if (weight === 0) {
        continue;
      }
      const binPower = power[bin];
      const floor =
        bin < clickEndBin
          ? frameFloor
          : frameFloor + CLICK_HARMONIC_RATIO * power[Math.round(bin / 2)];
      const reference = Math.max(oldest[bin], older[bin]);
      const rise = (binPower + floor) / (MIN_RISE_RATIO * (reference + floor));
      if (rise > 1) {
        flux += weight * Math.log10(rise);
      }
      totalPower += binPower;
      oldest[bin] = Math.max(
        binPower,
        NEIGHBOR_RATIO * power[bin - 1],
        NEIGHBOR_RATIO * power[bin + 1],
      );
    }

    this.references = [older, newest, oldest];
    this.fluxDb = 10 * flux;
    this.power = totalPower;
  }

  private updateFloorPower(): number {
    const { power } = this.spectrum;
    let totalPower = 0;
    for (let bin = 0, count = power.length; bin < count; bin++) {
      totalPower += power[bin];
    }
    this.peakPower = Math.max(
      totalPower,
      PEAK_DECAY_PER_FRAME * this.peakPower,
    );
    return ABSOLUTE_FLOOR_POWER + PEAK_FLOOR_RATIO * this.peakPower;
  }
}
