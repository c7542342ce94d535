import {
  formatNote,
  formatPitchClass,
  type Accidentals,
} from '../theory/notes';
import { toPitchClass } from '../theory/pitch';

/** Keyed by the number of octaves in which a tuning has the same note. */
const OCTAVE_PREFIXES: Partial<Record<number, string[]>> = {
  1: [''],
  2: ['low ', 'high '],
  3: ['low ', 'middle ', 'high '],
};

/** Names strings as players do: "low E", "A", "D", "G", "B", "high E". */
export function formatStringNames(
  midis: readonly number[],
  accidentals: Accidentals,
): string[] {
  const distinctMidis = [...new Set(midis)].sort((a, b) => a - b);
  return midis.map(midi => {
    const octaves = distinctMidis.filter(
      other => toPitchClass(other) === toPitchClass(midi),
    );
    const prefixes = OCTAVE_PREFIXES[octaves.length];
    return prefixes
      ? prefixes[octaves.indexOf(midi)] + formatPitchClass(midi, accidentals)
      : formatNote(midi, accidentals);
  });
}
