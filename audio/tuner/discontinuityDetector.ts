import FFT from 'fft.js';
import type { Spectrum } from '../dsp/spectrum';

// Only the lowest kilohertz is transformed back, so one cell is about a millisecond.
const SAMPLES_PER_CELL = 8;
const BURST_CELL_COUNT = 8;
// Steady noise is this much denser at the center of a Hann window than on average.
const HANN_CENTER_GAIN = 8 / 3;
const MIN_BURST_GAIN = 4;
// The ends of the window are discontinuities themselves.
const EDGE_FRACTION = 0.06;

/**
 * Finds a break in the waveform, such as a dropped block, which would shift every
 * peak. With all magnitudes set to one, steady partials spread over the whole
 * frame while a break gathers into a burst at its own time.
 */
export class DiscontinuityDetector {
  private readonly spectrum: Spectrum;
  private readonly fft: FFT;
  private readonly whitened: Float64Array;
  private readonly cells: Float64Array;

  constructor(spectrum: Spectrum) {
    this.spectrum = spectrum;
    this.fft = new FFT(spectrum.fftSize / SAMPLES_PER_CELL);
    this.whitened = new Float64Array(2 * this.fft.size);
    this.cells = new Float64Array(2 * this.fft.size);
  }

  /** The position of a break in the spectrum's last frame, from 0 to 1, or null. */
  findBreak(): number | null {
    const { cells, fft } = this;
    this.whiten();
    fft.inverseTransform(cells, this.whitened);

    const cellCount = this.spectrum.frameLength / SAMPLES_PER_CELL;
    const start = Math.ceil(EDGE_FRACTION * cellCount);
    const getEnergy = (cell: number) =>
      cell < start
        ? 0
        : cells[2 * cell] * cells[2 * cell] +
          cells[2 * cell + 1] * cells[2 * cell + 1];
    // The energies of all cells sum to one.
    let maxEnergy =
      (MIN_BURST_GAIN * HANN_CENTER_GAIN * BURST_CELL_COUNT) / cellCount;
    let position: number | null = null;
    let energy = 0;
    for (let cell = start; cell < cellCount - start; cell++) {
      energy += getEnergy(cell) - getEnergy(cell - BURST_CELL_COUNT);
      if (energy > maxEnergy) {
        maxEnergy = energy;
        position = (cell - BURST_CELL_COUNT / 2) / cellCount;
      }
    }
    return position;
  }

  private whiten(): void {
    const { bins, power } = this.spectrum;
    const { whitened } = this;
    for (let bin = 0, count = this.fft.size; bin < count; bin++) {
      const magnitude = Math.sqrt(power[bin]) || 1;
      whitened[2 * bin] = bins[2 * bin] / magnitude;
      whitened[2 * bin + 1] = bins[2 * bin + 1] / magnitude;
    }
  }
}
