import { STANDARD_TUNING } from '../../../theory/builtInTunings';
import { CHORD_TYPES } from '../../../theory/chords';
import {
  findChordShapes,
  getShapeMidis,
  getShapeNotes,
} from '../../../theory/chordShapes';
import { findChordsInText } from '../../../theory/chordText';
import { PITCH_CLASSES } from '../../../theory/pitch';
import type { TuningLayout } from '../../../theory/tuning';
import { getBuiltInTuning } from '../../support/tunings';

function findFirstShape(symbol: string, tuning: TuningLayout) {
  return findChordShapes(findChordsInText(symbol)[0].chord, tuning)[0];
}

function formatFirstShape(symbol: string, tuning: TuningLayout): string {
  return findFirstShape(symbol, tuning)
    .frets.map(fret => fret ?? 'x')
    .join('');
}

test.each([
  ['C', 'x32010'],
  ['A', 'x02220'],
  ['G', '320003'],
  ['E', '022100'],
  ['D', 'xx0232'],
  ['F', '133211'],
  ['B', 'x24442'],
  ['Bb', 'x13331'],
  ['Db', 'x46664'],
  ['Eb', 'xx1343'],
  ['Am', 'x02210'],
  ['Cm', 'x35543'],
  ['Em', '022000'],
  ['Dm', 'xx0231'],
  ['Bm', 'x24432'],
  ['B7', 'x21202'],
  ['C7', 'x32310'],
  ['Eb7', 'xx1323'],
  ['Dsus4', 'xx0233'],
  ['G5', '355xxx'],
  ['C/E', '032010'],
  ['C/D', 'xx0010'],
  ['A7sus4', 'x02030'],
])('the first shape of %s in standard tuning is %s', (symbol, expected) => {
  expect(formatFirstShape(symbol, STANDARD_TUNING)).toBe(expected);
});

test.each([
  ['Guitar', 'Drop D', 'D5', '000xxx'],
  ['Guitar', 'Open G', 'C', 'x55555'],
  ['8-string guitar', 'Standard', 'C', 'xxx32010'],
  ['12-string guitar', 'Standard', 'C', 'x32010'],
  ['Ukulele', 'Standard', 'F', '2010'],
  ['Mandolin', 'Standard', 'G', '0023'],
  ['5-string banjo', 'Open G', 'C', '02012'],
])('%s, %s: the first shape of %s is %s', (family, name, symbol, expected) => {
  expect(formatFirstShape(symbol, getBuiltInTuning(family, name))).toBe(
    expected,
  );
});

test.each([
  ['C', '32010'],
  ['D', '0132'],
  ['F', '134211'],
  ['Bm', '13421'],
  ['B7', '21304'],
])('the fingers of %s are %s', (symbol, expected) => {
  const notes = getShapeNotes(
    findFirstShape(symbol, STANDARD_TUNING),
    STANDARD_TUNING,
  );
  expect(notes.map(note => note.finger).join('')).toBe(expected);
});

test('a paired course sounds both of its strings', () => {
  const tuning = getBuiltInTuning('12-string guitar');
  expect(getShapeMidis(findFirstShape('D', tuning), tuning)).toEqual([
    62, 50, 69, 57, 62, 62, 66, 66,
  ]);
});

test('every chord has a shape in standard tuning', () => {
  const chords = PITCH_CLASSES.flatMap(root =>
    CHORD_TYPES.map(type => ({ root, type })),
  );
  expect(
    chords.filter(
      chord => findChordShapes(chord, STANDARD_TUNING).length === 0,
    ),
  ).toEqual([]);
});

test('a chord outside the reach has no shape', () => {
  const tuning = { ...STANDARD_TUNING, notes: ['E2', 'E2', 'E3', 'E3'] };
  expect(findChordShapes({ root: 0, type: 'major' }, tuning)).toEqual([]);
});
