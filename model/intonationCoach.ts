import type { PluckSample } from '../audio/pluckSampler';
import { noteToMidi } from '../theory/notes';
import {
  computeCents,
  frequencyToMidi,
  midiToFrequency,
  SEMITONES_PER_OCTAVE,
} from '../theory/pitch';
import { getStartFret, type TuningLayout } from '../theory/tuning';
import { roundCents } from './cents';
import type { IntonationOffsets } from './intonationCheck';
import type { Tuning } from './tuning';

// Wide enough for a badly tuned string, but short of the first fret.
const MAX_OPEN_OFFSET_CENTS = 70;
// Beyond this, the note is nearer to a neighboring fret.
const MAX_DIFFERENCE_CENTS = 50;

export interface CoachSetup {
  instrumentId: string | undefined;
  tuning: Tuning;
  a4Hz: number;
}

export type PluckRejection =
  { reason: 'unsteady' } | { reason: 'wrongNote'; midi: number };

export interface CoachState extends IntonationOffsets {
  setup: CoachSetup;
  /** The strings still to measure, current string first. */
  pendingIndexes: readonly number[];
  /** The current string's open note; null until it is measured. */
  currentOpenCents: number | null;
  /** The string that was measured most recently. */
  lastMeasuredIndex: number | null;
  /** Why the latest pluck was ignored. */
  rejection: PluckRejection | null;
}

/** The two strings of a unison course share a gauge and a saddle, so only the first is checked. */
export function listCheckedStrings({
  notes,
  hasPairedCourses,
  isFretless,
}: TuningLayout): number[] {
  if (isFretless) {
    return [];
  }
  return [...notes.keys()].filter(
    index => !hasPairedCourses || notes[index] !== notes[index - 1],
  );
}

/** The fret that sounds the octave: 12, or 17 on a banjo's short string. */
export function getOctaveFret(
  tuning: TuningLayout,
  stringIndex: number,
): number {
  return getStartFret(tuning, stringIndex) + SEMITONES_PER_OCTAVE;
}

export function createCoachState(setup: CoachSetup): CoachState {
  const emptyCents = setup.tuning.notes.map(() => null);
  return {
    setup,
    openCents: emptyCents,
    fret12Cents: emptyCents,
    pendingIndexes: listCheckedStrings(setup.tuning),
    currentOpenCents: null,
    lastMeasuredIndex: null,
    rejection: null,
  };
}

export function hasResults({ fret12Cents }: CoachState): boolean {
  return fret12Cents.some(cents => cents !== null);
}

function setPendingStrings(
  state: CoachState,
  pendingIndexes: number[],
): CoachState {
  return { ...state, pendingIndexes, currentOpenCents: null, rejection: null };
}

export function advanceString(state: CoachState): CoachState {
  return setPendingStrings(state, state.pendingIndexes.slice(1));
}

/** Makes `stringIndex` current. Its earlier result stays until both notes are measured again. */
export function selectString(
  state: CoachState,
  stringIndex: number,
): CoachState {
  const otherIndexes = state.pendingIndexes
    .filter(index => index !== stringIndex && state.fret12Cents[index] === null)
    .sort((a, b) => a - b);
  return setPendingStrings(state, [stringIndex, ...otherIndexes]);
}

function completeString(state: CoachState, fret12Cents: number): CoachState {
  const [stringIndex] = state.pendingIndexes;
  return advanceString({
    ...state,
    lastMeasuredIndex: stringIndex,
    openCents: state.openCents.map((cents, index) =>
      index === stringIndex ? state.currentOpenCents : cents,
    ),
    fret12Cents: state.fret12Cents.map((cents, index) =>
      index === stringIndex ? fret12Cents : cents,
    ),
  });
}

export function applyPluck(
  state: CoachState,
  { frequencyHz }: PluckSample,
): CoachState {
  const { setup, pendingIndexes, currentOpenCents } = state;
  if (pendingIndexes.length === 0) {
    return state;
  }
  if (frequencyHz === null) {
    return { ...state, rejection: { reason: 'unsteady' } };
  }
  const openHz = midiToFrequency(
    noteToMidi(setup.tuning.notes[pendingIndexes[0]]),
    setup.a4Hz,
  );
  const openCents = roundCents(computeCents(frequencyHz, openHz));
  const fret12Cents = roundCents(computeCents(frequencyHz, 2 * openHz));
  // A repeated open note replaces the first, since the player may have retuned between them.
  if (Math.abs(openCents) <= MAX_OPEN_OFFSET_CENTS) {
    return { ...state, currentOpenCents: openCents, rejection: null };
  }
  if (
    currentOpenCents !== null &&
    Math.abs(fret12Cents - currentOpenCents) <= MAX_DIFFERENCE_CENTS
  ) {
    return completeString(state, fret12Cents);
  }
  const midi = Math.round(frequencyToMidi(frequencyHz, setup.a4Hz));
  return { ...state, rejection: { reason: 'wrongNote', midi } };
}
