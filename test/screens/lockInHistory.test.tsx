import { screen } from '@testing-library/react-native';
import {
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';

const EARLIER = {
  id: 'earlier',
  startedAt: Date.UTC(2026, 0, 5),
  bpm: 80,
  subdivision: 'clave32',
  hits: 2,
  inPocket: 1,
  meanOffsetMs: 30,
  offsetsMs: [10, 50],
  ignoredCount: 3,
};
const LATER = {
  ...EARLIER,
  id: 'later',
  startedAt: Date.UTC(2026, 0, 9),
  bpm: 96,
  subdivision: 'eighth',
  inPocket: 2,
  offsetsMs: [30, 30],
};

async function openHistory(lockInSessions = [EARLIER, LATER]) {
  await renderApp({ records: { lockInSessions } });
  await openTab('Practice');
  await pressButton('Lock-In');
  await pressButton('History');
}

describe('LockInHistoryScreen', () => {
  // FlatList updates on a timer after its data changes.
  afterEach(flushUpdates);

  test('the empty state shows without sessions', async () => {
    await openHistory([]);

    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
  });

  test('the chart runs from the oldest session to the newest', async () => {
    await openHistory();

    expect(
      screen.getByLabelText(/2 takes: from 50% to 100%/),
    ).toBeOnTheScreen();
  });

  test('a row expands to its spread and ignored count', async () => {
    await openHistory();

    await pressButton(/80 BPM/);

    expect(screen.getByText('±20 ms')).toBeOnTheScreen();
    expect(screen.getByText(/3 notes ignored/)).toBeOnTheScreen();
  });

  test('the filter keeps one subdivision', async () => {
    await openHistory();

    await selectOption('Takes to show', 'Eighths');

    expect(screen.getByText(/BPM ·/)).toHaveTextContent('96 BPM · Eighths');
  });

  test('a deleted session leaves the list', async () => {
    await openHistory();
    await pressButton(/96 BPM/);

    await pressButton('Delete take');
    await pressButton('Delete');

    expect(screen.getByText(/BPM ·/)).toHaveTextContent('80 BPM · Clave 3-2');
  });
});
