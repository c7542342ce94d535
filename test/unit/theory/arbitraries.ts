import fc from 'fast-check';
import { BUILT_IN_TUNINGS } from '../../../theory/builtInTunings';
import { midiToNote } from '../../../theory/notes';
import type { TuningLayout } from '../../../theory/tuning';

export const pitchClassArbitrary = fc.integer({ min: 0, max: 11 });

export const tuningArbitrary: fc.Arbitrary<TuningLayout> = fc.oneof(
  fc.constantFrom(...BUILT_IN_TUNINGS),
  fc.record({
    notes: fc.array(fc.integer({ min: 23, max: 76 }).map(midiToNote), {
      minLength: 4,
      maxLength: 12,
    }),
    hasPairedCourses: fc.boolean(),
    shortString: fc.option(
      fc.record({
        stringIndex: fc.integer({ min: 0, max: 3 }),
        startFret: fc.integer({ min: 1, max: 12 }),
      }),
    ),
    isFretless: fc.boolean(),
  }),
);
