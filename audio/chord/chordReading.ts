import type { Chord } from '../../theory/chords';

export interface NamedChord {
  kind: 'chord';
  chord: Chord;
  /** The next best name for the same notes over the same bass. */
  alternative: Chord | null;
}

export interface NamedNote {
  kind: 'note';
  midi: number;
}

export type NamedSound = NamedChord | NamedNote;

/** `confidence` is the probability, 0 to 1, that the name is right. */
export type ChordReading =
  | (NamedSound & { confidence: number })
  /** Strings are sounding, but no name is probable enough to show. */
  | { kind: 'unknown' };

/** A key that is equal for sounds that have the same name, whatever their bass. */
export function getNameKey(sound: NamedSound | ChordReading): string {
  switch (sound.kind) {
    case 'chord':
      return `${sound.chord.root}:${sound.chord.type}`;
    case 'note':
      return String(sound.midi);
    case 'unknown':
      return sound.kind;
  }
}

/** True if only roots and fifths were heard, even where the name implies a third. */
export function isThirdMissing({ chord, alternative }: NamedChord): boolean {
  return chord.type === '5' || alternative?.type === '5';
}
