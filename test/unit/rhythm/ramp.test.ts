import fc from 'fast-check';
import { computeRampBpm } from '../../../audio/rhythm/ramp';

const RAMP = { startBpm: 100, endBpm: 112, stepBpm: 5, barsPerStep: 2 };

test('the tempo changes every barsPerStep bars and stops on endBpm', () => {
  const tempos = Array.from({ length: 9 }, (_, barCount) =>
    computeRampBpm(RAMP, barCount),
  );

  expect(tempos).toEqual([100, 100, 105, 105, 110, 110, 112, 112, 112]);
});

test('a ramp descends when endBpm is below startBpm', () => {
  expect(computeRampBpm({ ...RAMP, endBpm: 60 }, 4)).toBe(90);
});

test('a zero step throws', () => {
  expect(() => computeRampBpm({ ...RAMP, stepBpm: 0 }, 0)).toThrow(RangeError);
});

test('every ramp ends exactly on endBpm', () => {
  const ramps = fc.record({
    startBpm: fc.integer({ min: 20, max: 300 }),
    endBpm: fc.integer({ min: 20, max: 300 }),
    stepBpm: fc.integer({ min: 1, max: 50 }),
    barsPerStep: fc.integer({ min: 1, max: 16 }),
  });
  fc.assert(
    fc.property(ramps, ramp => {
      expect(computeRampBpm(ramp, 280 * ramp.barsPerStep)).toBe(ramp.endBpm);
    }),
    { seed: 1 },
  );
});
