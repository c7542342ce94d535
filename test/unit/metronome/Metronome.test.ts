import { DEFAULT_METRONOME_SETTINGS as DEFAULTS } from '../../../model/metronomeSettings';
import { Metronome } from '../../../services/audio/Metronome';
import { createFakeAudioOutput } from '../../support/fakeAudio';

const RAMP = { startBpm: 100, endBpm: 120, stepBpm: 5, barsPerStep: 2 };
const SETTINGS = { ...DEFAULTS, ramp: RAMP };

function createMetronome() {
  const output = createFakeAudioOutput();
  return { output, metronome: new Metronome(output, SETTINGS) };
}

/** Plays into the first beat of the third bar, where the ramp is at 105 BPM. */
async function playTwoBars() {
  const { output, metronome } = createMetronome();
  await metronome.start();
  output.advance(5);
  return { output, metronome };
}

test('start opens a stream that plays in the background', async () => {
  const { output } = await playTwoBars();
  expect([...output.openStreams]).toMatchObject([
    { notificationTitle: 'Metronome' },
  ]);
});

test('a stop while the stream is opening leaves no stream open', async () => {
  const { output, metronome } = createMetronome();

  const pendingStart = metronome.start();
  metronome.stop();
  await pendingStart;

  expect(output.openStreams.size).toBe(0);
  expect(output.scheduledSounds).toEqual([]);
});

test('overlapping starts leave one stream open', async () => {
  const { output, metronome } = createMetronome();

  await Promise.all([metronome.start(), metronome.start()]);

  expect(output.openStreams.size).toBe(1);
});

test('an unavailable output rejects start and leaves it stopped', async () => {
  const { output, metronome } = createMetronome();
  output.failNextOpen();

  await expect(metronome.start()).rejects.toThrow('output failure');

  expect(metronome.getState().status).toBe('stopped');
});

test('an interruption pauses on the current beat', async () => {
  const { output, metronome } = await playTwoBars();

  output.interrupt();
  output.advance(60);

  expect(metronome.getState()).toMatchObject({
    status: 'interrupted',
    beat: { barIndex: 2, beatIndex: 0 },
  });
});

test('the ramp continues from the next beat after an interruption', async () => {
  const { output, metronome } = await playTwoBars();
  output.interrupt();
  output.advance(60);

  output.resume();
  output.advance(0.2);

  expect(metronome.getState()).toMatchObject({
    status: 'playing',
    beat: { barIndex: 2, beatIndex: 1, bpm: 105 },
  });
});

test('start continues the ramp if the interruption never ends', async () => {
  const { output, metronome } = await playTwoBars();
  output.interrupt();

  await metronome.start();
  output.advance(0.2);

  expect(metronome.getState().beat).toMatchObject({ beatIndex: 1, bpm: 105 });
});

test('it stops when the system closes the stream', async () => {
  const { output, metronome } = await playTwoBars();

  output.closeStreams();

  expect(metronome.getState()).toMatchObject({ status: 'stopped', beat: null });
});

test('a new ramp restarts from its first bar', async () => {
  const { output, metronome } = await playTwoBars();

  metronome.updateSettings({ ...SETTINGS, ramp: { ...RAMP, startBpm: 60 } });
  output.advance(0.2);

  expect(metronome.getState().beat).toMatchObject({ barIndex: 0, bpm: 60 });
});

test('a new subdivision keeps the position in the ramp', async () => {
  const { output, metronome } = await playTwoBars();

  metronome.updateSettings({ ...SETTINGS, subdivision: 'triplet' });
  output.advance(0.6);

  expect(metronome.getState().beat).toMatchObject({ barIndex: 2, bpm: 105 });
  expect(metronome.getState().beat?.clicks).toHaveLength(3);
});
