import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { cycleEmphasis } from '../../../audio/rhythm/beatEmphasis';
import { useMetronome, useMetronomeState } from '../../../contexts/audio';
import { showErrorToast } from '../../../contexts/toast';
import { useIsScreenActive } from '../../../contexts/useIsScreenActive';
import { useKeepAwake } from '../../../contexts/useKeepAwake';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { ListRow } from '../../../controls/ListRow';
import { Notice } from '../../../controls/Notice';
import { Screen } from '../../../controls/Screen';
import { Text } from '../../../controls/Text';
import { changeTempo } from '../../../model/metronomeSettings';
import type { ScreenProps } from '../../../routes';
import {
  getCurrentBpm,
  type Metronome,
} from '../../../services/audio/Metronome';
import { formatBeatUnit, formatProgress } from '../../../text/metronome';
import { spacing } from '../../../theme';
import { BeatLights } from './BeatLights';
import { RampRow } from './RampRow';
import { RhythmPickers } from './RhythmPickers';
import { TapButton } from './TapButton';
import { TempoControl } from './TempoControl';

const HELP =
  'Tap a beat to accent it, and again to mute it. Tap the number to type a tempo. A ramp changes the tempo on bar lines, and setting a tempo yourself turns it off. The click keeps going on other tabs and with the screen locked.';

function startMetronome(metronome: Metronome) {
  metronome
    .start()
    .catch(error =>
      showErrorToast(
        error,
        'The click couldn’t start. End any call, then try again.',
      ),
    );
}

export default function MetronomeScreen({
  navigation,
  route: { params },
}: ScreenProps<'Metronome'>) {
  const metronome = useMetronome();
  const state = useMetronomeState();
  const { status, settings, beat } = state;
  const bpm = getCurrentBpm(state);
  useKeepAwake(useIsScreenActive());

  useEffect(() => {
    if (params) {
      metronome.updateSettings(
        changeTempo(metronome.getState().settings, params.bpm),
      );
      startMetronome(metronome);
    }
  }, [metronome, params]);

  function setTempo(newBpm: number) {
    metronome.updateSettings(changeTempo(settings, newBpm));
  }

  function cycleBeatEmphasis(beatIndex: number) {
    const emphases = cycleEmphasis(settings.emphases, beatIndex);
    metronome.updateSettings({ ...settings, emphases });
  }

  const footer = (
    <Columns>
      <TapButton onTempo={setTempo} />
      {status === 'stopped' ? (
        <Button
          type="primary"
          icon="play"
          label="Start"
          onPress={() => startMetronome(metronome)}
        />
      ) : (
        <Button
          type="primary"
          icon="stop"
          label="Stop"
          onPress={metronome.stop}
        />
      )}
    </Columns>
  );

  return (
    <Screen
      title="Metronome"
      help={HELP}
      panel={
        <RhythmPickers
          settings={settings}
          onChange={metronome.updateSettings}
        />
      }
      footer={footer}
    >
      {status === 'interrupted' && (
        <Notice type="warning" title="Paused for a call or another app">
          <Button label="Resume" onPress={() => startMetronome(metronome)} />
        </Notice>
      )}
      <View style={styles.main}>
        <View style={styles.beats}>
          <BeatLights
            emphases={settings.emphases}
            activeBeatIndex={beat?.beatIndex}
            onPressBeat={cycleBeatEmphasis}
          />
          <Text color={beat ? 'text' : 'dim'} align="center">
            {beat
              ? formatProgress(beat, settings.ramp)
              : 'Tap a beat to accent or mute it'}
          </Text>
        </View>
        <TempoControl
          bpm={bpm}
          caption={`BPM in ${formatBeatUnit(settings.meter)}`}
          onChange={setTempo}
        />
      </View>
      <View>
        <RampRow
          ramp={settings.ramp}
          bpm={bpm}
          onChange={ramp =>
            metronome.updateSettings({ ...settings, bpm, ramp })
          }
        />
        <ListRow
          icon="bookmark-music-outline"
          title="Presets"
          onPress={() => navigation.navigate('MetronomePresets')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1, justifyContent: 'space-evenly' },
  beats: { gap: spacing.sm },
});
