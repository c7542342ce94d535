import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { TimeSeriesChart } from '../../controls/chart/TimeSeriesChart';
import { buildInstrument } from '../support/records';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

describe('TimeSeriesChart', () => {
  function renderChart(isoDates: string[]) {
    const points = isoDates.map(isoDate => ({
      timestamp: Date.parse(isoDate),
      value: 1,
      color: 'good' as const,
    }));
    render(
      <TimeSeriesChart
        label="Chart"
        points={points}
        band={{ min: 0, max: 2 }}
      />,
    );
  }

  test('labels a single day once', () => {
    renderChart(['2020-03-01T08:00', '2020-03-01T20:00']);
    expect(screen.getAllByText(/2020/)).toHaveLength(1);
  });

  test('labels both ends of a longer range', () => {
    renderChart(['2020-03-01T08:00', '2020-03-02T08:00']);
    expect(screen.getAllByText(/2020/)).toHaveLength(2);
  });
});

describe('FormDialog on the hardware back button', () => {
  async function openTempoDialog() {
    await renderApp();
    await openTab('Practice');
    await pressButton('Metronome');
    await pressButton(/type a tempo/);
  }

  function pressHardwareBack() {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  }

  test('closes with an unchanged draft', async () => {
    await openTempoDialog();
    pressHardwareBack();
    expect(screen.queryByLabelText('New tempo')).toBeNull();
  });

  test('keeps a changed draft if discarding is declined', async () => {
    await openTempoDialog();
    await fillField('New tempo', '72');
    pressHardwareBack();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('New tempo')).toHaveDisplayValue('72');
  });

  test('closes with a changed draft if discarding is confirmed', async () => {
    await openTempoDialog();
    await fillField('New tempo', '72');
    pressHardwareBack();
    await pressButton('Discard');
    expect(screen.queryByLabelText('New tempo')).toBeNull();
  });
});

test('QueryScreen can be left after its query fails', async () => {
  const instrument = buildInstrument({ name: 'Jumbo' });
  const { services } = await renderApp({
    records: { instruments: [instrument] },
  });
  await openTab('More');
  await pressButton(/^Instruments/);
  const connection = await services.openSqlConnection();
  jest
    .spyOn(connection, 'execute')
    .mockRejectedValue(new Error('SQLITE_IOERR'));
  await pressButton(/^Jumbo/);
  await screen.findByText('This couldn’t be loaded');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Instruments' })).toBeVisible();
});
