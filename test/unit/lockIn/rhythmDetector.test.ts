import { RhythmDetector } from '../../../audio/lockIn/rhythmDetector';
import { createTakePlan } from '../../../audio/lockIn/takePlan';
import { addPluck } from '../../../audio/pluckedString';
import { splitIntoBlocks } from '../../../dev/signals/blocks';
import { addHum, addNoise } from '../../../dev/signals/noise';
import {
  generatePluck,
  generateSilence,
  generateStrum,
} from '../../../dev/signals/strings';
import { generateTakeClick } from '../../../dev/signals/takes';

const OPEN_STRINGS_HZ = [82.41, 110, 146.83, 196, 246.94, 329.63];
const EIGHTHS = { bpm: 120, subdivision: 'eighth', barCount: 1 } as const;

function detectEvents(
  samples: Float32Array,
  { sampleRateHz = 48000, blockLength = 1024 } = {},
) {
  const detector = new RhythmDetector(sampleRateHz, 0.5);
  const events = splitIntoBlocks(samples, blockLength).map(block =>
    detector.push(block),
  );
  const onsetTimesS = events.flatMap(event => event.onsetTimesS);
  return {
    onsetTimesMs: onsetTimesS.map(timeS => Math.round(1000 * timeS)),
    clicks: events.flatMap(event => event.clicks),
  };
}

describe('onsets', () => {
  test.each([16000, 22050, 44100, 48000, 96000])(
    'a pluck is timed to the millisecond at %d Hz',
    sampleRateHz => {
      const samples = generatePluck({
        frequencyHz: 196,
        sampleRateHz,
        durationSeconds: 1,
      });

      expect(detectEvents(samples, { sampleRateHz }).onsetTimesMs).toEqual([
        300,
      ]);
    },
  );

  test.each([1, 441, 48000])(
    'a block length of %d does not change the time',
    blockLength => {
      const samples = generatePluck({ frequencyHz: 110, durationSeconds: 0.6 });

      expect(detectEvents(samples, { blockLength }).onsetTimesMs).toEqual([
        300,
      ]);
    },
  );

  test('a pluck is timed over a louder ringing string', () => {
    const samples = generatePluck({
      frequencyHz: 110,
      amplitude: 0.1,
      durationSeconds: 1,
    });
    addPluck(samples, 48000, {
      frequencyHz: 247,
      amplitude: 0.04,
      startSeconds: 0.62,
    });

    expect(detectEvents(samples).onsetTimesMs).toEqual([300, 620]);
  });

  test.each([0.004, 0.012, 0.02, -0.012])(
    'a strum with %d s between strings is one onset',
    stringDelaySeconds => {
      const samples = generateStrum({
        targetsHz: OPEN_STRINGS_HZ,
        stringDelaySeconds,
      });

      expect(detectEvents(samples).onsetTimesMs).toHaveLength(1);
    },
  );

  test('damping a string is not an onset', () => {
    const samples = generatePluck({ frequencyHz: 196 }).fill(0, 48000);

    expect(detectEvents(samples).onsetTimesMs).toEqual([300]);
  });

  test.each([0, 0.0001, 0.1])(
    'steady noise and hum at level %d have no onsets',
    level => {
      const samples = addHum(
        addNoise(generateSilence(3, 48000), level),
        48000,
        50,
        level,
      );

      expect(detectEvents(samples).onsetTimesMs).toEqual([]);
    },
  );

  test('a full-scale click has no onsets', () => {
    expect(
      detectEvents(generateTakeClick(EIGHTHS, 48000)).onsetTimesMs,
    ).toEqual([]);
  });

  test('a click that clips the input has no onsets', () => {
    const samples = generateTakeClick(EIGHTHS, 48000).map(sample =>
      Math.tanh(3 * sample),
    );

    expect(detectEvents(samples).onsetTimesMs).toEqual([]);
  });
});

describe('clicks', () => {
  test('each click is detected with its time and pitch', () => {
    const { countInClicks, grid } = createTakePlan(EIGHTHS);
    const expected = [...countInClicks, ...grid.clicks].map(click => ({
      ...click,
      timeS: expect.closeTo(click.timeS, 3),
    }));

    expect(detectEvents(generateTakeClick(EIGHTHS, 48000)).clicks).toEqual(
      expected,
    );
  });

  test('a strum contains no clicks', () => {
    expect(
      detectEvents(generateStrum({ targetsHz: OPEN_STRINGS_HZ })).clicks,
    ).toEqual([]);
  });
});
