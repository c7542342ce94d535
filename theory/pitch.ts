export const SEMITONES_PER_OCTAVE = 12;
export const PITCH_CLASSES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

const CENTS_PER_OCTAVE = 1200;
const A4_MIDI = 69;

export function midiToFrequency(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Returns a fractional MIDI number; round it to get the nearest note. */
export function frequencyToMidi(frequencyHz: number, a4Hz: number): number {
  return A4_MIDI + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / a4Hz);
}

/** Positive when `frequencyHz` is sharp of `targetHz`. */
export function computeCents(frequencyHz: number, targetHz: number): number {
  return CENTS_PER_OCTAVE * Math.log2(frequencyHz / targetHz);
}

export function shiftByCents(frequencyHz: number, cents: number): number {
  return frequencyHz * 2 ** (cents / CENTS_PER_OCTAVE);
}

/** Wraps a MIDI number or a signed semitone count into 0 (C) to 11 (B). */
export function toPitchClass(semitones: number): number {
  const remainder = semitones % SEMITONES_PER_OCTAVE;
  return (remainder + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}
