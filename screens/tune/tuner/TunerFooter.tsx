import { StyleSheet, View } from 'react-native';
import { renderReferenceTone } from '../../../audio/referenceTone';
import { useSaveTuningReading } from '../../../contexts/queries/tuningReadings';
import { useSettings } from '../../../contexts/settings';
import { showToast } from '../../../contexts/toast';
import type { usePlayback } from '../../../contexts/usePlayback';
import { useSelection } from '../../../contexts/useSelection';
import { Button } from '../../../controls/Button';
import { Row } from '../../../controls/Row';
import {
  getReferenceIndex,
  hasSettledString,
} from '../../../model/tuner/tunerSelectors';
import { createTuningReading } from '../../../model/tuningReading';
import { SaveMeasurementButton } from '../SaveMeasurementButton';
import { useTuner, useTunerValue } from './tunerContext';

interface PlaybackProps {
  playback: ReturnType<typeof usePlayback>;
}

function ReferenceToneButton({ playback: { isPlaying, play } }: PlaybackProps) {
  const { a4Hz } = useSettings();
  const { midi, note } = useTunerValue(
    state => state.targets[getReferenceIndex(state)],
  );
  return (
    <Button
      type={isPlaying ? 'primary' : 'outline'}
      icon="volume-high"
      label={note}
      aria-label={`Play ${note} reference tone`}
      style={styles.toneButton}
      onPress={() => play(renderReferenceTone(midi, a4Hz))}
    />
  );
}

function SaveReadingButton() {
  const tuner = useTuner();
  const { a4Hz, capoFret } = useSettings();
  const { instrument, tuning } = useSelection();
  const canSave = useTunerValue(hasSettledString);
  const saveReading = useSaveTuningReading();
  return (
    <SaveMeasurementButton
      label="Save reading"
      disabled={!canSave || saveReading.isPending}
      instrumentId={instrument?.id}
      tuning={tuning}
      getMeasurement={() =>
        createTuningReading(
          { tuning, a4Hz, capoFret },
          tuner.getState().settledCents,
        )
      }
      onSave={reading =>
        saveReading.mutate(reading, {
          onSuccess: () => showToast('success', 'Reading saved'),
        })
      }
    />
  );
}

export function TunerFooter({ playback }: PlaybackProps) {
  return (
    <Row>
      <ReferenceToneButton playback={playback} />
      <View style={styles.saveButton}>
        <SaveReadingButton />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  toneButton: { minWidth: 88 },
  saveButton: { flex: 1 },
});
