import fc from 'fast-check';
import { CHORD_TYPES, formatChord } from '../../../theory/chords';
import { parseChordSymbols } from '../../../theory/chordSymbols';
import {
  findChordsInText,
  transposeChordText,
} from '../../../theory/chordText';
import { toPitchClass } from '../../../theory/pitch';
import { pitchClassArbitrary } from './arbitraries';

test.each([
  ['Am F C G Am', 'Am F C G'],
  ['|: Am7 | D/F# | G:| x2', 'Am7 D/F# G'],
  ['Am-F-C-G', 'Am F C G'],
  ['C, G/Am / F', 'C G Am F'],
  ['Am f c g', 'Am f c g'],
  ['B♭maj7 F♯m7(b5) A-7 C6/9 E7#9 Dsus', 'B♭maj7 F♯m7(b5) A-7 C6/9 E7#9 Dsus'],
  ['[G]Amazing [C]grace, a sound', 'G C'],
  ['A slow intro: Em Cx2', 'Em C'],
  ['Part B: A then D', 'A D'],
  ['Verse Am', 'Am'],
  ['Am I a Bad Cab? Go, Do add a Bridge', ''],
])('findChordsInText("%s") finds "%s"', (text, expected) => {
  expect(
    findChordsInText(text)
      .map(chord => chord.symbol)
      .join(' '),
  ).toBe(expected);
});

test.each([
  ['Verse:  Am  F\n| C G/B | (x2) 🎸', 2, 'Verse:  Bm  G\n| D A/C# | (x2) 🎸'],
  ['C F G Am', 3, 'Eb Ab Bb Cm'],
  ['C Em Am', 4, 'E G#m C#m'],
  ['F♯m7♭5 B7', -1, 'Fm7♭5 B♭7'],
  ['am f', 1, 'bbm gb'],
  ['A quiet one. CΔ7', 2, 'A quiet one. DΔ7'],
  ['A# Db', 12, 'A# Db'],
])('transposing %j by %i semitones gives %j', (text, semitones, expected) => {
  expect(transposeChordText(text, semitones, 'sharps')).toBe(expected);
});

test('transposing shifts every root and keeps every type', () => {
  const chordsArbitrary = fc.array(
    fc.record({
      root: pitchClassArbitrary,
      type: fc.constantFrom(...CHORD_TYPES),
    }),
  );
  const separatorArbitrary = fc.constantFrom(' ', ' | ', ', ', '\n', '-');
  fc.assert(
    fc.property(
      chordsArbitrary,
      separatorArbitrary,
      fc.integer({ min: -12, max: 12 }),
      (chords, separator, semitones) => {
        const text = chords
          .map(chord => formatChord(chord, 'sharps'))
          .join(separator);
        const symbols = parseChordSymbols(
          transposeChordText(text, semitones, 'flats'),
        );
        expect(symbols.map(symbol => symbol.chord)).toEqual(
          chords.map(({ root, type }) => ({
            root: toPitchClass(root + semitones),
            type,
          })),
        );
      },
    ),
    { seed: 9 },
  );
});

test('transposing arbitrary text changes only note letters and accidentals', () => {
  const removeNoteNames = (text: string) => text.replace(/[A-Ga-g#♯♭]/g, '');
  const textArbitrary = fc
    .array(
      fc.oneof(
        fc.string(),
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom(' Am ', 'D/F#', '\n'),
      ),
    )
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(removeNoteNames(transposeChordText(text, 1, 'sharps'))).toBe(
        removeNoteNames(text),
      );
    }),
    { seed: 9 },
  );
});
