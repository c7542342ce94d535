import { act, screen, within } from '@testing-library/react-native';
import { generateChords } from '../../dev/signals/chords';
import { addNoise } from '../../dev/signals/noise';
import { generateSilence } from '../../dev/signals/strings';
import { createFakeAudioSource } from '../support/fakeAudio';
import {
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createFakePermissions } from '../support/testServices';
import { getBuiltInTuning } from '../support/tunings';

const SAMPLE_RATE_HZ = 16000;
const A_MINOR_7 = 'A2 E3 G3 C4 E4';
const D_MAJOR = 'D3 A3 D4 F#4';

async function startListening({ settings = {}, services = {} } = {}) {
  const audioSource = createFakeAudioSource({ sampleRate: SAMPLE_RATE_HZ });
  const app = await renderApp({
    settings,
    services: { audioSource, ...services },
  });
  await openTab('Practice');
  await pressButton(/Chord ID/);
  await pressButton('Listen');

  async function playChords(...voicings: string[]) {
    const track = generateChords(voicings, {
      sampleRateHz: SAMPLE_RATE_HZ,
      durationSeconds: 1.3,
    });
    act(() => audioSource.feed(track));
    await flushUpdates();
  }

  return { ...app, audioSource, playChords };
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

test('shows the name, confidence and alternative of a strummed chord', async () => {
  const { playChords } = await startListening();
  await playChords(A_MINOR_7);
  expectHeading('Am7');
  expect(screen.getByText(/^9\d% sure · also C6\/A$/)).toBeOnTheScreen();
});

test('draws the shape for the selected tuning', async () => {
  const { playChords } = await startListening({
    settings: { selectedTuningId: getBuiltInTuning('Guitar', 'Drop D').id },
  });
  await playChords(D_MAJOR);
  expect(
    screen.getByRole('img', { name: /^D shape\. String 6: open/ }),
  ).toBeOnTheScreen();
});

test('a scale opens the Fretboard on that scale', async () => {
  const { playChords } = await startListening();
  await playChords(A_MINOR_7);
  await pressButton(/A Dorian/);
  expectHeading('A Dorian');
});

test('applies the A4 setting', async () => {
  const { playChords } = await startListening({ settings: { a4Hz: 415 } });
  await playChords('E2 B2 E3 G#3 B3 E4');
  expectHeading('F');
});

test('shows a single note without an octave number or scales', async () => {
  const { playChords } = await startListening();
  await playChords('E5');
  expectHeading('E');
  expect(screen.getByText(/a single note/)).toBeOnTheScreen();
  expect(screen.queryByText(/pentatonic/)).toBeNull();
});

test('says that a power chord has no third', async () => {
  const { playChords } = await startListening();
  await playChords('A2 E3 A3');
  expect(screen.getByText(/no third heard/)).toBeOnTheScreen();
});

test('says that the third of a muted barre chord was not heard', async () => {
  const { audioSource } = await startListening();
  const track = generateChords(['G2 D3 G3 D4 G4'], {
    sampleRateHz: SAMPLE_RATE_HZ,
    stringDelaySeconds: 0.045,
  });
  act(() => audioSource.feed(track));
  expect(screen.getByText(/also G5 · no third heard$/)).toBeOnTheScreen();
});

test('an unknown chord replaces the previous name with a dash', async () => {
  const { playChords } = await startListening();
  await playChords(D_MAJOR, 'C3 C#3 F#3 G3 D4');
  expectHeading('—');
});

test('noise leaves the prompt in place', async () => {
  const { audioSource } = await startListening();
  act(() =>
    audioSource.feed(addNoise(generateSilence(2, SAMPLE_RATE_HZ), 0.1)),
  );
  expect(screen.getByText('Strum a chord')).toBeOnTheScreen();
});

test('lists recent chords in playing order without repeats', async () => {
  const { playChords } = await startListening();
  await playChords(A_MINOR_7, A_MINOR_7, D_MAJOR);
  const buttons = within(screen.getByLabelText('Recent chords')).getAllByRole(
    'button',
  );
  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
    'Am7',
    'D',
    'Clear recent chords',
  ]);
});

test('pressing a recent chord shows it again', async () => {
  const { playChords } = await startListening();
  await playChords(A_MINOR_7, D_MAJOR);
  await pressButton('Am7');
  expectHeading('Am7');
});

test('passes the recent chords to the session chooser', async () => {
  const { playChords } = await startListening();
  await playChords(A_MINOR_7, D_MAJOR);
  await pressButton('Add to a session');
  expect(await screen.findByText('Am7 D')).toBeOnTheScreen();
});

test('clears the recent chords', async () => {
  const { playChords } = await startListening();
  await playChords(D_MAJOR);
  await pressButton('Clear recent chords');
  expect(screen.queryByLabelText('Recent chords')).toBeNull();
});

test('stopping releases the microphone and keeps the reading', async () => {
  const { audioSource, playChords } = await startListening();
  await playChords(D_MAJOR);
  await pressButton('Listening…');
  expect(audioSource.isCapturing()).toBe(false);
  expectHeading('D');
});

test('an interruption shows a notice in place of the prompt', async () => {
  const { audioSource } = await startListening();
  act(() => audioSource.interrupt());
  expect(screen.getByText('Listening is paused')).toBeOnTheScreen();
  expect(screen.queryByText('Strum a chord')).toBeNull();
});

test('a blocked microphone shows the permission card with a link to system settings', async () => {
  const permissions = createFakePermissions('blocked');
  await startListening({ services: { permissions } });
  await pressButton('Open settings');
  expect(permissions.openSettings).toHaveBeenCalled();
});
