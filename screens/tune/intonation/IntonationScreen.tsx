import { useSaveIntonationCheck } from '../../../contexts/queries/intonationChecks';
import { showToast } from '../../../contexts/toast';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { EmptyState } from '../../../controls/EmptyState';
import { IconButton } from '../../../controls/IconButton';
import { MicrophoneNotice } from '../../../controls/MicrophoneNotice';
import { Screen } from '../../../controls/Screen';
import { useDiscardGuard } from '../../../controls/useDiscardGuard';
import {
  createIntonationCheck,
  type IntonationCheck,
} from '../../../model/intonationCheck';
import { hasResults } from '../../../model/intonationCoach';
import type { ScreenProps } from '../../../routes';
import { SaveMeasurementButton } from '../SaveMeasurementButton';
import { CoachPanel } from './CoachPanel';
import { CoachStep } from './CoachStep';
import { CoachStrings } from './CoachStrings';
import { useIntonationCoach } from './useIntonationCoach';

const HELP =
  'Take off the capo and hold the instrument as you play it. Pluck each string open, then fretted at the 12th: the fretted note, not the harmonic. If that note is sharp, the saddle moves back, away from the neck. If it is flat, the saddle moves forward. Old strings give false results.';

export default function IntonationScreen({
  navigation,
}: ScreenProps<'Intonation'>) {
  const { state, instrument, microphone, skipString, selectString, restart } =
    useIntonationCoach();
  const { tuning } = state.setup;
  const saveMutation = useSaveIntonationCheck();
  useDiscardGuard(hasResults(state));

  function openPastChecks() {
    navigation.navigate('IntonationChecks');
  }

  function saveCheck(check: IntonationCheck) {
    saveMutation.mutate(check, {
      onSuccess() {
        showToast('success', 'Check saved');
        restart();
        openPastChecks();
      },
    });
  }

  return (
    <Screen
      title="Intonation"
      actions={
        <IconButton
          icon="history"
          label="Past checks"
          onPress={openPastChecks}
        />
      }
      help={HELP}
      panel={
        <CoachPanel
          isLocked={hasResults(state)}
          instrumentName={instrument?.name}
          tuningName={tuning.name}
        />
      }
      footer={
        <Columns>
          <Button
            icon="skip-next-outline"
            label="Skip"
            aria-label="Skip string"
            disabled={state.pendingIndexes.length === 0}
            onPress={skipString}
          />
          <SaveMeasurementButton
            label="Save check"
            disabled={!hasResults(state) || saveMutation.isPending}
            instrumentId={instrument?.id}
            tuning={tuning}
            getMeasurement={() => createIntonationCheck(state.setup, state)}
            onSave={saveCheck}
          />
        </Columns>
      }
    >
      <MicrophoneNotice
        microphone={microphone}
        purpose="The coach needs the microphone to compare each open string with its 12th fret."
      />
      {tuning.isFretless ? (
        <EmptyState
          icon="target"
          title="No frets to check"
          message="On a fretless instrument your fingers set the intonation. Choose a fretted one above."
        />
      ) : (
        <>
          {microphone.status !== 'denied' && <CoachStep state={state} />}
          <CoachStrings state={state} onSelect={selectString} />
        </>
      )}
    </Screen>
  );
}
