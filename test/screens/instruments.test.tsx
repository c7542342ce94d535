import { screen } from '@testing-library/react-native';
import { buildCustomTuning, buildInstrument } from '../support/records';
import {
  failDatabaseWrites,
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';

async function openInstruments(records = {}) {
  const context = await renderApp({ records });
  await openTab('More');
  await pressButton(/^Instruments/);
  return context;
}

async function startNewInstrument(name: string) {
  const context = await openInstruments();
  await pressButton('Add instrument');
  await fillField('Name', name);
  return context;
}

describe('instrument editor', () => {
  test('a saved instrument appears in the list with a matching tuning', async () => {
    await startNewInstrument('Jazz Bass');
    await pressButton('Bass', 'radio');
    await selectOption('Strings', '5');

    await pressButton('Save');

    expect(
      await screen.findByText('5-string bass · Standard'),
    ).toBeOnTheScreen();
  });

  test('a blank name shows a field error', async () => {
    await startNewInstrument('  ');

    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('declining to discard keeps the draft', async () => {
    await startNewInstrument('Jazz Bass');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jazz Bass');
  });

  test('discarding closes the editor without saving', async () => {
    await startNewInstrument('Jazz Bass');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await screen.findByText('No instruments yet')).toBeOnTheScreen();
  });

  test('a failed write is reported and keeps the draft', async () => {
    const { services } = await startNewInstrument('Jazz Bass');
    await failDatabaseWrites(services);

    await pressButton('Save');

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jazz Bass');
  });

  test('a confirmed deletion removes the instrument', async () => {
    await openInstruments({ instruments: [buildInstrument()] });
    await pressButton(/Telecaster/);

    await pressButton('Delete instrument');
    await pressButton('Delete');

    expect(await screen.findByText('No instruments yet')).toBeOnTheScreen();
  });
});

describe('tuning editor', () => {
  async function startNewTuning() {
    await startNewInstrument('Parlour');
    await pressButton('New custom tuning');
    await fillField('Tuning name', 'Low C');
  }

  test('a tuning created from the instrument editor becomes its default', async () => {
    await startNewTuning();
    await selectOption('Start from', 'DADGAD · Guitar');
    await selectOption('String 6 note', 'C');

    await pressButton('Save');

    expect(await screen.findByText('C2 A2 D3 G3 A3 D4')).toBeOnTheScreen();
  });

  test('a note outside the tuner range shows a field error', async () => {
    await startNewTuning();
    await selectOption('String 6 octave', '0');

    await pressButton('Save');

    expect(screen.getByText(/between A0 and F6/)).toBeOnTheScreen();
  });

  test('deleting a default tuning shows the refusal', async () => {
    const tuning = buildCustomTuning();
    await openInstruments({
      customTunings: [tuning],
      instruments: [buildInstrument({ tuningId: tuning.id })],
    });
    await pressButton('Tunings');
    await pressButton(/Pink Moon/);
    await pressButton('Edit');

    await pressButton('Delete tuning');
    await pressButton('Delete');

    expect(screen.getByText(/default tuning of Telecaster/)).toBeOnTheScreen();
  });
});
