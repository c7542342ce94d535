import { act, screen } from '@testing-library/react-native';
import { generatePluck } from '../../dev/signals/strings';
import { renderReferenceTone } from '../../audio/referenceTone';
import { feedAudio } from '../support/feedAudio';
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
import { generateNote, generateOpenStrum } from '../support/tunerSignals';
import { getBuiltInTuning } from '../support/tunings';

const FLAT_STRUM = generateOpenStrum([-20, 0, 0, 0, 0, 0]);
const FLAT_LABEL = 'E2, 20 cents flat';
const records = {
  instruments: [
    buildInstrument(),
    buildInstrument({ id: 'instrument-2', name: 'Jumbo' }),
  ],
};

describe('strum mode', () => {
  test('labels each meter after the sound has ended', async () => {
    const { services } = await renderApp();
    await feedAudio(services, FLAT_STRUM);
    expect(screen.getByLabelText(FLAT_LABEL)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, in tune$/)).toHaveLength(5);
  });

  test('asks for another strum if fewer than four strings are heard', async () => {
    const { services } = await renderApp();
    await feedAudio(services, generateOpenStrum([null, null, null, 0, 0, 0]));
    expect(screen.getByText('Strum again')).toBeOnTheScreen();
  });

  test('a pluck after a strum updates its meter', async () => {
    const { services } = await renderApp();
    await feedAudio(services, FLAT_STRUM, generateNote('E2'));
    expect(screen.getByText('All strings in tune')).toBeOnTheScreen();
  });

  test('a pluck updates its meter after an interruption', async () => {
    const { services } = await renderApp();
    await feedAudio(services, FLAT_STRUM);
    act(services.audioSource.interrupt);
    act(services.audioSource.restart);
    await feedAudio(services, generateNote('E2'));
    expect(screen.getByText('All strings in tune')).toBeOnTheScreen();
  });

  test.each([
    ['Instrument', 'Jumbo'],
    ['Tuning', 'Drop D · Guitar'],
  ])('changing the %s clears the meters', async (picker, option) => {
    const { services } = await renderApp({ records });
    await feedAudio(services, FLAT_STRUM);
    await selectOption(picker, option);
    expect(screen.getAllByLabelText(/, not heard$/)).toHaveLength(6);
  });

  test('a capo transposes the targets', async () => {
    const { services } = await renderApp();
    await selectOption('Capo', 'Capo 2');
    await feedAudio(services, generateOpenStrum(Array(6).fill(200)));
    expect(screen.getByLabelText('F♯2, in tune')).toBeOnTheScreen();
  });
});

describe('single mode', () => {
  test('shows tenths of a cent and hertz for any note', async () => {
    const { services } = await renderApp();
    await pressButton('Single', 'radio');
    await feedAudio(
      services,
      generatePluck({ frequencyHz: 441, inharmonicity: 0 }),
    );
    expect(screen.getByText('+3.9 cents')).toBeOnTheScreen();
    expect(screen.getByText('441.00 Hz')).toBeOnTheScreen();
  });

  test('pressing a meter locks to its string', async () => {
    const { services } = await renderApp();
    await pressButton('A2, not heard');
    await feedAudio(services, generateNote('E2'));
    expect(screen.getByText('Tune A up 5 semitones')).toBeOnTheScreen();
  });

  test('is the initial mode for a mandolin', async () => {
    await renderApp({
      settings: { selectedTuningId: getBuiltInTuning('Mandolin').id },
    });
    expect(screen.getByRole('radio', { name: 'Single' })).toBeChecked();
  });
});

describe('reference tone', () => {
  test('plays the locked string at the selected A4', async () => {
    const { services } = await renderApp({ settings: { a4Hz: 432 } });
    await pressButton('A2, not heard');
    await pressButton('Play A2 reference tone');
    expect(services.audioOutput.playedSounds).toEqual([
      renderReferenceTone(45, 432),
    ]);
  });

  test('input is ignored while it plays', async () => {
    const { services } = await renderApp();
    await pressButton('Single', 'radio');
    await pressButton('Play E2 reference tone');
    await feedAudio(services, generateNote('E2'));
    expect(screen.getByLabelText('E2, not heard')).toBeOnTheScreen();
  });

  test('input is read again after it ends', async () => {
    const { services } = await renderApp();
    await pressButton('Play E2 reference tone');
    act(() => services.audioOutput.advance(3));
    await flushUpdates();
    await feedAudio(services, FLAT_STRUM);
    expect(screen.getByLabelText(FLAT_LABEL)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('is disabled until a string is heard', async () => {
    await renderApp();
    expect(screen.getByRole('button', { name: 'Save reading' })).toBeDisabled();
  });

  test('stores the latest value of each string from either mode', async () => {
    const { services, database } = await renderApp({ records });
    await feedAudio(services, FLAT_STRUM);
    await pressButton('Single', 'radio');
    await feedAudio(services, generateNote('G3', 10));
    await pressButton('Save reading');
    const [{ centsPerString }] = await database.tuningReadings.list();
    expect([centsPerString[0], centsPerString[3]].map(Math.round)).toEqual([
      -20, 10,
    ]);
  });

  test('the first save creates an instrument and keeps the reading from before the form', async () => {
    const { services, database } = await renderApp();
    await feedAudio(services, FLAT_STRUM);
    await pressButton('Save reading');
    await feedAudio(services, generateNote('E2', 30));
    await fillField('Name', 'Parlour');
    await pressButton('Save');
    const [instrument] = await database.instruments.list({
      where: { name: 'Parlour' },
    });
    const [reading] = await database.tuningReadings.list({
      where: { instrumentId: instrument.id },
    });
    expect(reading.centsPerString[0]).toBeCloseTo(-20, 0);
  });

  test('a failed instrument write keeps the form open', async () => {
    const { services } = await renderApp();
    await feedAudio(services, FLAT_STRUM);
    await pressButton('Save reading');
    await fillField('Name', 'Parlour');
    await failDatabaseWrites(services);
    await pressButton('Save');
    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Parlour')).toBeOnTheScreen();
  });

  test('a failed reading write keeps the meters', async () => {
    const { services } = await renderApp({ records });
    await feedAudio(services, FLAT_STRUM);
    await failDatabaseWrites(services);
    await pressButton('Save reading');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FLAT_LABEL)).toBeOnTheScreen();
  });
});

describe('microphone', () => {
  test('is released on leaving the screen', async () => {
    const { services } = await renderApp();
    await openTab('More');
    expect(services.audioSource.isCapturing()).toBe(false);
  });

  test('a denied permission hides the prompt', async () => {
    const permissions = createFakePermissions('blocked');
    await renderApp({ services: { permissions } });
    expect(screen.queryByText('Strum the open strings')).toBeNull();
  });

  test('a denied permission links to the system settings', async () => {
    const permissions = createFakePermissions('blocked');
    await renderApp({ services: { permissions } });
    await pressButton('Open settings');
    expect(permissions.openSettings).toHaveBeenCalled();
  });
});
