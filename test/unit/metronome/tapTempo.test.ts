import fc from 'fast-check';
import { appendTap, computeTapBpm } from '../../../model/tapTempo';

function measureBpm(tapTimesMs: number[]) {
  return computeTapBpm(tapTimesMs.reduce(appendTap, []));
}

function listTapTimes(bpm: number, tapCount: number, startMs = 0) {
  return Array.from(
    { length: tapCount },
    (_, index) => startMs + (index * 60_000) / bpm,
  );
}

const bpmArbitrary = fc.integer({ min: 20, max: 300 });

test('one tap gives no tempo', () => {
  expect(measureBpm([0])).toBeNull();
});

test('evenly spaced taps give their tempo', () => {
  fc.assert(
    fc.property(bpmArbitrary, fc.integer({ min: 2, max: 20 }), (bpm, count) => {
      expect(measureBpm(listTapTimes(bpm, count))).toBe(bpm);
    }),
    { seed: 1 },
  );
});

test('an extra tap between two beats does not change the tempo', () => {
  const beatPosition = fc.double({ min: 1, max: 5, noNaN: true });
  fc.assert(
    fc.property(bpmArbitrary, beatPosition, (bpm, position) => {
      const tapTimesMs = [...listTapTimes(bpm, 6), (position * 60_000) / bpm];
      expect(measureBpm(tapTimesMs.sort((a, b) => a - b))).toBe(bpm);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('a trailing stray tap does not change the tempo', () => {
  expect(measureBpm([0, 500, 1000, 1500, 1640])).toBe(120);
});

test('a missed tap does not change the tempo', () => {
  expect(measureBpm([0, 500, 1000, 2000, 2500])).toBe(120);
});

test('timing jitter averages out', () => {
  expect(measureBpm([0, 530, 985, 1520, 2000])).toBe(120);
});

test('a pause discards the earlier taps', () => {
  expect(
    measureBpm([...listTapTimes(120, 6), ...listTapTimes(80, 2, 4500)]),
  ).toBe(80);
});

test('a new tempo without a pause replaces the old one within five taps', () => {
  expect(
    measureBpm([...listTapTimes(100, 8), ...listTapTimes(150, 6, 4800)]),
  ).toBe(150);
});

test('the tempo is clamped to 300 BPM', () => {
  expect(measureBpm(listTapTimes(400, 4))).toBe(300);
});
