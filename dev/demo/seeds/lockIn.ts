import { createLockInSession } from '../../../model/lockInSession';
import { createRandom } from '../../signals/random';
import { getTimestampDaysAgo, type DemoSeed } from '../demoRecords';

const TAKE_COUNT = 10;
const HIT_COUNT = 32;

/** A player who starts loose and behind the beat, and tightens up. */
export const seedRecords: DemoSeed = async ({ lockInSessions }) => {
  const random = createRandom(5);
  for (let ageIndex = 0; ageIndex < TAKE_COUNT; ageIndex++) {
    const meanMs = 6 + 2 * ageIndex;
    const rangeMs = 45 + 5 * ageIndex;
    const hits = Array.from({ length: HIT_COUNT }, (_, gridIndex) => ({
      gridIndex,
      offsetMs: Math.round(meanMs + rangeMs * (random() - random())),
    }));
    const session = createLockInSession(
      {
        bpm: 100 - 2 * ageIndex,
        subdivision: ageIndex % 3 === 0 ? 'eighth' : 'quarter',
        barCount: 8,
      },
      { hits, ignoredCount: 0 },
      getTimestampDaysAgo(2 * ageIndex),
    );
    if (session) {
      await lockInSessions.save({ ...session, id: `demo-take-${ageIndex}` });
    }
  }
};
