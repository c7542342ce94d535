import { generatePluck, generateStrum } from '../../dev/signals/strings';
import { STANDARD_TUNING } from '../../theory/builtInTunings';
import { noteToMidi } from '../../theory/notes';
import { midiToFrequency, shiftByCents } from '../../theory/pitch';

const RELEASE_LENGTH = 1440;
const TRAILING_SILENCE_LENGTH = 9600;

export function getNoteFrequency(note: string, offsetCents = 0): number {
  return shiftByCents(midiToFrequency(noteToMidi(note), 440), offsetCents);
}

/** Ends a sound as a hand on the strings does: a short fade, then silence. */
function appendRelease(samples: Float32Array): Float32Array {
  const track = new Float32Array(samples.length + TRAILING_SILENCE_LENGTH);
  track.set(samples);
  for (let index = 0; index < RELEASE_LENGTH; index++) {
    track[samples.length - 1 - index] *= index / RELEASE_LENGTH;
  }
  return track;
}

export function generateNote(
  note: string,
  offsetCents = 0,
  options = {},
): Float32Array {
  return appendRelease(
    generatePluck({
      frequencyHz: getNoteFrequency(note, offsetCents),
      durationSeconds: 1.5,
      ...options,
    }),
  );
}

/** A null offset mutes that string. */
export function generateOpenStrum(
  offsetsCents: (number | null)[],
  notes = STANDARD_TUNING.notes,
): Float32Array {
  return appendRelease(
    generateStrum({
      targetsHz: notes.map(note => getNoteFrequency(note)),
      offsetsCents,
    }),
  );
}
