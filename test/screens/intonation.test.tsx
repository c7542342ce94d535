import { screen } from '@testing-library/react-native';
import { feedAudio } from '../support/feedAudio';
import { buildInstrument } from '../support/records';
import {
  failDatabaseWrites,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';
import { createFakePermissions } from '../support/testServices';
import { generateNote } from '../support/tunerSignals';
import { buildIntonationCheck } from '../support/tuningRecords';
import { getBuiltInTuning } from '../support/tunings';

const instruments = [
  buildInstrument(),
  buildInstrument({ id: 'instrument-2', name: 'Jumbo' }),
];

async function openCoach(options: object = { records: { instruments } }) {
  const app = await renderApp(options);
  await pressButton('Intonation coach');
  return app;
}

async function measureLowE(openCents: number, fret12Cents: number) {
  const app = await openCoach();
  await feedAudio(
    app.services,
    generateNote('E2', openCents),
    generateNote('E3', fret12Cents),
  );
  return app;
}

test('advances to the next string without a press', async () => {
  await measureLowE(0, 0);
  expect(screen.getByText('Play A open')).toBeOnTheScreen();
});

test('a flat 12th fret moves the saddle toward the neck', async () => {
  await measureLowE(0, -8);
  expect(screen.getByText('Saddle forward')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('The saddle moves towards the neck'),
  ).toBeOnTheScreen();
});

test('reports a tuning fault separately from the verdict', async () => {
  await measureLowE(-12, -12);
  expect(screen.getByText('In tune')).toBeOnTheScreen();
  expect(screen.getByText(/^Tuning fault: .* flat/)).toBeOnTheScreen();
});

test('names a wrong note', async () => {
  const { services } = await openCoach();
  await feedAudio(services, generateNote('A2'));
  expect(screen.getByText('That was A2. Listening for E2.')).toBeOnTheScreen();
});

test('redo returns to a measured string', async () => {
  await measureLowE(0, 8);
  await pressButton('Redo E2');
  expect(screen.getByText('Play low E open')).toBeOnTheScreen();
});

test('ignores the capo setting', async () => {
  await openCoach({ settings: { capoFret: 2 } });
  expect(screen.getByText('Play low E open')).toBeOnTheScreen();
});

test('offers no steps for a fretless tuning', async () => {
  await openCoach({
    settings: { selectedTuningId: getBuiltInTuning('Violin').id },
  });
  expect(screen.getByText('No frets to check')).toBeOnTheScreen();
});

test('shows the permission card if the microphone is denied', async () => {
  await openCoach({
    services: { permissions: createFakePermissions('blocked') },
  });
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});

test('asks before discarding unsaved results', async () => {
  await measureLowE(0, 8);
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a failed write keeps the results', async () => {
  const { services } = await measureLowE(0, 8);
  await failDatabaseWrites(services);
  await pressButton('Save check');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('Saddle back')).toBeOnTheScreen();
});

test('saves to the measured instrument after the selection changes', async () => {
  const { database } = await measureLowE(0, 8);
  await pressButton('Past checks');
  await selectOption('Instrument', 'Jumbo');
  await pressButton('Back');
  await pressButton('Save check');
  expect(await database.intonationChecks.list()).toMatchObject([
    { instrumentId: instruments[0].id },
  ]);
});

test('deletes a past check after confirmation', async () => {
  await openCoach({
    records: {
      instruments,
      intonationChecks: [buildIntonationCheck([0, 0, -5, 8, 0, null])],
    },
  });
  await pressButton('Past checks');
  await pressButton(/2 saddles to move/);
  await pressButton('Delete check');
  await pressButton('Delete');
  expect(await screen.findByText('No checks yet')).toBeOnTheScreen();
});
