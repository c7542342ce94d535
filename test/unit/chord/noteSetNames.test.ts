import fc from 'fast-check';
import { nameNoteSet } from '../../../audio/chord/noteSetNames';
import {
  CHORD_TYPES,
  formatChord,
  getChordPitchClasses,
} from '../../../theory/chords';
import { noteToMidi } from '../../../theory/notes';
import { PITCH_CLASSES, toPitchClass } from '../../../theory/pitch';

function nameVoicing(voicing: string) {
  return nameNoteSet(voicing.split(' ').map(noteToMidi))?.sound;
}

test.each(CHORD_TYPES)(
  'type %s in root position keeps its own name in 12 keys',
  type => {
    for (const root of PITCH_CLASSES) {
      const [, ...upperTones] = getChordPitchClasses({ root, type });
      const notes = [36 + root, ...upperTones.map(tone => 60 + tone)];
      expect(nameNoteSet(notes).sound.chord).toEqual({
        root,
        type,
        bass: root,
      });
    }
  },
);

test.each([
  ['A2 E3 G3 C4', 'Am7', 'C6/A'],
  ['C3 G3 A3 E4', 'C6', 'Am7/C'],
  ['G2 A2 E3 C4', 'Am7/G', 'C6/G'],
  ['D3 A3 E4', 'Dsus2', 'Asus4/D'],
  ['B2 F3 A3 D4', 'Bm7♭5', 'Dm6/B'],
  ['C3 E3 A3', 'Am/C', 'C6'],
])('%s is %s, alternatively %s', (voicing, name, alternativeName) => {
  const { chord, alternative } = nameVoicing(voicing);
  expect(formatChord(chord, 'sharps')).toBe(name);
  expect(formatChord(alternative, 'sharps')).toBe(alternativeName);
});

test('a minor triad in root position has no alternative', () => {
  expect(nameVoicing('A2 E3 C4').alternative).toBeNull();
});

test('a seventh chord may omit its fifth', () => {
  expect(formatChord(nameVoicing('C3 E3 Bb3').chord, 'sharps')).toBe('C7');
});

test('a fifth in the bass costs a power chord no more than a triad', () => {
  const [powerChordCost, triadCost] = [
    [50, 57],
    [50, 57, 66],
  ].map(notes => nameNoteSet([45, ...notes]).cost - nameNoteSet(notes).cost);
  expect(powerChordCost).toBe(triadCost);
});

test('octaves are named as their lowest note', () => {
  expect(nameVoicing('A2 A3')).toEqual({ kind: 'note', midi: 45 });
});

test('a bare third has no name', () => {
  expect(nameVoicing('C3 E3')).toBeUndefined();
});

test('property: a named chord contains every note and has the lowest as its bass', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 40, max: 76 }), {
        minLength: 2,
        maxLength: 5,
      }),
      midis => {
        const notes = [...midis].sort((a, b) => a - b);
        const chord = nameNoteSet(notes)?.sound.chord;
        fc.pre(chord !== undefined);
        expect(getChordPitchClasses(chord)).toEqual(
          expect.arrayContaining(notes.map(toPitchClass)),
        );
        expect(chord.bass).toBe(toPitchClass(notes[0]));
      },
    ),
    { seed: 1 },
  );
});
