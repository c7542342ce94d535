import { createStringTargets } from '../../../model/tuner/stringTargets';
import {
  BUILT_IN_TUNINGS,
  STANDARD_TUNING,
} from '../../../theory/builtInTunings';
import { getBuiltInTuning } from '../../support/tunings';

const BANJO = BUILT_IN_TUNINGS.find(tuning => tuning.shortString);

function createTargets(tuning, overrides = {}) {
  return createStringTargets(tuning, {
    a4Hz: 440,
    capoFret: 0,
    accidentals: 'sharps',
    ...overrides,
  });
}

test.each([
  ['Standard', 'low E, A, D, G, B, high E'],
  ['DADGAD', 'low D, low A, middle D, G, high A, high D'],
])('names the strings of %s', (tuningName, expected) => {
  const targets = createTargets(getBuiltInTuning('Guitar', tuningName));
  expect(targets.map(target => target.name).join(', ')).toBe(expected);
});

test('frequencies follow a4Hz', () => {
  expect(
    createTargets(STANDARD_TUNING, { a4Hz: 432 })[1].frequencyHz,
  ).toBeCloseTo(108);
});

test('a capo transposes every string', () => {
  const targets = createTargets(STANDARD_TUNING, {
    capoFret: 1,
    accidentals: 'flats',
  });
  expect(targets.map(target => target.note).join(' ')).toBe(
    'F2 B♭2 E♭3 A♭3 C4 F4',
  );
});

test.each([
  [2, 'G4'],
  [5, 'G4'],
  [7, 'A4'],
])('with a capo at fret %d a short string sounds %s', (capoFret, expected) => {
  expect(createTargets(BANJO, { capoFret })[0].note).toBe(expected);
});
