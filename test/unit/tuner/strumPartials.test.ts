import {
  computePluckAmplitudes,
  type Pluck,
} from '../../../audio/pluckedString';
import { generatePluck, generateStrum } from '../../../dev/signals/strings';
import { shiftByCents } from '../../../theory/pitch';
import {
  expectOffsets,
  getFrequencies,
  mixTracks,
  readStrum,
  STANDARD_HZ,
} from '../../support/tunerRuns';

// In open G, other strings share partials 2, 3 and 4 of the G2 string.
const OPEN_G_HZ = getFrequencies('D2 G2 D3 G3 B3 D4');
const OFFSETS_CENTS = [-20, 6, -4, 11, 2, -9];
const G2_INDEX = 1;
const G2_HZ = shiftByCents(OPEN_G_HZ[G2_INDEX], OFFSETS_CENTS[G2_INDEX]);

/** A strum at `OFFSETS_CENTS` whose G2 string is the sum of `g2Plucks`. */
function generateOpenGStrum(g2Plucks: readonly Pluck[]): Float32Array {
  const otherStrings = generateStrum({
    targetsHz: OPEN_G_HZ,
    offsetsCents: OFFSETS_CENTS.map((cents, index) =>
      index === G2_INDEX ? null : cents,
    ),
  });
  return g2Plucks.map(generatePluck).reduce(mixTracks, otherStrings);
}

describe('StrumTuner with irregular partials', () => {
  it('reads a string with a weak fundamental and no partials above the fourth', () => {
    const track = generateOpenGStrum([
      { frequencyHz: G2_HZ, partialAmplitudes: [0.1, 1, 0.5, 0.3] },
    ]);
    expectOffsets(readStrum(track, OPEN_G_HZ), OFFSETS_CENTS);
  });

  it('reads a string whose fundamental a body resonance shifts by 20 cents', () => {
    const upperAmplitudes = computePluckAmplitudes(16).slice(1);
    const track = generateOpenGStrum([
      { frequencyHz: shiftByCents(G2_HZ, -20), partialAmplitudes: [0.3] },
      { frequencyHz: G2_HZ, partialAmplitudes: [0, ...upperAmplitudes] },
    ]);
    expectOffsets(readStrum(track, OPEN_G_HZ), OFFSETS_CENTS);
  });

  it('does not take the pitch of a flat low E from the fundamentals of B and high E', () => {
    const offsetsCents = [-10, 0, 0, 0, 0, 0];
    const track = generateStrum({
      targetsHz: STANDARD_HZ,
      offsetsCents,
      partialAmplitudes: [1],
    });
    expectOffsets(readStrum(track), offsetsCents);
  });
});
