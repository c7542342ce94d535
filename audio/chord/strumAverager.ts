import { SEMITONE_COUNT } from './semitoneSpectrum';

// Beating strings swell and fade, so a frame is compared with the maximum of several before it.
const COMPARED_FRAME_COUNT = 3;
const MIN_ONSET_FLUX = 0.2;
const FORGETTING_RATE = 0.5;
const MIN_LEVEL_DB = -100;

/**
 * Averages semitone spectra since the last onset. It sums square roots of
 * amplitudes, so a quiet string that rings on outweighs a loud, short transient.
 */
export class StrumAverager {
  private readonly sums = new Float64Array(SEMITONE_COUNT);
  private recentSpectra: Float64Array[] = [];
  private maxTotalAmplitude = 0;

  /** `isOnset` is true while new notes are entering the frame; the average then restarts. */
  addSpectrum(spectrum: Float64Array): { isOnset: boolean } {
    const total = spectrum.reduce((sum, amplitude) => sum + amplitude, 0);
    const isOnset = this.computeFlux(spectrum) > MIN_ONSET_FLUX * total;
    this.recentSpectra = [...this.recentSpectra, spectrum].slice(
      -COMPARED_FRAME_COUNT,
    );
    this.maxTotalAmplitude = isOnset
      ? total
      : Math.max(this.maxTotalAmplitude, total);

    // Steady strumming replaces older frames; a decaying tail, which loses its
    // high strings first, counts for little.
    const relativePower = (total / this.maxTotalAmplitude) ** 2;
    const retention = isOnset ? 0 : 1 - FORGETTING_RATE * relativePower;
    const { sums } = this;
    for (let midi = 0; midi < SEMITONE_COUNT; midi++) {
      sums[midi] =
        retention * sums[midi] + Math.sqrt(relativePower * spectrum[midi]);
    }
    return { isOnset };
  }

  /** Makes the next spectrum an onset. */
  reset(): void {
    this.recentSpectra = [];
  }

  /** The average level of each semitone, in dB relative to the strongest. */
  computeLevelsDb(): Float64Array {
    const maxSum = Math.max(...this.sums);
    return this.sums.map(sum =>
      Math.max(MIN_LEVEL_DB, 40 * Math.log10(sum / maxSum)),
    );
  }

  private computeFlux(spectrum: Float64Array): number {
    return spectrum.reduce((flux, amplitude, midi) => {
      const recentAmplitude = this.recentSpectra.reduce(
        (max, recent) => Math.max(max, recent[midi]),
        0,
      );
      return flux + Math.max(0, amplitude - recentAmplitude);
    }, 0);
  }
}
