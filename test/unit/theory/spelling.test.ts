import {
  CHORD_TYPES,
  formatChord,
  spellChord,
  type Chord,
} from '../../../theory/chords';
import {
  findScalesForChord,
  formatScale,
  SCALE_TYPES,
  spellScale,
  type Scale,
} from '../../../theory/scales';

test.each<[string, Chord]>([
  ['B♭', { root: 10, type: 'major' }],
  ['C♯m', { root: 1, type: 'minor' }],
  ['Bm7♭5', { root: 11, type: 'm7b5' }],
  ['D/F♯', { root: 2, type: 'major', bass: 6 }],
  ['Gm/B♭', { root: 7, type: 'minor', bass: 10 }],
  ['Am7', { root: 9, type: 'm7', bass: 9 }],
])('formatChord returns %s under either preference', (expected, chord) => {
  expect(formatChord(chord, 'sharps')).toBe(expected);
  expect(formatChord(chord, 'flats')).toBe(expected);
});

test('the preference decides between equally simple keys', () => {
  const scale: Scale = { root: 6, type: 'major' };
  expect(formatScale(scale, 'sharps')).toBe('F♯ major');
  expect(formatScale(scale, 'flats')).toBe('G♭ major');
});

test.each<[string, Scale]>([
  ['F G A B♭ C D E', { root: 5, type: 'major' }],
  ['D E F G A B♭ C♯', { root: 2, type: 'harmonic minor' }],
  ['A C D E♭ E G', { root: 9, type: 'blues' }],
])('spellScale returns %s', (expected, scale) => {
  expect(
    spellScale(scale, 'sharps')
      .map(tone => tone.name)
      .join(' '),
  ).toBe(expected);
});

test('a double flat is simplified in the name and kept in the degree', () => {
  const tones = spellChord({ root: 0, type: 'dim7' }, 'sharps');
  expect(tones[3]).toMatchObject({ name: 'A', degree: '♭♭7' });
});

test.each(SCALE_TYPES)('scale type "%s" resolves in tonal', type => {
  expect(spellScale({ root: 0, type }, 'sharps').length).toBeGreaterThanOrEqual(
    5,
  );
});

test('findScalesForChord lists conventional scales before other supersets', () => {
  const scales = findScalesForChord({ root: 9, type: 'm7' });
  expect(scales.map(scale => scale.type)).toEqual([
    'minor pentatonic',
    'Dorian',
    'natural minor',
    'blues',
    'Phrygian',
  ]);
});

test.each(CHORD_TYPES)(
  'the first scale for chord type "%s" contains every chord tone',
  type => {
    const chord = { root: 2, type };
    const scaleTones = spellScale(findScalesForChord(chord)[0], 'sharps');
    expect(scaleTones.map(tone => tone.pitchClass)).toEqual(
      expect.arrayContaining(
        spellChord(chord, 'sharps').map(tone => tone.pitchClass),
      ),
    );
  },
);
