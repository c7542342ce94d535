import { createIntonationCheck } from '../../../model/intonationCheck';
import { createTuningReading } from '../../../model/tuningReading';
import { STANDARD_TUNING } from '../../../theory/builtInTunings';
import { createRandom, drawBetween } from '../../signals/random';
import {
  DEMO_INSTRUMENTS,
  getTimestampDaysAgo,
  type DemoSeed,
} from '../demoRecords';

const SETUP = { tuning: STANDARD_TUNING, a4Hz: 440, capoFret: 0 };
const READING_COUNT = 14;
const SETTLING_DAYS = 4;

const DRIFT_PROFILES = [
  {
    instrumentId: DEMO_INSTRUMENTS.electric.id,
    driftCents: [-2, -1, -1, -6, -2, -1],
  },
  {
    instrumentId: DEMO_INSTRUMENTS.acoustic.id,
    driftCents: [3, 1, 1, 1, 1, 0],
  },
];

export const seedRecords: DemoSeed = async ({
  tuningReadings,
  intonationChecks,
}) => {
  const random = createRandom(1);
  for (const { instrumentId, driftCents } of DRIFT_PROFILES) {
    for (let dayIndex = 0; dayIndex < READING_COUNT; dayIndex++) {
      // New strings drift several times as far as settled ones.
      const driftFactor =
        drawBetween(random, 0.5, 1.5) + 7 * Math.exp(-dayIndex / SETTLING_DAYS);
      const centsPerString = driftCents.map(
        cents => cents * driftFactor + drawBetween(random, -2, 2),
      );
      await tuningReadings.save({
        ...createTuningReading(SETUP, centsPerString),
        id: `${instrumentId}-reading-${dayIndex}`,
        instrumentId,
        takenAt: getTimestampDaysAgo(READING_COUNT - 1 - dayIndex),
      });
    }
  }
  await intonationChecks.save({
    ...createIntonationCheck(SETUP, {
      openCents: [-0.8, 0.4, 1.1, -0.5, -5.2, 0.3],
      fret12Cents: [1.2, -0.6, 2, 6.9, -4.1, -1.4],
    }),
    id: 'demo-intonation-check',
    instrumentId: DEMO_INSTRUMENTS.electric.id,
    takenAt: getTimestampDaysAgo(6),
  });
};
