import {
  MAX_RECENT_CHORD_COUNT,
  updateRecentChords,
} from '../../../model/recentChords';
import { PITCH_CLASSES } from '../../../theory/pitch';

function buildUpdate(root: number, { bass = root, isStable = true } = {}) {
  const chord = { root, type: 'major', bass };
  return {
    isStable,
    reading: { kind: 'chord', chord, alternative: null, confidence: 0.9 },
  };
}

function collectChords(updates) {
  return updates.reduce(updateRecentChords, []).map(recent => recent.chord);
}

test('a chord that returns later gets a second entry', () => {
  const chords = collectChords([0, 7, 0].map(root => buildUpdate(root)));
  expect(chords.map(chord => chord.root)).toEqual([0, 7, 0]);
});

test('a repeated chord replaces its entry with the latest bass', () => {
  expect(collectChords([buildUpdate(0), buildUpdate(0, { bass: 7 })])).toEqual([
    { root: 0, type: 'major', bass: 7 },
  ]);
});

test('an unstable reading is left out', () => {
  expect(collectChords([buildUpdate(0, { isStable: false })])).toEqual([]);
});

test('a single note is left out', () => {
  const reading = { kind: 'note', midi: 45, confidence: 0.9 };
  expect(collectChords([{ reading, isStable: true }])).toEqual([]);
});

test('the oldest chords are dropped at the limit', () => {
  const chords = collectChords(PITCH_CLASSES.map(root => buildUpdate(root)));
  expect(chords.map(chord => chord.root)).toEqual(
    PITCH_CLASSES.slice(-MAX_RECENT_CHORD_COUNT),
  );
});
