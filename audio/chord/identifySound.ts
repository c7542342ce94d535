import { toPitchClass } from '../../theory/pitch';
import { getNameKey, type ChordReading, type NamedSound } from './chordReading';
import { nameNoteSet } from './noteSetNames';
import { findNoteSets, type NoteSet } from './noteSetSearch';
import { LOW_E_MIDI } from './stringModel';

interface Hypothesis {
  sound: NamedSound;
  probability: number;
}

// The prior cost of any one set of notes that has no name here, such as 7♯9.
const UNNAMED_COST = 6;
// A strum often catches the open low E under a shape that leaves that string out.
const UNINTENDED_LOW_E_COST = 3;
const MIN_SHAPE_NOTE_COUNT = 3;
// Leaves room for errors outside the model, such as a string that never sounded.
const MAX_CONFIDENCE = 0.98;
// A major or minor chord whose third is muted by accident sounds the same as a power chord.
const MAX_POWER_CHORD_CONFIDENCE = 0.75;
const MIN_PROBABILITY = 0.35;
// An open bass string often rings in sympathy, so a slash chord needs clear evidence.
const MIN_INVERSION_SHARE = 0.9;

/** Names the sound whose semitone levels are `levelsDb`. */
export function identifySound(levelsDb: Float64Array): ChordReading {
  // Doubt about the bass must not count against the chord, so the name is chosen first.
  const sameName = selectLikeliestGroup(createHypotheses(levelsDb), getNameKey);
  const probability = sumProbability(sameName);
  if (probability < MIN_PROBABILITY) {
    return { kind: 'unknown' };
  }
  const sound = selectBass(sameName);
  return { ...sound, confidence: computeConfidence(sound, probability) };
}

function computeConfidence(sound: NamedSound, probability: number): number {
  const isPowerChord = sound.kind === 'chord' && sound.chord.type === '5';
  return (
    probability * (isPowerChord ? MAX_POWER_CHORD_CONFIDENCE : MAX_CONFIDENCE)
  );
}

function selectBass(sameName: Hypothesis[]): NamedSound {
  const rootPosition = sameName.filter(
    ({ sound }) =>
      sound.kind === 'chord' && sound.chord.bass === sound.chord.root,
  );
  const inversionShare =
    1 - sumProbability(rootPosition) / sumProbability(sameName);
  const [{ sound }] =
    inversionShare < MIN_INVERSION_SHARE
      ? rootPosition
      : selectLikeliestGroup(sameName, getBassKey);
  return sound;
}

/** The posterior probability of each note set that has a name. */
function createHypotheses(levelsDb: Float64Array): Hypothesis[] {
  const noteSets = findNoteSets(levelsDb).flatMap(addVariantWithoutLowE);
  const weighted = noteSets.map(({ notes, score }) => {
    const name = nameNoteSet(notes);
    return { name, weight: Math.exp(score - (name?.cost ?? UNNAMED_COST)) };
  });
  const totalWeight = weighted.reduce((sum, { weight }) => sum + weight, 0);
  return weighted.flatMap(({ name, weight }) =>
    name ? { sound: name.sound, probability: weight / totalWeight } : [],
  );
}

function addVariantWithoutLowE(noteSet: NoteSet): NoteSet[] {
  const [bassMidi, ...notes] = noteSet.notes;
  const isLowEOutsideShape =
    bassMidi === LOW_E_MIDI &&
    notes.length >= MIN_SHAPE_NOTE_COUNT &&
    notes.every(midi => toPitchClass(midi - LOW_E_MIDI) !== 0);
  return isLowEOutsideShape
    ? [noteSet, { notes, score: noteSet.score - UNINTENDED_LOW_E_COST }]
    : [noteSet];
}

function getBassKey(sound: NamedSound): string {
  return String(sound.kind === 'chord' ? sound.chord.bass : sound.midi);
}

function sumProbability(hypotheses: Hypothesis[]): number {
  return hypotheses.reduce((sum, { probability }) => sum + probability, 0);
}

function selectLikeliestGroup(
  hypotheses: Hypothesis[],
  getKey: (sound: NamedSound) => string,
): Hypothesis[] {
  const groups = new Map<string, Hypothesis[]>();
  for (const hypothesis of hypotheses) {
    const key = getKey(hypothesis.sound);
    const group = groups.get(key) ?? [];
    group.push(hypothesis);
    groups.set(key, group);
  }
  return Array.from(groups.values()).reduce(
    (best, group) =>
      sumProbability(group) > sumProbability(best) ? group : best,
    [],
  );
}
