import {
  createDefaultEmphases,
  cycleEmphasis,
} from '../../../audio/rhythm/beatEmphasis';
import { ClickRenderer } from '../../../audio/rhythm/clickRenderer';
import {
  createFirstBeat,
  createNextBeat,
  listBeats,
  type ClickSettings,
} from '../../../audio/rhythm/clickTimeline';

const SETTINGS: ClickSettings = {
  bpm: 60,
  meter: '2/4',
  subdivision: 'eighth',
  emphases: createDefaultEmphases('2/4'),
  ramp: null,
};

function listClicks(changes: Partial<ClickSettings>, barCount: number) {
  return listBeats({ ...SETTINGS, ...changes }, barCount).flatMap(
    beat => beat.clicks,
  );
}

function listClickTimesS(changes: Partial<ClickSettings>, barCount: number) {
  return listClicks(changes, barCount).map(click => click.timeS);
}

test('an accent replaces the first click of its beat', () => {
  expect(listClicks({}, 1).map(click => click.sound)).toEqual([
    'accent',
    'offbeat',
    'beat',
    'offbeat',
  ]);
});

test('a muted beat has no clicks', () => {
  expect(listClickTimesS({ emphases: ['mute', 'normal'] }, 1)).toEqual([
    1, 1.5,
  ]);
});

test.each([
  ['normal', 'accent'],
  ['accent', 'mute'],
  ['mute', 'normal'],
] as const)('cycleEmphasis changes %s to %s', (emphasis, expected) => {
  expect(cycleEmphasis(['accent', emphasis], 1)).toEqual(['accent', expected]);
});

test('a clave spans two bars of 2/4', () => {
  expect(listClickTimesS({ subdivision: 'clave32' }, 2)).toEqual([
    0, 0.75, 1.5, 2.5, 3,
  ]);
});

test('the pattern starts after an undivided count-in', () => {
  expect(
    listClickTimesS({ subdivision: 'clave23', countInBarCount: 1 }, 2),
  ).toEqual([0, 1, 2.5, 3]);
});

test('bars after totalBarCount are silent', () => {
  expect(listClickTimesS({ totalBarCount: 1 }, 3)).toEqual([0, 0.5, 1, 1.5]);
});

test('a tempo change applies from the next beat', () => {
  const beat = createNextBeat(createFirstBeat(SETTINGS), {
    ...SETTINGS,
    bpm: 120,
  });

  expect(beat).toMatchObject({ startS: 1, endS: 1.5, beatIndex: 1 });
});

test('every click of a rendered hour with a ramp is within one sample', () => {
  const sampleRateHz = 44100;
  const ramp = { startBpm: 97, endBpm: 173, stepBpm: 1, barsPerStep: 23 };
  const settings: ClickSettings = { ...SETTINGS, subdivision: 'triplet', ramp };
  const renderer = new ClickRenderer(sampleRateHz);
  const searchRadius = 8;
  let beat = createFirstBeat(settings);
  let renderedFrameCount = 0;
  let expectedBeatFrame = 0;
  let maxErrorFrames = 0;

  for (
    let beatCount = 0;
    renderedFrameCount < 3600 * sampleRateHz;
    beatCount++
  ) {
    const expectedBpm = Math.min(173, 97 + Math.floor(beatCount / (2 * 23)));
    const beatFrameCount = (60 * sampleRateHz) / expectedBpm;
    const samples = renderer.renderBeats([beat]);
    for (const pulseIndex of [0, 1, 2]) {
      const expectedIndex =
        expectedBeatFrame +
        (pulseIndex * beatFrameCount) / 3 -
        renderedFrameCount;
      const searchIndex = Math.max(0, Math.floor(expectedIndex) - searchRadius);
      // A click's first sample is zero.
      const clickIndex =
        searchIndex +
        samples.subarray(searchIndex).findIndex(sample => sample !== 0) -
        1;
      maxErrorFrames = Math.max(
        maxErrorFrames,
        Math.abs(clickIndex - expectedIndex),
      );
    }
    renderedFrameCount += samples.length;
    expectedBeatFrame += beatFrameCount;
    beat = createNextBeat(beat, settings);
  }

  expect(maxErrorFrames).toBeLessThan(1);
});
