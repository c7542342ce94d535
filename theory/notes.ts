import { Midi, Note } from 'tonal';

export type Accidentals = 'sharps' | 'flats';

/** True for scientific pitch notation within the MIDI range, such as "F#2". */
export function isValidNote(note: string): boolean {
  return typeof Note.get(note).midi === 'number';
}

export function noteToMidi(note: string): number {
  const { midi } = Note.get(note);
  if (typeof midi !== 'number') {
    throw new Error(`note must be in scientific pitch notation, got "${note}"`);
  }
  return midi;
}

/** Returns the ASCII form that tunings store, such as "F#2". */
export function midiToNote(midi: number): string {
  return Midi.midiToNoteName(midi, { sharps: true });
}

/** Replaces the ASCII accidentals of a note name or scale degree with ♯ and ♭. */
export function formatAccidentals(name: string): string {
  return name.replace(/#/g, '♯').replace(/b/g, '♭');
}

export function formatNote(midi: number, accidentals: Accidentals): string {
  const sharps = accidentals === 'sharps';
  return formatAccidentals(Midi.midiToNoteName(midi, { sharps }));
}

/** Formats a pitch class, or a MIDI number without its octave. */
export function formatPitchClass(
  pitchClass: number,
  accidentals: Accidentals,
): string {
  const sharps = accidentals === 'sharps';
  return formatAccidentals(
    Midi.midiToNoteName(pitchClass, { sharps, pitchClass: true }),
  );
}
