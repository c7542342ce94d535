import { noteToMidi } from '../../theory/notes';
import { midiToFrequency } from '../../theory/pitch';
import { generateStrum, type StrumOptions } from './strings';

type ChordOptions = Omit<StrumOptions, 'targetsHz'> & { a4Hz?: number };

/**
 * Strums each voicing, such as "A2 E3 A3", in turn. The options apply to every
 * strum, and each one damps the one before it.
 */
export function generateChords(
  voicings: readonly string[],
  { a4Hz = 440, ...options }: ChordOptions = {},
): Float32Array {
  const strums = voicings.map(voicing =>
    generateStrum({
      ...options,
      targetsHz: voicing
        .split(' ')
        .map(note => midiToFrequency(noteToMidi(note), a4Hz)),
    }),
  );
  const track = new Float32Array(strums.length * strums[0].length);
  strums.forEach((strum, index) => track.set(strum, index * strum.length));
  return track;
}
