import fc from 'fast-check';
import { getTunerPrompt } from '../../../model/tuner/tunerPrompt';
import { selectMode, toggleLock } from '../../../model/tuner/tunerState';
import { applyNote, applyStrum, createState } from './tunerStates';

test.each([
  [[-20, 1, -2, 7, 0, null], 'final', 'Tune low E up 20 cents'],
  [[0, 1, -2, 3.4, 0, 0], 'final', 'Tune G down 3.4 cents'],
  [[0, 0, 0, 0, 0, null], 'final', 'High E not heard: pluck it'],
  [[0, 3, -3, 0, 0, 0], 'final', 'All strings in tune'],
  [[0, 0, 0, 0, 0, 0], 'measuring', 'Let it ring…'],
  [[-20, 0, 0, null, null, null], 'incomplete', 'Strum again'],
])('the prompt for %j with status %s is "%s"', (cents, status, expected) => {
  expect(getTunerPrompt(applyStrum(createState(), cents, { status }))).toBe(
    expected,
  );
});

test('a plucked string takes priority over a larger offset', () => {
  const state = applyStrum(createState(), [-20, 0, 0, 7, 0, 0], {
    activeString: { index: 3, isSettled: true },
  });
  expect(getTunerPrompt(state)).toBe('Tune G down 7 cents');
});

test('inseparable strings point to Single', () => {
  const state = applyStrum(createState('12-string guitar'), [
    ...Array(8).fill(0),
    ...Array(4).fill(null),
  ]);
  expect(getTunerPrompt(state)).toBe('Check B and high E in Single');
});

test('a tuning that cannot be strummed points to Single', () => {
  expect(getTunerPrompt(selectMode(createState('Mandolin'), 'strum'))).toBe(
    'Use Single for this tuning',
  );
});

test('a large offset is given in semitones', () => {
  expect(
    getTunerPrompt(applyNote(toggleLock(createState(), 1), 'A2', -410)),
  ).toBe('Tune A up 4 semitones');
});

test('a strum with an unheard string is never reported as in tune', () => {
  const offsets = fc.array(fc.option(fc.integer({ min: -3, max: 3 })), {
    minLength: 6,
    maxLength: 6,
  });
  fc.assert(
    fc.property(offsets, cents => {
      const prompt = getTunerPrompt(applyStrum(createState(), cents));
      expect(prompt.includes('in tune')).toBe(!cents.includes(null));
    }),
    { seed: 4 },
  );
});
