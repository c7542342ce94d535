import {
  CHORD_TYPES,
  getChordPitchClasses,
  type Chord,
  type ChordType,
} from '../../theory/chords';
import { PITCH_CLASSES, toPitchClass } from '../../theory/pitch';
import type { NamedSound } from './chordReading';

interface ChordTemplate extends Chord {
  isFifthOmitted: boolean;
}

/** Rough priors: −ln of how common each type is, relative to a major chord. */
const TYPE_COSTS: Record<ChordType, number> = {
  major: 0,
  minor: 0,
  '7': 1.5,
  m7: 1.5,
  '5': 2,
  maj7: 2,
  sus4: 2,
  sus2: 2.2,
  add9: 2.5,
  '6': 2.5,
  '9': 2.5,
  m7b5: 2.5,
  dim: 2.5,
  dim7: 2.5,
  m6: 3,
  aug: 3,
};

const TYPES_WITH_OPTIONAL_FIFTH: ChordType[] = ['7', 'maj7', 'm7', '6', '9'];
const PERFECT_FIFTH = 7;
const OMITTED_FIFTH_COST = 2;
const INVERSION_COST = 3;
// Strumming one string too many puts the fifth under most shapes of these types.
const TYPES_WITH_FIFTH_IN_BASS: ChordType[] = ['major', 'minor', '5'];
const FIFTH_IN_BASS_COST = 1.5;

const TEMPLATES_BY_MASK = indexTemplates();

/**
 * Names ascending MIDI `notes`, with the name's prior cost (−ln of its relative
 * frequency). Returns null if they form no known chord.
 */
export function nameNoteSet(
  notes: readonly number[],
): { sound: NamedSound; cost: number } | null {
  const bass = toPitchClass(notes[0]);
  const mask = toPitchClassMask(notes);
  if (mask === toPitchClassMask([bass])) {
    return { sound: { kind: 'note', midi: notes[0] }, cost: 0 };
  }
  const [best, second] = (TEMPLATES_BY_MASK.get(mask) ?? [])
    .filter(({ root, isFifthOmitted }) => root === bass || !isFifthOmitted)
    .map(template => ({
      chord: { root: template.root, type: template.type, bass },
      cost: computeNameCost(template, bass),
    }))
    .sort((a, b) => a.cost - b.cost);
  if (!best) {
    return null;
  }
  const alternative = second?.chord ?? null;
  return {
    sound: { kind: 'chord', chord: best.chord, alternative },
    cost: best.cost,
  };
}

function computeNameCost(template: ChordTemplate, bass: number): number {
  const { root, type, isFifthOmitted } = template;
  const cost = TYPE_COSTS[type] + (isFifthOmitted ? OMITTED_FIFTH_COST : 0);
  if (bass === root) {
    return cost;
  }
  const isCommonInversion =
    TYPES_WITH_FIFTH_IN_BASS.includes(type) &&
    bass === toPitchClass(root + PERFECT_FIFTH);
  return cost + (isCommonInversion ? FIFTH_IN_BASS_COST : INVERSION_COST);
}

/** One bit per pitch class. */
function toPitchClassMask(notes: readonly number[]): number {
  let mask = 0;
  for (const pitchClass of new Set(notes.map(toPitchClass))) {
    mask += 2 ** pitchClass;
  }
  return mask;
}

function indexTemplates(): Map<number, ChordTemplate[]> {
  const index = new Map<number, ChordTemplate[]>();
  function addTemplate(pitchClasses: number[], template: ChordTemplate) {
    const mask = toPitchClassMask(pitchClasses);
    index.set(mask, [...(index.get(mask) ?? []), template]);
  }
  for (const type of CHORD_TYPES) {
    for (const root of PITCH_CLASSES) {
      const tones = getChordPitchClasses({ root, type });
      addTemplate(tones, { root, type, isFifthOmitted: false });
      if (TYPES_WITH_OPTIONAL_FIFTH.includes(type)) {
        const fifth = toPitchClass(root + PERFECT_FIFTH);
        addTemplate(
          tones.filter(tone => tone !== fifth),
          { root, type, isFifthOmitted: true },
        );
      }
    }
  }
  return index;
}
