import { ScaleType as ScaleDictionary } from 'tonal';
import {
  getChordIntervals,
  getChordPitchClasses,
  type Chord,
  type ChordType,
} from './chords';
import type { Accidentals } from './notes';
import { toPitchClass } from './pitch';
import { intervalToSemitones, spellTones, type Tone } from './spelling';

/**
 * Most commonly used first. Lower-cased, each value is the scale's name in
 * tonal's dictionary, except for natural minor.
 */
export const SCALE_TYPES = [
  'major',
  'natural minor',
  'major pentatonic',
  'minor pentatonic',
  'blues',
  'Dorian',
  'Phrygian',
  'Lydian',
  'Mixolydian',
  'Locrian',
  'harmonic minor',
  'melodic minor',
  'whole tone',
  'diminished',
  'half-whole diminished',
] as const;

export type ScaleType = (typeof SCALE_TYPES)[number];

export interface Scale {
  /** Pitch class, 0 (C) to 11 (B). */
  root: number;
  type: ScaleType;
}

/** The conventional choices over each chord type, which set inclusion cannot rank. */
const PREFERRED_SCALE_TYPES: Record<ChordType, ScaleType[]> = {
  major: ['major pentatonic', 'major', 'Mixolydian'],
  minor: ['minor pentatonic', 'natural minor', 'Dorian'],
  '7': ['Mixolydian', 'major pentatonic', 'blues'],
  maj7: ['major', 'Lydian', 'major pentatonic'],
  m7: ['minor pentatonic', 'Dorian', 'natural minor'],
  sus2: ['major pentatonic', 'major', 'Mixolydian'],
  sus4: ['Mixolydian', 'major', 'minor pentatonic'],
  '5': ['minor pentatonic', 'blues', 'natural minor'],
  dim: ['Locrian', 'diminished'],
  aug: ['whole tone'],
  '6': ['major pentatonic', 'major', 'Lydian'],
  m6: ['Dorian', 'melodic minor'],
  m7b5: ['Locrian'],
  dim7: ['diminished'],
  '9': ['Mixolydian', 'major pentatonic', 'blues'],
  add9: ['major pentatonic', 'major', 'Lydian'],
};

function getScaleIntervals(type: ScaleType): string[] {
  const name = type === 'natural minor' ? 'minor' : type.toLowerCase();
  return ScaleDictionary.get(name).intervals;
}

export function getScalePitchClasses(scale: Scale): number[] {
  return getScaleIntervals(scale.type).map(interval =>
    toPitchClass(scale.root + intervalToSemitones(interval)),
  );
}

export function spellScale(scale: Scale, accidentals: Accidentals): Tone[] {
  return spellTones(scale.root, getScaleIntervals(scale.type), accidentals);
}

/** Such as "B♭ minor pentatonic". */
export function formatScale(scale: Scale, accidentals: Accidentals): string {
  return `${spellScale(scale, accidentals)[0].name} ${scale.type}`;
}

/**
 * Scales on the chord's root, best first: the conventional choices, then every
 * other scale that contains all the chord's tones and no clashing major third.
 */
export function findScalesForChord(chord: Chord): Scale[] {
  const { root } = chord;
  const chordPitchClasses = getChordPitchClasses(chord);
  const hasMinorThird = getChordIntervals(chord.type).includes('3m');
  const supersetTypes = SCALE_TYPES.filter(type => {
    const scalePitchClasses = getScalePitchClasses({ root, type });
    const hasClash = hasMinorThird && getScaleIntervals(type).includes('3M');
    return (
      !hasClash &&
      chordPitchClasses.every(tone => scalePitchClasses.includes(tone))
    );
  });
  const types = new Set([
    ...PREFERRED_SCALE_TYPES[chord.type],
    ...supersetTypes,
  ]);
  return Array.from(types, type => ({ root, type }));
}
