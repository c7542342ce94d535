import { useSettings, useUpdateSettings } from '../../../contexts/settings';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import { MicrophoneNotice } from '../../../controls/MicrophoneNotice';
import { Notice } from '../../../controls/Notice';
import { Screen } from '../../../controls/Screen';
import {
  resolveScorableSettings,
  type LockInSettings,
} from '../../../model/lockInSettings';
import type { ScreenProps } from '../../../routes';
import { formatTakeSubdivision } from '../../../text/lockIn';
import { LengthPicker } from './LengthPicker';
import { LockInContent } from './LockInContent';
import { TakePickers } from './TakePickers';
import { useLockIn } from './useLockIn';

const HELP =
  'Lock-In times each note against the nearest click: minus is ahead, plus is behind. ' +
  'It measures your phone’s delay from the count-in, so keep the strings quiet for that bar. ' +
  'A strum counts as one note. The smaller the spread, the steadier you are.';

export default function LockInScreen({ navigation }: ScreenProps<'LockIn'>) {
  const storedSettings = useSettings().lockIn;
  const updateSettings = useUpdateSettings();
  const settings = resolveScorableSettings(storedSettings);
  const lockIn = useLockIn();
  const { microphone, state } = lockIn;
  const isRunning = state.phase === 'running';
  const hasResult = state.phase === 'scored' || state.phase === 'noHits';

  function changeSettings(changes: Partial<LockInSettings>) {
    updateSettings({ lockIn: { ...storedSettings, ...changes } });
  }

  function startTake() {
    // Stores a fallback subdivision, which dismisses the notice about it.
    changeSettings(settings);
    lockIn.startTake(settings);
  }

  const panel = (
    <TakePickers
      settings={settings}
      disabled={isRunning}
      onChange={changeSettings}
    />
  );
  const footer = isRunning ? (
    <Button type="primary" icon="stop" label="Stop" onPress={lockIn.stop} />
  ) : (
    <Columns>
      <Button
        icon="history"
        label="History"
        onPress={() => navigation.navigate('LockInHistory')}
      />
      <Button
        type="primary"
        icon="play"
        label={hasResult ? 'Play again' : 'Start'}
        disabled={microphone.status !== 'listening'}
        onPress={startTake}
      />
    </Columns>
  );

  return (
    <Screen title="Lock-In" help={HELP} panel={panel} footer={footer}>
      <MicrophoneNotice
        microphone={microphone}
        purpose="Lock-In listens to your playing to time each note against the click."
      />
      {!isRunning && settings.subdivision !== storedSettings.subdivision && (
        <Notice
          type="info"
          title={`Too fast for ${formatTakeSubdivision(storedSettings.subdivision)}`}
          message="The clicks would be too close together to score, so the take uses quarters."
        />
      )}
      <LockInContent lockIn={lockIn} barCount={settings.barCount} />
      {(state.phase === 'idle' || hasResult) && (
        <LengthPicker
          barCount={settings.barCount}
          onChange={barCount => changeSettings({ barCount })}
        />
      )}
    </Screen>
  );
}
