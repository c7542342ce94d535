import fc from 'fast-check';
import { STANDARD_TUNING } from '../../../theory/builtInTunings';
import {
  findScaleNotes,
  findScalePositions,
  getScaleRunMidis,
} from '../../../theory/scalePositions';
import {
  getScalePitchClasses,
  SCALE_TYPES,
  type Scale,
} from '../../../theory/scales';
import { getBuiltInTuning } from '../../support/tunings';
import { pitchClassArbitrary, tuningArbitrary } from './arbitraries';

const A_MINOR_PENTATONIC: Scale = { root: 9, type: 'minor pentatonic' };
const G_MAJOR: Scale = { root: 7, type: 'major' };
const scaleArbitrary = fc.record({
  root: pitchClassArbitrary,
  type: fc.constantFrom(...SCALE_TYPES),
});

test('A minor pentatonic has the five usual boxes and the open position', () => {
  const positions = findScalePositions(A_MINOR_PENTATONIC, STANDARD_TUNING);
  expect(
    positions
      .map(({ firstFret, lastFret }) => `${firstFret}-${lastFret}`)
      .join(' '),
  ).toBe('0-3 2-5 5-8 7-10 9-13 12-15');
});

test('the fifth-fret box uses one finger per fret', () => {
  const { notes } = findScalePositions(A_MINOR_PENTATONIC, STANDARD_TUNING)[2];
  expect(notes.map(note => note.fret).join('')).toBe('585757575858');
  expect(notes.map(note => note.finger).join('')).toBe('141313131414');
});

test('a mandolin uses two frets per finger', () => {
  const [{ notes }] = findScalePositions(G_MAJOR, getBuiltInTuning('Mandolin'));
  expect(
    notes.slice(0, 4).map(({ fret, finger }) => `${fret}:${finger}`),
  ).toEqual(['0:0', '2:1', '4:2', '5:3']);
});

test('a short string has no stopped notes up to its start fret', () => {
  const notes = findScaleNotes(
    G_MAJOR,
    getBuiltInTuning('5-string banjo', 'Open G'),
  );
  expect(
    notes.filter(note => note.courseIndex === 0).map(note => note.fret),
  ).toEqual([0, 7, 9, 10, 12, 14]);
});

test('a run goes from the lowest root to the highest root', () => {
  const { notes } = findScalePositions(A_MINOR_PENTATONIC, STANDARD_TUNING)[0];
  expect(getScaleRunMidis(notes, 9)).toEqual([45, 48, 50, 52, 55, 57]);
});

test('a position in standard tuning ascends through the scale without a gap or repeat', () => {
  fc.assert(
    fc.property(scaleArbitrary, scale => {
      const pitchClasses = getScalePitchClasses(scale);
      for (const { notes } of findScalePositions(scale, STANDARD_TUNING)) {
        const midis = notes.map(note => note.midi);
        const range = Array.from(
          { length: Math.max(...midis) - midis[0] + 1 },
          (_, index) => midis[0] + index,
        );
        expect(midis).toEqual(
          range.filter(midi => pitchClasses.includes(midi % 12)),
        );
      }
    }),
    { seed: 6 },
  );
});

test('in any tuning, a position holds scale tones with a finger on each stopped note', () => {
  fc.assert(
    fc.property(scaleArbitrary, tuningArbitrary, (scale, tuning) => {
      const pitchClasses = getScalePitchClasses(scale);
      const invalidNotes = findScalePositions(scale, tuning)
        .flatMap(position => position.notes)
        .filter(
          ({ midi, fret, finger = NaN }) =>
            !pitchClasses.includes(midi % 12) ||
            !(fret === 0 ? [0] : [1, 2, 3, 4]).includes(finger),
        );
      expect(invalidNotes).toEqual([]);
    }),
    { seed: 6, numRuns: 400 },
  );
});
