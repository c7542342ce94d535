import fc from 'fast-check';
import { STANDARD_TUNING } from '../../../theory/builtInTunings';
import {
  CHORD_TYPES,
  getChordPitchClasses,
  type Chord,
} from '../../../theory/chords';
import {
  findChordShapes,
  getShapeMidis,
  type ChordShape,
} from '../../../theory/chordShapes';
import { noteToMidi } from '../../../theory/notes';
import type { TuningLayout } from '../../../theory/tuning';
import { pitchClassArbitrary, tuningArbitrary } from './arbitraries';

const chordArbitrary = fc.record({
  root: pitchClassArbitrary,
  type: fc.constantFrom(...CHORD_TYPES),
});

function assertForAllShapes(
  check: (shape: ChordShape, chord: Chord, tuning: TuningLayout) => void,
) {
  fc.assert(
    fc.property(chordArbitrary, tuningArbitrary, (chord, tuning) => {
      findChordShapes(chord, tuning).forEach(shape =>
        check(shape, chord, tuning),
      );
    }),
    { seed: 6, numRuns: 300 },
  );
}

/** Computed from the strings, independently of the course model under test. */
function listSoundingPitchClasses(
  { frets }: ChordShape,
  tuning: TuningLayout,
): number[] {
  const { notes, hasPairedCourses, shortString } = tuning;
  return notes.flatMap((note, index) => {
    const fret =
      frets[
        hasPairedCourses ? Math.floor((index + (notes.length % 2)) / 2) : index
      ];
    const startFret =
      fret && shortString?.stringIndex === index ? shortString.startFret : 0;
    return fret === null ? [] : (noteToMidi(note) + fret - startFret) % 12;
  });
}

test('every shape sounds only chord tones', () => {
  assertForAllShapes((shape, chord, tuning) => {
    expect(getChordPitchClasses(chord)).toEqual(
      expect.arrayContaining(listSoundingPitchClasses(shape, tuning)),
    );
  });
});

test('a shape omits at most the perfect fifth of a chord with four or more tones', () => {
  assertForAllShapes((shape, chord, tuning) => {
    const tones = getChordPitchClasses(chord);
    const essentialTones = tones.filter(
      tone => tones.length < 4 || tone !== (chord.root + 7) % 12,
    );
    expect(listSoundingPitchClasses(shape, tuning)).toEqual(
      expect.arrayContaining(essentialTones),
    );
  });
});

test('every shape spans at most four frets, none above 15', () => {
  assertForAllShapes(({ placements }) => {
    const frets = placements.map(placement => placement.fret);
    expect(Math.max(...frets)).toBeLessThanOrEqual(
      Math.min(15, Math.min(...frets) + 3),
    );
  });
});

test('every shape uses each of the four fingers at most once', () => {
  assertForAllShapes(({ placements }) => {
    const fingers = placements.map(placement => placement.finger);
    expect(fingers).toEqual(
      [1, 2, 3, 4].filter(finger => fingers.includes(finger)),
    );
  });
});

test('the placements stop every sounding course at its fret', () => {
  assertForAllShapes(({ frets, placements }) => {
    const stoppedFrets = frets.map((fret, course) => {
      const covering = placements.filter(
        ({ firstCourse, lastCourse }) =>
          firstCourse <= course && course <= lastCourse,
      );
      return fret === null
        ? null
        : Math.max(0, ...covering.map(placement => placement.fret));
    });
    expect(stoppedFrets).toEqual(frets);
  });
});

test('the lowest note of a slash chord on a guitar is its bass', () => {
  fc.assert(
    fc.property(chordArbitrary, pitchClassArbitrary, (chord, bass) => {
      fc.pre(bass !== chord.root);
      for (const shape of findChordShapes(
        { ...chord, bass },
        STANDARD_TUNING,
      )) {
        expect(Math.min(...getShapeMidis(shape, STANDARD_TUNING)) % 12).toBe(
          bass,
        );
      }
    }),
    { seed: 6 },
  );
});
