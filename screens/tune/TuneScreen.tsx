import { usePlayback } from '../../contexts/usePlayback';
import { IconButton } from '../../controls/IconButton';
import { MicrophoneNotice } from '../../controls/MicrophoneNotice';
import { Screen } from '../../controls/Screen';
import { SelectionRow } from '../../controls/SelectionRow';
import type { ScreenProps } from '../../routes';
import { CapoPicker } from './tuner/CapoPicker';
import { TunerContext } from './tuner/tunerContext';
import { TunerFooter } from './tuner/TunerFooter';
import { TunerView } from './tuner/TunerView';
import { useTunerMicrophone } from './tuner/useTunerMicrophone';
import { useTunerStore } from './tuner/useTunerStore';

export default function TuneScreen({ navigation }: ScreenProps<'Tune'>) {
  const store = useTunerStore();
  const playback = usePlayback();
  const microphone = useTunerMicrophone(store, playback.isPlaying);
  return (
    <TunerContext value={store}>
      <Screen
        title="Tune"
        actions={
          <>
            <CapoPicker />
            <IconButton
              icon="chart-line"
              label="Tuning history"
              onPress={() => navigation.navigate('TuningHistory')}
            />
            <IconButton
              icon="target"
              label="Intonation coach"
              onPress={() => navigation.navigate('Intonation')}
            />
          </>
        }
        panel={<SelectionRow />}
        footer={<TunerFooter playback={playback} />}
      >
        <MicrophoneNotice
          microphone={microphone}
          purpose="The tuner needs the microphone to hear your strings. The sound is never recorded or sent anywhere."
        />
        <TunerView hasPrompt={microphone.status !== 'denied'} />
      </Screen>
    </TunerContext>
  );
}
