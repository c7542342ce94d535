import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEmptySession } from '../../model/session';
import { FAKE_SAMPLE_RATE } from '../support/fakeAudio';
import { buildInstrument } from '../support/records';
import {
  failDatabaseWrites,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';
import { createFakePermissions } from '../support/testServices';
import { buildTuningReading } from '../support/tuningRecords';

const SONG = {
  ...createEmptySession('session-1'),
  title: 'Last train',
  tempo: 92,
};

async function openSessions(options = {}) {
  const context = await renderApp(options);
  await openTab('More');
  await pressButton(/^Sessions/);
  return context;
}

async function openNewSession(options = {}) {
  const context = await openSessions(options);
  await pressButton('New session');
  return context;
}

async function typeText(label: string, text: string) {
  await fillField(label, text);
  await flushUpdates();
}

async function recordAudio({ audioSource }, durationS: number) {
  await pressButton('Record a clip');
  act(() => audioSource.feed(new Float32Array(durationS * FAKE_SAMPLE_RATE)));
}

test('search filters the list', async () => {
  await openSessions({
    records: { sessions: [SONG, { ...SONG, id: 'session-2', title: 'Riff' }] },
  });

  await typeText('Search sessions', 'riff');

  expect(screen.getByText('Riff')).toBeOnTheScreen();
  expect(screen.queryByText('Last train')).toBeNull();
});

describe('editing', () => {
  test('an untouched session is not stored', async () => {
    const { database } = await openNewSession();

    await pressButton('Back');

    expect(await database.sessions.count()).toBe(0);
  });

  test('typed text is stored without a save action', async () => {
    const { database } = await openNewSession();

    await fillField('Title', 'Idea');
    await typeText('Chords', 'Am F');

    expect(await database.sessions.list()).toMatchObject([
      { title: 'Idea', chords: 'Am F' },
    ]);
  });

  test('text from a failed write is stored on retry', async () => {
    const { services, database } = await openNewSession();
    const failure = await failDatabaseWrites(services);
    await typeText('Title', 'Idea');
    failure.mockRestore();

    await pressButton('Try again');

    expect(await database.sessions.list()).toMatchObject([{ title: 'Idea' }]);
  });

  test('an out-of-range tempo shows an error after blur', async () => {
    await openNewSession();

    await typeText('Tempo', '5');
    fireEvent(screen.getByLabelText('Tempo'), 'blur');

    expect(screen.getByText('Enter 20 to 300 BPM.')).toBeOnTheScreen();
  });

  test('an out-of-range tempo does not store its valid prefix', async () => {
    const { database } = await openSessions({ records: { sessions: [SONG] } });
    await pressButton(/Last train/);

    await typeText('Tempo', '35');
    await typeText('Tempo', '350');

    expect(await database.sessions.list()).toMatchObject([{ tempo: 92 }]);
  });

  test('transposing rewrites the chords', async () => {
    await openNewSession();
    await typeText('Chords', 'Am F');

    await pressButton('Transpose down');

    expect(screen.getByLabelText('Chords')).toHaveDisplayValue('G#m E');
  });

  test('shapes beyond the initial count render on request', async () => {
    await openNewSession();
    await typeText('Chords', 'C D E F G A B Am Dm');
    expect(screen.queryByLabelText(/^Dm shape/)).toBeNull();

    await pressButton('Show all 9 shapes');

    expect(screen.getByLabelText(/^Dm shape/)).toBeOnTheScreen();
  });

  test('the linked instrument shows its latest reading', async () => {
    const tuningReadings = [buildTuningReading([-20, 0, 0, 0, 0, 0])];
    await openNewSession({
      records: { instruments: [buildInstrument()], tuningReadings },
    });

    await selectOption('Played on', 'Telecaster');

    expect(await screen.findByLabelText('E2, 20 cents flat')).toBeOnTheScreen();
  });

  test('the tempo button starts the metronome', async () => {
    await openSessions({ records: { sessions: [SONG] } });
    await pressButton(/Last train/);

    await pressButton('Play click at 92 BPM');

    expect(
      await screen.findByRole('button', { name: 'Stop' }),
    ).toBeOnTheScreen();
  });
});

describe('clips', () => {
  test('an interruption keeps the audio recorded so far', async () => {
    const { services } = await openNewSession();
    await recordAudio(services, 2);

    act(() => services.audioSource.interrupt());

    expect(await screen.findByText('Clip 1 · 2 s')).toBeOnTheScreen();
  });

  test('leaving the screen keeps the audio recorded so far', async () => {
    const { services, database } = await openNewSession();
    await recordAudio(services, 1);

    await pressButton('Back');

    expect(await database.attachments.list()).toMatchObject([{ durationS: 1 }]);
  });

  test('a clip from a failed write is stored on retry', async () => {
    const { services } = await openNewSession();
    jest
      .spyOn(services.files, 'write')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await recordAudio(services, 1);
    await pressButton('Stop recording');

    await pressButton('Try again');

    expect(await screen.findByText('Clip 1 · 1 s')).toBeOnTheScreen();
  });

  test('a failed database write leaves no media file', async () => {
    const { services } = await openNewSession();
    await failDatabaseWrites(services);
    await recordAudio(services, 1);

    await pressButton('Stop recording');

    expect(await services.files.listFiles('documents/media')).toEqual([]);
  });

  test('a clip is shared from the cache', async () => {
    const { services } = await openNewSession();
    await recordAudio(services, 1);
    await pressButton('Stop recording');
    await pressButton(/^Clip 1/);

    await pressButton('Share clip');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/^cache\/.*\.wav$/),
      'audio/wav',
    );
  });

  test('a denied microphone shows the permission card', async () => {
    await openNewSession({
      services: { permissions: createFakePermissions('blocked') },
    });

    await pressButton('Record a clip');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });
});

test.each([
  ['audio', 'The audio file is missing'],
  ['photo', 'The photo is missing'],
])('a missing %s file is labeled', async (kind, expectedText) => {
  const attachment = {
    id: 'attachment-1',
    sessionId: SONG.id,
    kind,
    fileName: 'absent.bin',
    durationS: 1,
    createdAt: 1,
  };
  await openSessions({
    records: { sessions: [SONG], attachments: [attachment] },
  });

  await pressButton(/Last train/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe.each([
  { kind: 'audio', buttonLabel: 'Show all 5 clips', itemLabel: 'Play Clip' },
  { kind: 'photo', buttonLabel: 'Show all 5 photos', itemLabel: 'Open Photo' },
])('five $kind attachments', ({ kind, buttonLabel, itemLabel }) => {
  async function openSong() {
    const attachments = Array.from({ length: 5 }, (_, index) => ({
      id: `attachment-${index}`,
      sessionId: SONG.id,
      kind,
      fileName: `attachment-${index}.bin`,
      durationS: null,
      createdAt: index,
    }));
    await openSessions({ records: { sessions: [SONG], attachments } });
    await pressButton(/Last train/);
  }

  test('only the newest render initially', async () => {
    await openSong();

    expect(screen.getByLabelText(`${itemLabel} 5`)).toBeOnTheScreen();
    expect(screen.queryByLabelText(`${itemLabel} 1`)).toBeNull();
  });

  test('the oldest renders on request', async () => {
    await openSong();

    await pressButton(buttonLabel);

    expect(screen.getByLabelText(`${itemLabel} 1`)).toBeOnTheScreen();
  });
});
