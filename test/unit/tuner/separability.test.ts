import {
  findSeparableStrings,
  isStrumSupported,
} from '../../../audio/tuner/separability';
import { getFrequencies } from '../../support/tunerRuns';

describe('findSeparableStrings', () => {
  it.each([
    ['a unison', 'G3 B3 B3', [true, false, false]],
    ['a semitone', 'B3 G3 C4', [false, true, false]],
    ['a whole tone', 'G3 A3', [true, true]],
    ['an octave', 'D2 D3', [true, true]],
  ])('classifies strings %s apart', (_interval, notes, expected) => {
    expect(findSeparableStrings(getFrequencies(notes))).toEqual(expected);
  });
});

describe('isStrumSupported', () => {
  it('accepts four separable strings', () => {
    expect(isStrumSupported(getFrequencies('E1 A1 D2 G2'))).toBe(true);
  });

  it('rejects the unison courses of a mandolin', () => {
    expect(isStrumSupported(getFrequencies('G3 G3 D4 D4 A4 A4 E5 E5'))).toBe(
      false,
    );
  });
});
