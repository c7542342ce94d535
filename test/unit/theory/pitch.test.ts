import fc from 'fast-check';
import {
  formatNote,
  isValidNote,
  midiToNote,
  noteToMidi,
} from '../../../theory/notes';
import {
  computeCents,
  frequencyToMidi,
  midiToFrequency,
  shiftByCents,
  toPitchClass,
} from '../../../theory/pitch';

test('midiToFrequency scales with the A4 reference', () => {
  expect(midiToFrequency(40, 440)).toBeCloseTo(82.407, 3);
  expect(midiToFrequency(57, 432)).toBe(216);
});

test('frequencyToMidi returns a fraction for a detuned note', () => {
  expect(frequencyToMidi(shiftByCents(110, 25), 440)).toBeCloseTo(45.25, 9);
});

test('computeCents is negative below the target', () => {
  expect(computeCents(440, 660)).toBeCloseTo(-701.955, 3);
});

test('toPitchClass wraps negative semitone counts', () => {
  expect([-13, -12, -1].map(toPitchClass)).toEqual([11, 0, 11]);
});

test('noteToMidi inverts midiToNote', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 127 }), midi => {
      expect(noteToMidi(midiToNote(midi))).toBe(midi);
    }),
    { seed: 1 },
  );
});

test.each(['', 'E', 'H2', 'E99', '2'])('"%s" is rejected as a note', note => {
  expect(isValidNote(note)).toBe(false);
  expect(() => noteToMidi(note)).toThrow('scientific pitch notation');
});

test('formatNote follows the accidentals preference', () => {
  expect([formatNote(46, 'sharps'), formatNote(46, 'flats')]).toEqual([
    'A♯2',
    'B♭2',
  ]);
});
