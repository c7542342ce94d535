import fc from 'fast-check';
import {
  appendStaff,
  createEmptySession,
  formatSessionText,
  transposeSession,
} from '../../../model/session';
import { STANDARD_TUNING } from '../../../theory/builtInTunings';
import { KEYS, transposeKey } from '../../../theory/keys';

const session = {
  ...createEmptySession('session-1'),
  title: 'Song',
  key: 'A major',
  tempo: 92,
  chords: 'A D E7',
};

test('a staff has aligned lines with the treble string first', () => {
  const staff = appendStaff(
    '',
    { ...STANDARD_TUNING, notes: ['Eb1', 'A1', 'D2', 'G2'] },
    'flats',
  );

  expect(staff.split('\n').map(line => line.slice(0, 4))).toEqual([
    'G |-',
    'D |-',
    'A |-',
    'Eb|-',
  ]);
});

test('transposed chords are spelled for the new key', () => {
  expect(transposeSession(session, 1, 'sharps')).toEqual({
    key: 'Bb major',
    chords: 'Bb Eb F7',
  });
});

test('transposing a key is reversible', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...KEYS),
      fc.integer({ min: -24, max: 24 }),
      (key, semitones) => {
        expect(transposeKey(transposeKey(key, semitones), -semitones)).toBe(
          key,
        );
      },
    ),
    { seed: 1 },
  );
});

test('the shared text omits empty sections', () => {
  expect(formatSessionText(session)).toBe('Song\n\nA major · 92 BPM\n\nA D E7');
});
