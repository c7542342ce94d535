import { act, screen } from '@testing-library/react-native';
import {
  buildClimateReading,
  buildDailyReadings,
} from '../support/climateReadings';
import {
  failDatabaseWrites,
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';

const TWO_PLACES = [
  buildClimateReading({ humidityPct: 35 }),
  buildClimateReading({ humidityPct: 48, place: 'Case', ageDays: 1 }),
];

async function openRoom(climateReadings = []) {
  const { services, database } = await renderApp({
    records: { climateReadings },
  });
  await openTab('More');
  await pressButton(/^Room/);
  return { services, listReadings: () => database.climateReadings.list() };
}

async function fillNewReading(humidity: string, temperature: string) {
  await pressButton('Add reading');
  await fillField('Humidity', humidity);
  await fillField('Temperature', temperature);
}

test('an empty log invites the first reading', async () => {
  await openRoom();
  expect(await screen.findByText('Add your first reading')).toBeVisible();
});

test('a Fahrenheit input is stored in Celsius and listed in Fahrenheit', async () => {
  const { listReadings } = await openRoom();
  await fillNewReading('45', '68');
  await pressButton('°F', 'radio');
  await pressButton('Save');
  expect(await listReadings()).toMatchObject([{ tempC: 20 }]);
  expect(await screen.findByText('45% · 68 °F')).toBeVisible();
});

test('changing the unit in the editor keeps the stored temperature', async () => {
  const { listReadings } = await openRoom([
    buildClimateReading({ tempC: 21.3 }),
  ]);
  await pressButton(/^45%/);
  await pressButton('°F', 'radio');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('70.3');
  await pressButton('Save');
  expect(await listReadings()).toMatchObject([{ tempC: 21.3 }]);
});

test('the temperature keyboard has a minus sign', async () => {
  await openRoom();
  await pressButton('Add reading');
  expect(await screen.findByLabelText('Temperature')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

test('editing the humidity updates the flag', async () => {
  await openRoom([buildClimateReading()]);
  await pressButton(/^45%/);
  await fillField('Humidity', '56');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /^56%/ })).toHaveTextContent(
    /Humid/,
  );
});

test('deleting the last reading of a place selects the remaining place', async () => {
  await openRoom(TWO_PLACES);
  await selectOption('Show place', 'Case');
  await pressButton(/^48%/);
  await pressButton('Delete reading');
  await pressButton('Delete');
  expect(await screen.findByText('35% · 21 °C')).toBeVisible();
});

test('a reading saved at a suggested place switches the timeline to that place', async () => {
  await openRoom(TWO_PLACES);
  await fillNewReading('50', '20');
  await fillField('Place', 'CA');
  await pressButton('Case', 'radio');
  await pressButton('Save');
  expect(await screen.findByText('50% · 20 °C')).toBeVisible();
  expect(screen.queryByText('35% · 21 °C')).toBeNull();
});

test('a backdated reading extends the period to include it', async () => {
  const { services } = await openRoom(TWO_PLACES);
  await fillNewReading('60', '20');
  await pressButton(/^Time/);
  const [{ onConfirm }] = services.DatePicker.mock.lastCall;
  act(() => onConfirm(new Date(buildClimateReading({ ageDays: 50 }).takenAt)));
  await pressButton('Save');
  expect(await screen.findByText('60% · 20 °C')).toBeVisible();
});

test('an empty period offers the whole log', async () => {
  await openRoom([buildClimateReading({ ageDays: 50 })]);
  await selectOption('Show period', '2 weeks');
  await pressButton('Show all time');
  expect(await screen.findByText('45% · 21 °C')).toBeVisible();
});

test('selecting all places shows the trend of each', async () => {
  await openRoom(TWO_PLACES);
  await selectOption('Show place', 'All places');
  expect(await screen.findByText('Dry at the last reading')).toBeVisible();
  expect(await screen.findByText('Stable at the last reading')).toBeVisible();
});

test('the chart label states the extremes', async () => {
  await openRoom(buildDailyReadings([45, 70, 31]));
  expect(
    await screen.findByLabelText('Humidity chart: lowest 31%, highest 70%'),
  ).toBeVisible();
});

test('a failed save keeps the draft', async () => {
  const { services, listReadings } = await openRoom();
  await fillNewReading('45', '20');
  await failDatabaseWrites(services);
  await pressButton('Save');
  expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('45');
  expect(await listReadings()).toEqual([]);
});
