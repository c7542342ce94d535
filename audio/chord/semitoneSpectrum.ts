import { frequencyToMidi } from '../../theory/pitch';
import type { Peak } from '../tuner/peakFinder';

/** A semitone spectrum is indexed by MIDI number and ends at F♯7, about 3 kHz. */
export const SEMITONE_COUNT = 103;

const GRID_SELECTIVITY = 3;

/**
 * The gain for a peak `deviation` semitones (−0.5 to 0.5) from its nearest note.
 * Strings lie near the semitone grid; body resonances and pick noise fall anywhere.
 */
export function computeGridGain(deviation: number): number {
  return Math.cos(Math.PI * deviation) ** GRID_SELECTIVITY;
}

/** The amplitude at each semitone, after removing the instrument's overall detuning. */
export function computeSemitoneSpectrum(
  peaks: readonly Peak[],
  a4Hz: number,
): Float64Array {
  const pitches = peaks.map(peak => frequencyToMidi(peak.frequencyHz, a4Hz));
  const amplitudes = peaks.map(peak => Math.sqrt(peak.power));
  const detuning = estimateDetuning(pitches, amplitudes);
  const spectrum = new Float64Array(SEMITONE_COUNT);
  pitches.forEach((pitch, index) => {
    const midi = Math.round(pitch - detuning);
    if (midi < SEMITONE_COUNT) {
      const gain = computeGridGain(pitch - detuning - midi);
      spectrum[midi] = Math.max(spectrum[midi], gain * amplitudes[index]);
    }
  });
  return spectrum;
}

// A circular mean, in semitones, because deviations wrap around at ±0.5.
function estimateDetuning(pitches: number[], weights: number[]): number {
  let sineSum = 0;
  let cosineSum = 0;
  pitches.forEach((pitch, index) => {
    sineSum += weights[index] * Math.sin(2 * Math.PI * pitch);
    cosineSum += weights[index] * Math.cos(2 * Math.PI * pitch);
  });
  return Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
}
