import { SEMITONES_PER_OCTAVE } from '../../theory/pitch';
import {
  createObservation,
  fitNote,
  LOW_E_MIDI,
  TIMBRES,
  type NoteFit,
  type Observation,
} from './stringModel';

/** One explanation of a spectrum. */
export interface NoteSet {
  /** MIDI numbers in ascending order. */
  notes: number[];
  /** The log-likelihood relative to no note at all. */
  score: number;
}

interface SearchState extends NoteSet {
  /** Per semitone, the cost of the best explanation so far. */
  residualCosts: Float64Array;
}

const LOWEST_MIDI = 23;
const HIGHEST_MIDI = 88;
// Below this, a fundamental may be inaudible while its partials are clear.
const MISSING_FUNDAMENTAL_MIDI = 48;
// Most chord tones lie between a guitar's low E and the eighth fret of its high E,
// within two octaves of the bass, and above the bass pair no more than a minor
// sixth apart. Peaks outside that are more often partials.
const USUAL_HIGHEST_MIDI = 72;
const USUAL_SPAN = 24;
const USUAL_GAP = 8;
const RANGE_COST_PER_SEMITONE = 0.3;
// Squared, because each further semitone is one more fret of stretch.
const SPAN_COST_PER_SQUARED_SEMITONE = 0.35;
const GAP_COST_PER_SEMITONE = 0.4;
const MAX_NOTE_COUNT = 8;
const MIN_CANDIDATE_SCORE = -2;
const MAX_CANDIDATE_COUNT = 30;
const BEAM_WIDTH = 60;

/** The sets of notes that best explain `levelsDb`, best first, by beam search from the bass up. */
export function findNoteSets(levelsDb: Float64Array): NoteSet[] {
  const observation = createObservation(levelsDb);
  const emptyState: SearchState = {
    notes: [],
    score: 0,
    residualCosts: observation.backgroundCosts,
  };
  return selectCandidates(observation, emptyState)
    .reduce(extendBeam, [emptyState])
    .filter(state => state.notes.length > 0);
}

function selectCandidates(
  observation: Observation,
  emptyState: SearchState,
): NoteFit[] {
  const fits: NoteFit[] = [];
  for (let midi = LOWEST_MIDI; midi <= HIGHEST_MIDI; midi++) {
    if (isAudible(observation, midi)) {
      fits.push(...TIMBRES.map(timbre => fitNote(observation, midi, timbre)));
    }
  }
  return fits
    .map(fit => ({ fit, score: scoreWithNote(emptyState, fit) }))
    .filter(({ score }) => score > MIN_CANDIDATE_SCORE)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ fit }) => fit)
    .sort((a, b) => a.midi - b.midi);
}

function isAudible({ backgroundCosts }: Observation, midi: number): boolean {
  return (
    backgroundCosts[midi] > 0 ||
    (midi < MISSING_FUNDAMENTAL_MIDI &&
      backgroundCosts[midi + SEMITONES_PER_OCTAVE] > 0)
  );
}

function extendBeam(beam: SearchState[], fit: NoteFit): SearchState[] {
  const minScore =
    beam.length < BEAM_WIDTH ? -Infinity : beam[BEAM_WIDTH - 1].score;
  const states = beam.slice();
  for (const state of beam) {
    const { notes } = state;
    if (notes.length < MAX_NOTE_COUNT && notes[notes.length - 1] !== fit.midi) {
      const score = scoreWithNote(state, fit);
      if (score > minScore) {
        states.push(addNote(state, fit, score));
      }
    }
  }
  return states.sort((a, b) => b.score - a.score).slice(0, BEAM_WIDTH);
}

function scoreWithNote(state: SearchState, fit: NoteFit): number {
  const { notes, residualCosts } = state;
  let score = state.score - fit.cost - computeVoicingCost(fit.midi, notes);
  for (const { midi, cost } of fit.partials) {
    if (cost < residualCosts[midi]) {
      score += residualCosts[midi] - cost;
    }
  }
  return score;
}

function computeVoicingCost(midi: number, lowerNotes: number[]): number {
  if (lowerNotes.length === 0) {
    return RANGE_COST_PER_SEMITONE * Math.max(0, LOW_E_MIDI - midi);
  }
  const span = midi - lowerNotes[0];
  const gap =
    lowerNotes.length > 1 ? midi - lowerNotes[lowerNotes.length - 1] : 0;
  return (
    RANGE_COST_PER_SEMITONE * Math.max(0, midi - USUAL_HIGHEST_MIDI) +
    SPAN_COST_PER_SQUARED_SEMITONE * Math.max(0, span - USUAL_SPAN) ** 2 +
    GAP_COST_PER_SEMITONE * Math.max(0, gap - USUAL_GAP)
  );
}

function addNote(state: SearchState, fit: NoteFit, score: number): SearchState {
  const residualCosts = state.residualCosts.slice();
  for (const { midi, cost } of fit.partials) {
    residualCosts[midi] = Math.min(residualCosts[midi], cost);
  }
  return { notes: state.notes.concat(fit.midi), score, residualCosts };
}
