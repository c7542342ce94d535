import { screen } from '@testing-library/react-native';
import { buildInstrument } from '../support/records';
import { pressButton, renderApp, selectOption } from '../support/renderApp';
import { buildTuningReading } from '../support/tuningRecords';

const EMPTY_TEXT = 'No readings yet – tune and save.';
const RECORDS = {
  instruments: [
    buildInstrument(),
    buildInstrument({ id: 'instrument-2', name: 'Jumbo' }),
  ],
  tuningReadings: [
    buildTuningReading([-20, 1, -2, 7, 0, null], { a4Hz: 432, capoFret: 2 }),
  ],
};

async function openHistory(records: object = RECORDS) {
  await renderApp({ records });
  await pressButton('Tuning history');
}

test('shows the empty state without an instrument', async () => {
  await openHistory({});
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('lists only the selected instrument', async () => {
  await openHistory();
  await selectOption('Instrument', 'Jumbo');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('names the string that drifts most', async () => {
  await openHistory();
  expect(
    await screen.findByText(/low E string drifts most.*usually flat/),
  ).toBeOnTheScreen();
});

test('a row expands to its per-string values', async () => {
  await openHistory();
  await pressButton(/6\.0 cents/);
  expect(screen.getByLabelText('G3, 7 cents sharp')).toBeOnTheScreen();
  expect(screen.getByLabelText('E4, not heard')).toBeOnTheScreen();
});

test('a row shows its stored capo and A4', async () => {
  await openHistory();
  await pressButton(/6\.0 cents/);
  expect(screen.getByText('Standard · capo 2 · A4 = 432 Hz')).toBeOnTheScreen();
});

test('deletes a reading after confirmation', async () => {
  await openHistory();
  await pressButton(/6\.0 cents/);
  await pressButton('Delete reading');
  await pressButton('Delete');
  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});
