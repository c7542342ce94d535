import { formatOffset } from '../text/formatCents';
import { formatCount } from '../text/formatNumber';
import { formatStringNames } from '../text/stringNames';
import { formatNote, noteToMidi, type Accidentals } from '../theory/notes';
import { SEMITONES_PER_OCTAVE } from '../theory/pitch';
import { isInTune } from './cents';
import { evaluateIntonation, type IntonationOffsets } from './intonationCheck';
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
    return setup.tuning.hasPairedCourses
      ? 'Mute its partner and let it ring.'
      : 'Let it ring for a second.';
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
  const midis = tuning.notes.map(noteToMidi);
  const name = formatStringNames(midis, accidentals)[stringIndex];
  const position =
    state.currentOpenCents === null
      ? 'open'
      : `at fret ${getOctaveFret(tuning, stringIndex)}`;
  return {
    title: `Play ${name} ${position}`,
    detail: getStepDetail(state, midis[stringIndex], accidentals),
  };
}
