import fc from 'fast-check';
import { isInTune, roundMeterCents } from '../../../model/cents';
import {
  createTuningReading,
  tuningReadingSchema,
} from '../../../model/tuningReading';
import { STANDARD_TUNING } from '../../../theory/builtInTunings';
import { buildTuningReading } from '../../support/tuningRecords';

test('the mean uses absolute offsets and excludes unheard strings', () => {
  expect(buildTuningReading([-20, 4, null, 0, 6, null]).meanAbsCents).toBe(7.5);
});

test('a reading with no heard string throws', () => {
  const setup = { tuning: STANDARD_TUNING, a4Hz: 440, capoFret: 0 };
  expect(() => createTuningReading(setup, Array(6).fill(null))).toThrow(
    RangeError,
  );
});

test('the schema rejects an offset count that differs from the note count', () => {
  expect(
    tuningReadingSchema.safeParse(buildTuningReading([1, 2, 3, 4])).success,
  ).toBe(false);
});

test('every reading that the tuner can produce passes the schema', () => {
  const offsets = fc
    .array(fc.option(fc.double({ min: -1300, max: 700, noNaN: true })), {
      minLength: 6,
      maxLength: 6,
    })
    .filter(values => values.some(cents => cents !== null));
  fc.assert(
    fc.property(offsets, centsPerString => {
      expect(
        tuningReadingSchema.safeParse(buildTuningReading(centsPerString))
          .success,
      ).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  [3, true],
  [-3.04, true],
  [3.05, false],
  [-3.1, false],
])('isInTune(%d) is %s', (cents, expected) => {
  expect(isInTune(cents)).toBe(expected);
});

test('meter rounding never moves an offset across the tolerance', () => {
  fc.assert(
    fc.property(fc.integer({ min: -600, max: 600 }), hundredths => {
      const cents = hundredths / 100;
      expect(Math.abs(roundMeterCents(cents)) <= 3).toBe(isInTune(cents));
    }),
    { seed: 2, numRuns: 500 },
  );
});
