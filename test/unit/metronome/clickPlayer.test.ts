import fc from 'fast-check';
import type { ClickSettings } from '../../../audio/rhythm/clickTimeline';
import { DEFAULT_METRONOME_SETTINGS as DEFAULTS } from '../../../model/metronomeSettings';
import { startClickPlayer } from '../../../services/audio/clickPlayer';
import { createFakeAudioOutput } from '../../support/fakeAudio';

const SAMPLE_RATE = 11025;

async function startPlayer(settings: Partial<ClickSettings>) {
  const output = createFakeAudioOutput(SAMPLE_RATE);
  const stream = await output.openStream({
    onInterruption: jest.fn(),
    onResume: jest.fn(),
    onClose: jest.fn(),
  });
  const beatEventFrames: number[] = [];
  const player = startClickPlayer(
    stream,
    { ...DEFAULTS, ...settings },
    {
      onBeat: () =>
        beatEventFrames.push(stream.getCurrentFrame() - player.startFrame),
    },
  );
  const listBeatFrames = () =>
    output.scheduledSounds
      .map(sound => sound.startFrame - player.startFrame)
      .filter(frame => frame >= 0);
  return { output, player, beatEventFrames, listBeatFrames };
}

function convertToFrames(timesS: number[]) {
  return timesS.map(timeS => Math.round(timeS * SAMPLE_RATE));
}

test('every beat of a ramped hour is scheduled within one sample', async () => {
  const ramp = { startBpm: 97, endBpm: 173, stepBpm: 3, barsPerStep: 7 };
  const { output, listBeatFrames } = await startPlayer({ ramp });

  output.advance(3600);

  let expectedS = 0;
  let maxErrorFrames = 0;
  listBeatFrames().forEach((frame, beatIndex) => {
    const errorFrames = Math.abs(frame - expectedS * SAMPLE_RATE);
    maxErrorFrames = Math.max(maxErrorFrames, errorFrames);
    expectedS += 60 / Math.min(173, 97 + 3 * Math.floor(beatIndex / 28));
  });
  expect(expectedS).toBeGreaterThan(3600);
  expect(maxErrorFrames).toBeLessThan(1);
});

test('a one-second stall at any time and tempo drops no beat', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 20, max: 300 }),
      fc.integer({ min: 0, max: 6000 }),
      async (bpm, stallStartMs) => {
        const reference = await startPlayer({ bpm });
        const stalled = await startPlayer({ bpm });

        reference.output.advance(stallStartMs / 1000);
        reference.output.advance(5);
        stalled.output.advance(stallStartMs / 1000);
        stalled.output.stall(1);
        stalled.output.advance(4);

        expect(stalled.listBeatFrames()).toEqual(reference.listBeatFrames());
      },
    ),
    { seed: 1 },
  );
});

test('after a stall longer than the queue, beats resume in phase', async () => {
  const { output, listBeatFrames } = await startPlayer({ bpm: 60 });

  output.stall(10.4);

  expect(listBeatFrames()).toEqual(convertToFrames([0, 1, 2, 11, 12, 13]));
});

test('a tempo change applies from the next beat', async () => {
  const { output, player, listBeatFrames } = await startPlayer({ bpm: 60 });
  output.advance(1.5);

  player.updateSettings({ ...DEFAULTS, bpm: 150 });

  expect(listBeatFrames().slice(0, 5)).toEqual(
    convertToFrames([0, 1, 2, 2.4, 2.8]),
  );
});

test('onBeat fires on the first frame of each beat', async () => {
  const { output, beatEventFrames } = await startPlayer({ bpm: 60 });

  output.advance(3);

  expect(beatEventFrames).toEqual(convertToFrames([0, 1, 2]));
});

test('the queue keeps refilling while every beat is muted', async () => {
  const { output, beatEventFrames } = await startPlayer({
    bpm: 60,
    emphases: ['mute', 'mute', 'mute', 'mute'],
  });

  output.advance(20);

  expect(beatEventFrames).toHaveLength(20);
});

test('stop cancels the queued beats', async () => {
  const { output, player, listBeatFrames } = await startPlayer({ bpm: 60 });
  output.advance(1.5);

  player.stop();
  output.advance(5);

  expect(listBeatFrames()).toEqual(convertToFrames([0, 1]));
});

test('stop leaves the stream open', async () => {
  const { output, player } = await startPlayer({});

  player.stop();

  expect(output.openStreams.size).toBe(1);
});
