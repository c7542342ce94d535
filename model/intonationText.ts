import { formatOffset, formatSignedCents } from '../text/formatCents';
import { formatCount } from '../text/formatNumber';
import { capitalizeFirst } from '../text/formatText';
import { formatStringNames } from '../text/stringNames';
import { formatNote, noteToMidi, type Accidentals } from '../theory/notes';
import { SEMITONES_PER_OCTAVE } from '../theory/pitch';
import { isInTune } from './cents';
import {
  evaluateIntonation,
  VERDICT_LABELS,
  type IntonationOffsets,
} from './intonationCheck';
import { getOctaveFret, hasResults, type CoachState } from './intonationCoach';

/** Formats as "2 saddles to move" or "6 strings in tune". */
export function summarizeIntonation(offsets: IntonationOffsets): string {
  const results = evaluateIntonation(offsets).filter(result => result !== null);
  const faultCount = results.filter(
    ({ verdict }) => verdict !== 'inTune',
  ).length;
  return faultCount > 0
    ? `${formatCount(faultCount, 'saddle')} to move`
    : `${formatCount(results.length, 'string')} in tune`;
}

function formatStringName(
  { setup }: CoachState,
  stringIndex: number,
  accidentals: Accidentals,
): string {
  const midis = setup.tuning.notes.map(noteToMidi);
  return formatStringNames(midis, accidentals)[stringIndex];
}

/** The prompt repeats the latest result, because its row may be scrolled out of view. */
function formatLastResult(
  state: CoachState,
  accidentals: Accidentals,
): string | null {
  const stringIndex = state.lastMeasuredIndex;
  if (stringIndex === null) {
    return null;
  }
  const name = formatStringName(state, stringIndex, accidentals);
  const result = evaluateIntonation(state)[stringIndex];
  return (
    result &&
    `${capitalizeFirst(name)}: ${VERDICT_LABELS[result.verdict].toLowerCase()}, ${formatSignedCents(result.differenceCents)}`
  );
}

function getStepDetail(
  state: CoachState,
  openMidi: number,
  accidentals: Accidentals,
): string {
  const { setup, rejection, currentOpenCents } = state;
  if (rejection?.reason === 'unsteady') {
    return 'Pluck it again and let it ring.';
  }
  if (rejection) {
    const expectedMidi =
      currentOpenCents === null ? openMidi : openMidi + SEMITONES_PER_OCTAVE;
    return `That was ${formatNote(rejection.midi, accidentals)}. Listening for ${formatNote(expectedMidi, accidentals)}.`;
  }
  if (currentOpenCents === null) {
    const instruction = setup.tuning.hasPairedCourses
      ? 'Mute its partner and let it ring.'
      : 'Let it ring for a second.';
    return formatLastResult(state, accidentals) ?? instruction;
  }
  return isInTune(currentOpenCents)
    ? 'Fret it with your usual pressure.'
    : `The open string is ${formatOffset(currentOpenCents)}.`;
}

export function getCoachPrompt(state: CoachState, accidentals: Accidentals) {
  const stringIndex = state.pendingIndexes.at(0);
  if (stringIndex === undefined) {
    return hasResults(state)
      ? {
          title: summarizeIntonation(state),
          detail:
            'Save this check. If you move a saddle, retune and redo that string.',
        }
      : {
          title: 'No strings checked',
          detail: 'Choose a string below to check it.',
        };
  }
  const { tuning } = state.setup;
  const openMidi = noteToMidi(tuning.notes[stringIndex]);
  const name = formatStringName(state, stringIndex, accidentals);
  const position =
    state.currentOpenCents === null
      ? 'open'
      : `at fret ${getOctaveFret(tuning, stringIndex)}`;
  return {
    title: `Play ${name} ${position}`,
    detail: getStepDetail(state, openMidi, accidentals),
  };
}
