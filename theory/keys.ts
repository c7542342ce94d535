import { Key } from 'tonal';
import { formatAccidentals, type Accidentals } from './notes';
import { toPitchClass } from './pitch';

// Indexed by pitch class, each in its conventional spelling.
const MAJOR_KEYS = 'C Db D Eb E F F# G Ab A Bb B'
  .split(' ')
  .map(tonic => `${tonic} major`);
const MINOR_KEYS = 'C C# D Eb E F F# G G# A Bb B'
  .split(' ')
  .map(tonic => `${tonic} minor`);

export const KEYS = [...MAJOR_KEYS, ...MINOR_KEYS];

export function formatKey(key: string): string {
  return formatAccidentals(key);
}

export function transposeKey(key: string, semitones: number): string {
  const keys = MAJOR_KEYS.includes(key) ? MAJOR_KEYS : MINOR_KEYS;
  return keys[toPitchClass(keys.indexOf(key) + semitones)];
}

export function getKeyAccidentals(key: string): Accidentals {
  const [tonic, mode] = key.split(' ');
  const { alteration } =
    mode === 'major' ? Key.majorKey(tonic) : Key.minorKey(tonic);
  return alteration < 0 ? 'flats' : 'sharps';
}
