import {
  getSoundKey,
  type ChordReading,
  type NamedSound,
} from './chordReading';
import { nameNoteSet } from './noteSetNames';
import { findNoteSets } from './noteSetSearch';

interface Hypothesis {
  sound: NamedSound;
  probability: number;
}

// The prior cost of any one set of notes that has no name here, such as 7♯9.
const UNNAMED_COST = 8;
// The model cannot see every fault, such as a string that never sounded.
const MAX_CONFIDENCE = 0.98;
const MIN_CONFIDENCE = 0.3;

/** Names the sound whose semitone levels are `levelsDb`. */
export function identifySound(levelsDb: Float64Array): ChordReading {
  // Doubt about the bass must not count against the chord, so the name is chosen first.
  const sameName = selectLikeliestGroup(createHypotheses(levelsDb), getNameKey);
  const confidence = MAX_CONFIDENCE * sumProbability(sameName);
  if (confidence < MIN_CONFIDENCE) {
    return { kind: 'unknown' };
  }
  const [{ sound }] = selectLikeliestGroup(sameName, getSoundKey);
  return { ...sound, confidence };
}

/** The posterior probability of each note set that has a name. */
function createHypotheses(levelsDb: Float64Array): Hypothesis[] {
  const weighted = findNoteSets(levelsDb).map(({ notes, score }) => {
    const name = nameNoteSet(notes);
    return { name, weight: Math.exp(score - (name?.cost ?? UNNAMED_COST)) };
  });
  const totalWeight = weighted.reduce((sum, { weight }) => sum + weight, 0);
  return weighted.flatMap(({ name, weight }) =>
    name ? { sound: name.sound, probability: weight / totalWeight } : [],
  );
}

function getNameKey(sound: NamedSound): string {
  return sound.kind === 'chord'
    ? `${sound.chord.root}:${sound.chord.type}`
    : getSoundKey(sound);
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
