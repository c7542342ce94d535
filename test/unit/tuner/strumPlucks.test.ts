import { StrumTuner } from '../../../audio/tuner/strumTuner';
import { generatePluck, generateStrum } from '../../../dev/signals/strings';
import { shiftByCents } from '../../../theory/pitch';
import {
  expectOffsets,
  mixTracks,
  readStrum,
  SAMPLE_RATE_HZ,
  shiftPitchAt,
  STANDARD_HZ,
  traceReadings,
} from '../../support/tunerRuns';
import { generateNote } from '../../support/tunerSignals';

const OFFSETS_CENTS = [-20, 6, -4, 11, 2, -9];

function traceAfterStrum(
  track: Float32Array,
  previousCents: (number | null)[] = OFFSETS_CENTS,
) {
  return traceReadings(
    new StrumTuner(SAMPLE_RATE_HZ, STANDARD_HZ, previousCents),
    track,
  );
}

describe('StrumTuner after a complete strum', () => {
  it.each([0, 1, 2, 3, 4, 5])(
    'follows string %d plucked while the strum still rings',
    pluckedIndex => {
      const expectedCents = OFFSETS_CENTS.map((cents, index) =>
        index === pluckedIndex ? cents + 9 : cents,
      );
      const strum = generateStrum({
        targetsHz: STANDARD_HZ,
        offsetsCents: OFFSETS_CENTS,
        durationSeconds: 4,
      });
      const frequencyHz = shiftByCents(
        STANDARD_HZ[pluckedIndex],
        expectedCents[pluckedIndex],
      );
      const reading = readStrum(
        mixTracks(
          strum,
          generatePluck({ frequencyHz, startSeconds: 3, durationSeconds: 4 }),
        ),
      );

      expect(reading.activeString?.index).toBe(pluckedIndex);
      expectOffsets(reading, expectedCents);
    },
  );

  it('follows a peg turn on the plucked string', () => {
    const trace = traceAfterStrum(shiftPitchAt(generateNote('E2', -20), 1, 20));
    expectOffsets(trace.getAt(1.4), [0, ...OFFSETS_CENTS.slice(1)]);
  });

  it('holds the settled value with no active string once the pluck ends', () => {
    const reading = traceAfterStrum(generateNote('A2', -3)).getAt(1.7);
    expect(reading.activeString).toBeNull();
    expectOffsets(reading, [-20, -3, -4, 11, 2, -9]);
  });

  it('discards a pluck that ends before it settles', () => {
    const trace = traceAfterStrum(
      generateNote('A2', -30, { durationSeconds: 0.6 }),
    );
    expectOffsets(trace.getAt(0.8), OFFSETS_CENTS, 0);
  });

  it('fills in a string that the strum missed', () => {
    const trace = traceAfterStrum(generateNote('E4', 7), [0, 0, 0, 0, 0, null]);
    expectOffsets(trace.getAt(1.7), [0, 0, 0, 0, 0, 7]);
  });

  it('ignores a note that is no open string', () => {
    expectOffsets(
      traceAfterStrum(generateNote('C3')).getAt(1.7),
      OFFSETS_CENTS,
      0,
    );
  });
});
