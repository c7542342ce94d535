import fc from 'fast-check';
import { scoreOnsets } from '../../../audio/lockIn/scoreOnsets';
import {
  createTakePlan,
  listScorableSubdivisions,
  type TakeSettings,
} from '../../../audio/lockIn/takePlan';
import {
  computePocketPercent,
  createLockInSession,
  isInPocket,
  POCKET_MS,
} from '../../../model/lockInSession';
import { computeOffsetHistogram } from '../../../model/offsetHistogram';

// Clicks at 4, 4.75, 5.5, 6.5 and 7 s, on a pulse of 0.25 s.
const CLAVE: TakeSettings = { bpm: 60, subdivision: 'clave32', barCount: 1 };
const { grid } = createTakePlan(CLAVE);

function createSession(offsetsMs: number[]) {
  const hits = offsetsMs.map((offsetMs, gridIndex) => ({
    gridIndex,
    offsetMs,
  }));
  return createLockInSession(CLAVE, { hits, ignoredCount: 0 }, 0);
}

describe('scoreOnsets', () => {
  test('the offset is the onset time minus the nearest grid time', () => {
    expect(scoreOnsets([3.98, 5.545], grid).hits).toEqual([
      { gridIndex: 0, offsetMs: -20 },
      { gridIndex: 2, offsetMs: 45 },
    ]);
  });

  test('an onset exactly half a pulse from a click is a hit', () => {
    expect(scoreOnsets([4.125], grid).hits).toHaveLength(1);
  });

  test('an onset more than half a pulse from every click is ignored', () => {
    expect(scoreOnsets([4.126], grid)).toEqual({ hits: [], ignoredCount: 1 });
  });

  test('onsets outside the scored bars are not counted', () => {
    expect(scoreOnsets([3, 8], grid)).toEqual({ hits: [], ignoredCount: 0 });
  });

  test('two onsets of one slow strum are one hit', () => {
    expect(scoreOnsets([3.99, 4.1], grid).hits).toEqual([
      { gridIndex: 0, offsetMs: -10 },
    ]);
  });
});

test('every offered grid leaves room outside the pocket', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 300 }), bpm => {
      for (const subdivision of listScorableSubdivisions(bpm)) {
        const { pulseS } = createTakePlan({
          bpm,
          subdivision,
          barCount: 1,
        }).grid;
        expect((1000 * pulseS) / 2).toBeGreaterThan(POCKET_MS);
      }
    }),
    { seed: 1 },
  );
});

describe('createLockInSession', () => {
  test('the pocket includes both of its edges', () => {
    expect(createSession([-31, -30, 30, 31])?.inPocket).toBe(2);
  });

  test('the mean offset is signed', () => {
    expect(createSession([-40, 15])?.meanOffsetMs).toBe(-12.5);
  });

  test('a take without hits has no session', () => {
    expect(createSession([])).toBeNull();
  });
});

test('one miss in 500 notes does not round up to 100%', () => {
  expect(computePocketPercent({ hits: 500, inPocket: 499 })).toBe(99);
});

describe('computeOffsetHistogram', () => {
  const offsetLists = fc.array(
    fc.oneof(
      fc.integer({ min: -1500, max: 1500 }),
      fc.constantFrom(-31, -30, 0, 30, 31),
    ),
  );
  const sumCounts = (bins: { count: number }[]) =>
    bins.reduce((sum, bin) => sum + bin.count, 0);

  test('every offset is in one bin', () => {
    fc.assert(
      fc.property(offsetLists, offsetsMs => {
        expect(sumCounts(computeOffsetHistogram(offsetsMs))).toBe(
          offsetsMs.length,
        );
      }),
      { seed: 1 },
    );
  });

  test('the pocket bins hold exactly the offsets in the pocket', () => {
    fc.assert(
      fc.property(offsetLists, offsetsMs => {
        const pocketBins = computeOffsetHistogram(offsetsMs).filter(
          bin => bin.isInPocket,
        );
        expect(sumCounts(pocketBins)).toBe(offsetsMs.filter(isInPocket).length);
      }),
      { seed: 1 },
    );
  });
});
