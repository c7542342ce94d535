import { act, screen } from '@testing-library/react-native';
import { generateChords } from '../../dev/signals/chords';
import { createEmptySession } from '../../model/session';
import { FAKE_SAMPLE_RATE } from '../support/fakeAudio';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const SONG = {
  ...createEmptySession('session-1'),
  title: 'Last train',
  chords: 'C  G',
};

async function openSessionChooser() {
  const context = await renderApp({ records: { sessions: [SONG] } });
  await openTab('Practice');
  await pressButton(/Chord ID/);
  await pressButton('Listen');
  const track = generateChords(['A2 E3 G3 C4 E4'], {
    sampleRateHz: FAKE_SAMPLE_RATE,
  });
  act(() => context.services.audioSource.feed(track));
  await pressButton('Add to a session');
  return context;
}

test('recent chords are appended to the chosen session', async () => {
  const { database } = await openSessionChooser();

  await pressButton(/Last train/);

  expect(await database.sessions.list()).toMatchObject([
    { chords: 'C  G\n\nAm7' },
  ]);
});

test('a new session opens with the recent chords', async () => {
  await openSessionChooser();

  await pressButton('New session');

  expect(await screen.findByLabelText('Chords')).toHaveDisplayValue('Am7');
});
