import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import PracticeScreen from '../../screens/practice/PracticeScreen';
import { measureAmplitude } from '../support/measureAmplitude';
import { buildInstrument } from '../support/records';
import {
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';
import { getBuiltInTuning } from '../support/tunings';

async function openFretboard(options = {}) {
  const app = await renderApp(options);
  await openTab('Practice');
  await pressButton(/Fretboard/);
  fireEvent(getDiagram(), 'layout', {
    nativeEvent: { layout: { width: 288, height: 216 } },
  });
  await flushUpdates();
  return app;
}

function getDiagram() {
  return screen.getByRole('img', { name: /String 1/ });
}

function getLabelLeft(text: string): number {
  const label = within(getDiagram()).getByText(text, {
    includeHiddenElements: true,
  });
  return StyleSheet.flatten(label.props.style).left;
}

test('opens on the open C shape without an instrument', async () => {
  await openFretboard();
  expect(getDiagram()).toHaveAccessibleName(
    'C, Shape 1 of 8. String 6: not played. String 5: fret 3 finger 3. String 4: fret 2 finger 2. String 3: open. String 2: fret 1 finger 1. String 1: open',
  );
});

test('the chord route parameter selects that chord and its bass', async () => {
  await renderApp();
  await openTab('Practice');
  const { navigation } = screen.UNSAFE_getByType(PracticeScreen).props;
  const chord = { root: 0, type: 'major', bass: 4 };
  act(() => navigation.navigate('Fretboard', { chord }));
  await flushUpdates();
  expect(getDiagram()).toHaveAccessibleName(/^C\/E, Shape 1/);
});

test('changing the key resets to the first shape', async () => {
  await openFretboard();
  await pressButton('Next shape');
  expect(getDiagram()).toHaveAccessibleName(/^C, Shape 2/);
  await selectOption('Key', 'F');
  expect(getDiagram()).toHaveAccessibleName(
    /^F, Shape 1 of 8. Barre at fret 1/,
  );
});

test('the scale type follows the chord type', async () => {
  await openFretboard();
  await selectOption('Chord type', 'Minor 7');
  await pressButton('Scales', 'radio');
  expect(getDiagram()).toHaveAccessibleName(/^C minor pentatonic, Whole neck/);
});

test('the label mode switches dots to intervals', async () => {
  await openFretboard();
  await selectOption('Chord type', 'Dominant 7');
  await selectOption('Dots show', 'Intervals');
  expect(getDiagram()).toHaveAccessibleName(/String 3: fret 3 interval ♭7/);
});

test.each([
  [false, -1],
  [true, 1],
])(
  'isLeftHanded %s offsets the bass string from the G string with sign %i',
  async (isLeftHanded, expectedSign) => {
    await openFretboard({ settings: { isLeftHanded } });
    expect(Math.sign(getLabelLeft('×') - getLabelLeft('G'))).toBe(expectedSign);
  },
);

test('shapes follow the tuning of the current instrument', async () => {
  const ukulele = buildInstrument({
    type: 'other',
    guitarKind: null,
    stringCount: 4,
    tuningId: getBuiltInTuning('Ukulele').id,
  });
  await openFretboard({ records: { instruments: [ukulele] } });
  expect(getDiagram()).toHaveAccessibleName(
    /String 4: open. String 3: open. String 2: open. String 1: fret 3/,
  );
});

test('a tuning without a playable shape shows the empty state', async () => {
  const tuning = {
    id: 'tuning-1',
    name: 'Ostrich',
    notes: ['D2', 'D2', 'D3', 'D3', 'D4', 'D4'],
    hasPairedCourses: false,
    shortString: null,
    isFretless: false,
  };
  await openFretboard({
    records: { customTunings: [tuning], instruments: [buildInstrument()] },
  });
  await selectOption('Tuning', 'Ostrich · Custom');
  expect(screen.getByText('No playable shape')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('Play sounds the shape at the A4 setting', async () => {
  const { services } = await openFretboard({ settings: { a4Hz: 415 } });
  await selectOption('Key', 'A');
  await pressButton('Play');
  const [sound] = services.audioOutput.playedSounds;
  expect(measureAmplitude(sound, 415 / 4)).toBeGreaterThan(
    5 * measureAmplitude(sound, 110),
  );
});

test('changing the shape stops playback', async () => {
  await openFretboard();
  await pressButton('Play');
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  await pressButton('Next shape');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
