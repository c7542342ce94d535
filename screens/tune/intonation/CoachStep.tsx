import { View } from 'react-native';
import { useSettings } from '../../../contexts/settings';
import { Columns } from '../../../controls/Columns';
import { Text } from '../../../controls/Text';
import { getOctaveFret, type CoachState } from '../../../model/intonationCoach';
import { getCoachPrompt } from '../../../model/intonationText';
import { noteToMidi } from '../../../theory/notes';
import { SEMITONES_PER_OCTAVE } from '../../../theory/pitch';
import { NoteTile } from './NoteTile';

function StepNotes({ state }: { state: CoachState }) {
  const { tuning } = state.setup;
  const [stringIndex] = state.pendingIndexes;
  const openMidi = noteToMidi(tuning.notes[stringIndex]);
  const hasOpenNote = state.currentOpenCents !== null;
  return (
    <Columns>
      <NoteTile
        midi={openMidi}
        position="Open"
        status={hasOpenNote ? 'measured' : 'listening'}
      />
      <NoteTile
        midi={openMidi + SEMITONES_PER_OCTAVE}
        position={`Fret ${getOctaveFret(tuning, stringIndex)}`}
        status={hasOpenNote ? 'listening' : 'next'}
      />
    </Columns>
  );
}

export function CoachStep({ state }: { state: CoachState }) {
  const { accidentals } = useSettings();
  const { title, detail } = getCoachPrompt(state, accidentals);
  return (
    <>
      <View aria-live="polite">
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color={state.rejection ? 'caution' : 'dim'} align="center">
          {detail}
        </Text>
      </View>
      {state.pendingIndexes.length > 0 && <StepNotes state={state} />}
    </>
  );
}
