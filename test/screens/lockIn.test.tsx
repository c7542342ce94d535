import { act, screen } from '@testing-library/react-native';
import {
  generateTakeRecording,
  type TakeRecordingOptions,
} from '../../dev/signals/takes';
import { loadSettings } from '../../services/settingsStorage';
import { createFakeAudioSource, FAKE_SAMPLE_RATE } from '../support/fakeAudio';
import {
  failDatabaseWrites,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';
import { createFakePermissions } from '../support/testServices';

const SETTINGS = { bpm: 240, subdivision: 'quarter', barCount: 4 } as const;
const CALIBRATION = { bpm: 80, subdivision: 'quarter', barCount: 0 } as const;
/** The click player schedules its first click this far ahead. */
const START_DELAY_S = 0.15;
const ON_SPEAKER = { offsetsMs: [-12, -40], delayS: START_DELAY_S + 0.2 };
const ON_HEADPHONES = { ...ON_SPEAKER, clickGain: 0 };

async function openLockIn({ services = {}, settings = {} } = {}) {
  const app = await renderApp({
    services,
    settings: { lockIn: { ...SETTINGS, ...settings } },
  });
  await openTab('Practice');
  await pressButton('Lock-In');
  const { audioSource, audioOutput } = app.services;

  /** Advances the capture and output clocks together. */
  async function feedAudio(samples: Float32Array) {
    act(() => {
      audioSource.feed(samples);
      audioOutput.advance(samples.length / FAKE_SAMPLE_RATE);
    });
    await flushUpdates();
  }

  async function playTake(options: TakeRecordingOptions, durationS = Infinity) {
    await pressButton(/Start|Play again/);
    await feedAudio(
      generateTakeRecording(SETTINGS, options).subarray(
        0,
        durationS * FAKE_SAMPLE_RATE,
      ),
    );
  }

  async function runCalibration(clickGain: number) {
    await playTake(ON_HEADPHONES, 2);
    await pressButton('Calibrate');
    await feedAudio(
      generateTakeRecording(CALIBRATION, {
        delayS: ON_HEADPHONES.delayS,
        clickGain,
      }),
    );
  }

  return { ...app, audioSource, audioOutput, playTake, runCalibration };
}

describe('during a take', () => {
  test('the count-in shows the beat number', async () => {
    const { playTake } = await openLockIn();

    await playTake(ON_SPEAKER, 0.7);

    expect(screen.getByText('Count-in')).toBeOnTheScreen();
    expect(screen.getByText('3')).toBeOnTheScreen();
  });

  test('the latest offset is shown with its direction', async () => {
    const { playTake } = await openLockIn();

    await playTake(ON_SPEAKER, 2);

    expect(screen.getByText('−40')).toBeOnTheScreen();
    expect(screen.getByText('ms ahead of the beat')).toBeOnTheScreen();
  });

  test('Stop scores the notes played so far', async () => {
    const { playTake } = await openLockIn();
    await playTake(ON_SPEAKER, 2);

    await pressButton('Stop');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('Stop during the count-in returns to the introduction', async () => {
    const { playTake } = await openLockIn();
    await playTake(ON_SPEAKER, 1);

    await pressButton('Stop');

    expect(screen.getByText('How tight is your timing?')).toBeOnTheScreen();
  });

  test('an interruption before any note is reported', async () => {
    const { playTake, audioSource } = await openLockIn();
    await playTake(ON_SPEAKER, 1);

    act(() => audioSource.interrupt());

    expect(screen.getByText('That was interrupted')).toBeOnTheScreen();
  });

  test('leaving the screen closes both streams', async () => {
    const { playTake, audioSource, audioOutput } = await openLockIn();
    await playTake(ON_SPEAKER, 1);

    await pressButton('Back');

    expect(audioSource.isCapturing()).toBe(false);
    expect(audioOutput.openStreams.size).toBe(0);
  });

  test('leaving the screen saves the notes played so far', async () => {
    const { playTake, database } = await openLockIn();
    await playTake(ON_SPEAKER, 2);

    await pressButton('Back');

    expect(await database.lockInSessions.count()).toBe(1);
  });
});

describe('after a take', () => {
  test('the session is saved', async () => {
    const { playTake, database } = await openLockIn();

    await playTake(ON_SPEAKER);

    expect(await database.lockInSessions.list()).toMatchObject([
      {
        bpm: 240,
        hits: 2,
        inPocket: 1,
        meanOffsetMs: -26,
        offsetsMs: [-12, -40],
      },
    ]);
  });

  test('zero hits shows "No notes heard" and saves nothing', async () => {
    const { playTake, database } = await openLockIn();

    await playTake({ ...ON_SPEAKER, offsetsMs: [] });

    expect(screen.getByText('No notes heard')).toBeOnTheScreen();
    expect(await database.lockInSessions.count()).toBe(0);
  });

  test('a failed save can be retried', async () => {
    const { playTake, database, services } = await openLockIn();
    const writeSpy = await failDatabaseWrites(services);
    await playTake(ON_SPEAKER);
    writeSpy.mockRestore();

    await pressButton('Try again');

    expect(await database.lockInSessions.count()).toBe(1);
  });
});

describe('with an inaudible click', () => {
  test('nothing is scored', async () => {
    const { playTake, database } = await openLockIn();

    await playTake(ON_HEADPHONES);

    expect(screen.getByText('Couldn’t hear the click')).toBeOnTheScreen();
    expect(await database.lockInSessions.count()).toBe(0);
  });

  test('a calibration times every later take', async () => {
    const { playTake, runCalibration, database } = await openLockIn();
    await runCalibration(0.05);

    await playTake(ON_HEADPHONES);
    await playTake(ON_HEADPHONES);

    const expected = { offsetsMs: ON_HEADPHONES.offsetsMs };
    expect(await database.lockInSessions.list()).toMatchObject([
      expected,
      expected,
    ]);
  });

  test('a silent calibration fails', async () => {
    const { runCalibration } = await openLockIn();

    await runCalibration(0);

    expect(screen.getByText('Still couldn’t hear the click')).toBeOnTheScreen();
  });

  test.each([
    ['capture', app => app.audioSource.restart()],
    ['output', app => app.audioOutput.closeStreams()],
  ])(
    'restarting the %s stream discards the calibration',
    async (_name, restartStream) => {
      const app = await openLockIn();
      await app.runCalibration(0.05);

      act(() => restartStream(app));
      await app.playTake(ON_HEADPHONES);

      expect(screen.getByText('Couldn’t hear the click')).toBeOnTheScreen();
    },
  );

  test('a stated delay needs no calibration', async () => {
    const audioSource = createFakeAudioSource({
      sampleRate: FAKE_SAMPLE_RATE,
      outputSync: { startTimeS: 0, roundTripDelayS: 0.2 },
    });
    const { playTake } = await openLockIn({ services: { audioSource } });

    await playTake(ON_HEADPHONES);

    expect(screen.getByText('−26.0 ms')).toBeOnTheScreen();
  });
});

describe('before a take', () => {
  test('a blocked microphone shows the permission card', async () => {
    await openLockIn({
      services: { permissions: createFakePermissions('blocked') },
    });

    expect(
      screen.getByText(/Lock-In listens to your playing/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('an unavailable output is reported', async () => {
    const { audioOutput } = await openLockIn();
    audioOutput.failNextOpen();

    await pressButton('Start');

    expect(screen.getByText('The click couldn’t play')).toBeOnTheScreen();
  });

  test('starting a take stops the metronome', async () => {
    await openLockIn();
    await pressButton('Back');
    await pressButton('Metronome');
    await pressButton('Start');
    await pressButton('Back');
    expect(screen.getByText(/Stop metronome/)).toBeOnTheScreen();
    await pressButton('Lock-In');

    await pressButton('Start');
    await pressButton('Back');

    expect(screen.queryByText(/Stop metronome/)).toBeNull();
  });

  test('the settings are stored', async () => {
    const { services } = await openLockIn();

    await selectOption('Length', '16 bars');

    expect((await loadSettings(services.keyValueStore)).lockIn.barCount).toBe(
      16,
    );
  });

  test('a tempo too fast for the subdivision falls back to quarters', async () => {
    await openLockIn({ settings: { bpm: 100, subdivision: 'paradiddle' } });

    await selectOption('Tempo', '260 BPM');

    expect(screen.getByLabelText('Subdivision')).toHaveTextContent(/Quarters/);
  });

  test('a take dismisses the notice about the fallback', async () => {
    const { playTake } = await openLockIn({
      settings: { subdivision: 'paradiddle' },
    });
    expect(screen.getByText('Too fast for Paradiddle')).toBeOnTheScreen();

    await playTake(ON_SPEAKER);

    expect(screen.queryByText('Too fast for Paradiddle')).toBeNull();
  });
});
