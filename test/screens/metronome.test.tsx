import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_METRONOME_SETTINGS as DEFAULTS } from '../../model/metronomeSettings';
import PracticeScreen from '../../screens/practice/PracticeScreen';
import { loadSettings } from '../../services/settingsStorage';
import {
  failDatabaseWrites,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';

const RAMP = { startBpm: 100, endBpm: 120, stepBpm: 5, barsPerStep: 2 };
const WALTZ = {
  ...DEFAULTS,
  id: 'waltz',
  name: 'Waltz',
  bpm: 84,
  meter: '3/4',
  emphases: ['accent', 'mute', 'normal'],
};

async function openMetronome(settings = {}, metronomePresets: object[] = []) {
  const app = await renderApp({
    settings: { metronome: { ...DEFAULTS, ...settings } },
    records: { metronomePresets },
  });
  await openTab('Practice');
  await pressButton('Metronome');
  const output = app.services.audioOutput;
  const advanceAudio = (durationS: number) =>
    act(() => output.advance(durationS));
  return { ...app, output, advanceAudio };
}

function getTempoFigure() {
  return screen.getByRole('button', { name: /type a tempo/ });
}

describe('tempo', () => {
  test('the stepper stops at 300 BPM', async () => {
    await openMetronome({ bpm: 299 });

    await pressButton('Faster');
    await pressButton('Faster');

    expect(getTempoFigure()).toHaveTextContent('300');
  });

  test('a held stepper repeats', async () => {
    await openMetronome({ bpm: 23 });

    fireEvent(screen.getByLabelText('Slower'), 'longPress');

    expect(await screen.findByText('20')).toBeOnTheScreen();
    fireEvent(screen.getByLabelText('Slower'), 'pressOut');
  });

  test('a slider value is stored for the next launch', async () => {
    const { services } = await openMetronome();

    fireEvent(screen.getByLabelText('Tempo'), 'valueChange', 163);

    await waitFor(async () => {
      const { metronome } = await loadSettings(services.keyValueStore);
      expect(metronome.bpm).toBe(163);
    });
    await flushUpdates();
  });

  test('a typed tempo is applied', async () => {
    await openMetronome();

    await pressButton(/type a tempo/);
    await fillField('New tempo', '72 bpm');
    await pressButton('Set tempo');

    expect(getTempoFigure()).toHaveTextContent('72');
  });

  test('a typed tempo out of range is rejected', async () => {
    await openMetronome();

    await pressButton(/type a tempo/);
    await fillField('New tempo', '301');
    await pressButton('Set tempo');

    expect(screen.getByText('Enter 20 to 300 BPM.')).toBeOnTheScreen();
  });

  test('two taps 400 ms apart set 150 BPM', async () => {
    await openMetronome();
    const startMs = Date.now();
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(startMs);

    fireEvent.press(screen.getByLabelText('Tap'));
    getTime.mockReturnValue(startMs + 400);
    fireEvent.press(screen.getByLabelText('Tap'));
    getTime.mockRestore();

    expect(getTempoFigure()).toHaveTextContent('150');
  });
});

describe('beats', () => {
  test('6/8 shows two lights and the dotted-quarter beat unit', async () => {
    await openMetronome();

    await selectOption('Meter', '6/8');

    expect(screen.getAllByLabelText(/^Beat \d/)).toHaveLength(2);
    expect(screen.getByText('BPM in dotted quarters')).toBeOnTheScreen();
  });

  test('the active light follows the audio clock', async () => {
    const { advanceAudio } = await openMetronome({ bpm: 60 });
    await pressButton('Start');

    advanceAudio(2.5);

    expect(screen.getByTestId('active-beat')).toHaveTextContent('3');
  });

  test('pressing an accented beat mutes its sound', async () => {
    const { output } = await openMetronome();

    await pressButton('Beat 1, accented');
    await pressButton('Start');

    const audibility = output.scheduledSounds.map(({ samples }) =>
      samples.some(Boolean),
    );
    expect(audibility.slice(0, 2)).toEqual([false, true]);
  });
});

describe('ramp', () => {
  test('a zero step is rejected', async () => {
    await openMetronome();

    await pressButton(/Tempo ramp/);
    await fillField('Change by', '0');
    await pressButton('Set ramp');

    expect(screen.getByText('Enter 1 to 100 BPM.')).toBeOnTheScreen();
  });

  test('the next change is announced', async () => {
    const { advanceAudio } = await openMetronome({ ramp: RAMP });
    await pressButton('Start');

    advanceAudio(3);

    expect(screen.getByText('Bar 2 · 105 in 1 bar')).toBeOnTheScreen();
  });

  test('turning it off keeps the tempo that it reached', async () => {
    const { advanceAudio } = await openMetronome({ ramp: RAMP });
    await pressButton('Start');
    advanceAudio(6);

    await pressButton('Turn ramp off');
    advanceAudio(30);

    expect(getTempoFigure()).toHaveTextContent('105');
  });
});

describe('playback', () => {
  test('the bpm route parameter starts the click at that tempo', async () => {
    const { services } = await renderApp();
    await openTab('Practice');
    const { navigation } = screen.UNSAFE_getByType(PracticeScreen).props;

    act(() => navigation.navigate('Metronome', { bpm: 76 }));
    await flushUpdates();
    await screen.findByLabelText('Stop');

    expect(getTempoFigure()).toHaveTextContent('76');
    expect(services.audioOutput.openStreams.size).toBe(1);
  });

  test('deleting all data stops the click and resets its settings', async () => {
    const { output } = await openMetronome({ bpm: 163 });
    await pressButton('Start');

    await openTab('More');
    await pressButton(/Settings/);
    await pressButton('Delete all data');
    await pressButton('Delete');
    await openTab('Practice');
    await pressButton('Metronome');

    expect(output.openStreams.size).toBe(0);
    expect(getTempoFigure()).toHaveTextContent('100');
  });

  test('the click continues on another tab', async () => {
    const { advanceAudio } = await openMetronome({ bpm: 60 });
    await pressButton('Start');

    await openTab('More');
    advanceAudio(41);
    await openTab('Practice');

    expect(screen.getByText('Bar 11')).toBeOnTheScreen();
  });

  test('the Practice screen can stop the click', async () => {
    const { output } = await openMetronome();
    await pressButton('Start');
    await pressButton('Back');

    await pressButton('Stop metronome · 100 BPM');

    expect(output.openStreams.size).toBe(0);
  });

  test('the screen stays awake only while it is shown', async () => {
    const { services } = await openMetronome();
    expect(services.keepAwake.isActive()).toBe(true);

    await openTab('More');

    expect(services.keepAwake.isActive()).toBe(false);
  });

  test('Resume continues after an interruption', async () => {
    const { output, advanceAudio } = await openMetronome({ bpm: 60 });
    await pressButton('Start');
    advanceAudio(3.5);
    act(() => output.interrupt());

    await pressButton('Resume');
    advanceAudio(0.5);

    expect(screen.getByText('Bar 2')).toBeOnTheScreen();
  });

  test('an unavailable output shows an error', async () => {
    const { output } = await openMetronome();
    output.failNextOpen();

    await pressButton('Start');

    expect(screen.getByText(/The click couldn’t start/)).toBeOnTheScreen();
  });
});

describe('presets', () => {
  async function savePreset(name: string, submitLabel = 'Save') {
    await pressButton(/Presets/);
    await pressButton('Save current settings');
    await fillField('Name', name);
    await pressButton(submitLabel);
    await flushUpdates();
  }

  test('saving stores the current settings under the name', async () => {
    const { database } = await openMetronome({ ramp: RAMP });

    await savePreset(' Warm-up ');

    expect(await database.metronomePresets.list()).toMatchObject([
      { ...DEFAULTS, ramp: RAMP, name: 'Warm-up' },
    ]);
  });

  test('saving under an existing name replaces that preset', async () => {
    const { database } = await openMetronome({ bpm: 90 }, [WALTZ]);

    await savePreset('waltz', 'Replace');

    expect(await database.metronomePresets.list()).toMatchObject([
      { id: WALTZ.id, bpm: 90 },
    ]);
  });

  test('a failed save shows an error and keeps the name', async () => {
    const { services } = await openMetronome();
    await failDatabaseWrites(services);

    await savePreset('Warm-up');

    expect(screen.getByText('The preset wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warm-up');
  });

  test('pressing a preset loads it', async () => {
    await openMetronome({}, [WALTZ]);

    await pressButton(/Presets/);
    await pressButton(/84 BPM · 3\/4/);

    expect(getTempoFigure()).toHaveTextContent('84');
    expect(screen.getByLabelText('Beat 2, muted')).toBeOnTheScreen();
  });

  test('deleting the last preset shows the empty state', async () => {
    await openMetronome({}, [WALTZ]);

    await pressButton(/Presets/);
    await pressButton('Delete Waltz');
    await pressButton('Delete');
    await flushUpdates();

    expect(screen.getByText('No presets yet')).toBeOnTheScreen();
  });
});
