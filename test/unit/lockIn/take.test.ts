import { RhythmDetector } from '../../../audio/lockIn/rhythmDetector';
import { Take, type Origin } from '../../../audio/lockIn/take';
import {
  createTakePlan,
  type TakeSettings,
} from '../../../audio/lockIn/takePlan';
import { SUBDIVISIONS } from '../../../audio/rhythm/subdivision';
import { splitIntoBlocks } from '../../../dev/signals/blocks';
import { generateTakeRecording } from '../../../dev/signals/takes';

const SAMPLE_RATE_HZ = 48000;
const SETTINGS: TakeSettings = {
  bpm: 150,
  subdivision: 'quarter',
  barCount: 2,
};
const OFFSETS_MS = [20, -35, 5, 45, -10, 30, -60, 12];
const PLAYING = { offsetsMs: OFFSETS_MS, delayS: 0.1 };

function runTake(
  samples: Float32Array,
  settings = SETTINGS,
  fallbackOrigin: Origin | null = null,
) {
  const plan = createTakePlan(settings);
  const detector = new RhythmDetector(SAMPLE_RATE_HZ, plan.grid.pulseS);
  const take = new Take(plan, 0, fallbackOrigin);
  splitIntoBlocks(samples).forEach(block =>
    take.addEvents(detector.push(block)),
  );
  return take;
}

function listOffsetsMs(take: Take) {
  return take.computeResult()?.hits.map(hit => hit.offsetMs);
}

function dropSamples(samples: Float32Array, startS: number, durationS: number) {
  return samples.copyWithin(
    startS * SAMPLE_RATE_HZ,
    (startS + durationS) * SAMPLE_RATE_HZ,
  );
}

test.each([0, 0.08, 0.25, 0.6])(
  'a round trip of %d s does not shift the offsets',
  delayS => {
    const take = runTake(
      generateTakeRecording(SETTINGS, { ...PLAYING, delayS }),
    );

    expect(listOffsetsMs(take)).toEqual(OFFSETS_MS);
  },
);

test.each(SUBDIVISIONS)(
  'notes exactly on each %s click all count',
  subdivision => {
    const settings = { ...SETTINGS, subdivision, barCount: 1 };
    const offsetsMs = createTakePlan(settings).grid.clicks.map(() => 0);

    const take = runTake(
      generateTakeRecording(settings, { ...PLAYING, offsetsMs }),
      settings,
    );

    expect(listOffsetsMs(take)?.map(Math.abs)).toEqual(offsetsMs);
  },
);

test('the click alone completes with no hits', () => {
  const take = runTake(generateTakeRecording(SETTINGS));

  expect(take.status).toBe('complete');
  expect(take.computeResult()).toEqual({
    hits: [],
    ignoredCount: 0,
    delaySource: 'click',
  });
});

test('the delay is measured when the first click is lost', () => {
  const samples = generateTakeRecording(SETTINGS, PLAYING).fill(
    0,
    0,
    0.3 * SAMPLE_RATE_HZ,
  );

  expect(listOffsetsMs(runTake(samples))).toEqual(OFFSETS_MS);
});

test.each([0.004, 0.043, 0.12])(
  'dropping %d s of capture does not shift the offsets',
  durationS => {
    const samples = dropSamples(
      generateTakeRecording(SETTINGS, PLAYING),
      2.7,
      durationS,
    );

    expect(listOffsetsMs(runTake(samples))).toEqual(OFFSETS_MS);
  },
);

test('a dropout before the last two clicks does not shift their offsets', () => {
  const samples = dropSamples(
    generateTakeRecording(SETTINGS, PLAYING),
    3.9,
    0.043,
  );

  expect(listOffsetsMs(runTake(samples))).toEqual(OFFSETS_MS);
});

test('a capture clock that runs 0.1% fast shifts no offset by more than 1 ms', () => {
  const settings = { ...SETTINGS, barCount: 4 };
  const offsetsMs = Array(16).fill(10);
  const samples = generateTakeRecording(settings, {
    offsetsMs,
    sampleRateHz: 48048,
  });

  const errorsMs = listOffsetsMs(runTake(samples, settings)).map(offsetMs =>
    Math.abs(offsetMs - 10),
  );

  expect(errorsMs).toHaveLength(16);
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(1);
});

test('an inaudible click gives no result', () => {
  const take = runTake(
    generateTakeRecording(SETTINGS, { ...PLAYING, clickGain: 0 }),
  );

  expect(take.status).toBe('unknownDelay');
  expect(take.computeResult()).toBeNull();
});

test('the fallback origin applies when the click is inaudible', () => {
  const samples = generateTakeRecording(SETTINGS, { ...PLAYING, clickGain: 0 });

  const take = runTake(samples, SETTINGS, {
    timeS: 0.1,
    source: 'calibration',
  });

  expect(listOffsetsMs(take)).toEqual(OFFSETS_MS);
});

test('an audible click overrides the fallback origin', () => {
  const samples = generateTakeRecording(SETTINGS, PLAYING);

  const take = runTake(samples, SETTINGS, {
    timeS: 0.2,
    source: 'calibration',
  });

  expect(listOffsetsMs(take)).toEqual(OFFSETS_MS);
});
