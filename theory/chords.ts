import { ChordType as ChordDictionary } from 'tonal';
import { formatPitchClass, type Accidentals } from './notes';
import { toPitchClass } from './pitch';
import {
  findTone,
  intervalToSemitones,
  spellTones,
  type Tone,
} from './spelling';

/** Each value is also the type's name in tonal's dictionary. */
export const CHORD_TYPES = [
  'major',
  'minor',
  '7',
  'maj7',
  'm7',
  'sus2',
  'sus4',
  '5',
  'dim',
  'aug',
  '6',
  'm6',
  'm7b5',
  'dim7',
  '9',
  'add9',
] as const;

export type ChordType = (typeof CHORD_TYPES)[number];

/** A chord of any type in tonal's dictionary, such as one typed into a song. */
export interface DictionaryChord {
  /** Pitch class, 0 (C) to 11 (B). */
  root: number;
  type: string;
  /** Pitch class of the lowest note; absent or equal to `root` in root position. */
  bass?: number;
}

export interface Chord extends DictionaryChord {
  type: ChordType;
}

const IRREGULAR_SUFFIXES: Partial<Record<ChordType, string>> = {
  major: '',
  minor: 'm',
  m7b5: 'm7♭5',
};

/** Intervals in tonal's notation, such as "3m", root first. */
export function getChordIntervals(type: string): string[] {
  return ChordDictionary.get(type).intervals;
}

/** Root first, then in ascending order of interval. Ignores `chord.bass`. */
export function getChordPitchClasses(chord: DictionaryChord): number[] {
  return getChordIntervals(chord.type).map(interval =>
    toPitchClass(chord.root + intervalToSemitones(interval)),
  );
}

export function spellChord(
  chord: DictionaryChord,
  accidentals: Accidentals,
): Tone[] {
  return spellTones(chord.root, getChordIntervals(chord.type), accidentals);
}

/** Such as "Am7", "B♭" or "D/F♯". */
export function formatChord(chord: Chord, accidentals: Accidentals): string {
  const { root, type, bass = root } = chord;
  const tones = spellChord(chord, accidentals);
  const symbol = tones[0].name + (IRREGULAR_SUFFIXES[type] ?? type);
  if (bass === root) {
    return symbol;
  }
  const bassName =
    findTone(tones, bass)?.name ?? formatPitchClass(bass, accidentals);
  return `${symbol}/${bassName}`;
}

/** A map key that is equal for equal chords, however they are spelled. */
export function getChordKey({
  root,
  type,
  bass = root,
}: DictionaryChord): string {
  return `${root}:${type}/${bass}`;
}
