import { fireEvent, screen } from '@testing-library/react-native';
import { formatBoardSummary } from '../../model/boardSummary';
import { createBoardRecords, createPedal, GIG_BOARD } from '../support/pedals';
import {
  failDatabaseWrites,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../support/renderApp';

const RECORDS = createBoardRecords(['tuner', 'reverb', 'drive']);
const SUPPLY_FIELD = 'Supply capacity in mA';
const ORDER_TIP = 'Reverb comes before drive';

async function openBoard(records = RECORDS) {
  const app = await renderApp({ records });
  await openTab('Rig');
  await pressButton(/^Gig board/);
  return {
    ...app,
    listCategories: async () =>
      (await app.database.pedals.list()).map(pedal => pedal.category),
  };
}

test('a new pedal is stored and shown with a typical current', async () => {
  await openBoard(createBoardRecords([]));
  await pressButton('Add pedal');
  await selectOption('Category', 'Looper');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Looper' })).toHaveTextContent(
    /150 mA.*typical/,
  );
});

test('typing a current removes the typical label', async () => {
  const { database } = await openBoard({
    boards: [GIG_BOARD],
    pedals: [createPedal({ currentSource: 'typical' })],
  });
  await pressButton(/^Drive/);
  await fillField('Current draw', '8');
  await pressButton('Save');
  expect(await database.pedals.list()).toMatchObject([
    { currentMa: 8, currentSource: 'entered' },
  ]);
  expect(screen.queryByText('typical')).toBeNull();
});

describe('supply capacity field', () => {
  test('a typed value updates the status', async () => {
    await openBoard();
    await fillField(SUPPLY_FIELD, '20');
    await flushUpdates();
    expect(screen.getByText('10 over the 20 mA supply')).toBeOnTheScreen();
  });

  test('blank text is stored as null', async () => {
    const { database } = await openBoard();
    await fillField(SUPPLY_FIELD, '');
    await flushUpdates();
    expect(await database.boards.list()).toMatchObject([{ supplyMa: null }]);
  });

  test('a typed value replaces an estimate', async () => {
    const { database } = await openBoard({
      boards: [{ ...GIG_BOARD, isSupplyEstimated: true }],
      pedals: [],
    });
    await fillField(SUPPLY_FIELD, '600');
    await flushUpdates();
    expect(await database.boards.list()).toMatchObject([
      { supplyMa: 600, isSupplyEstimated: false },
    ]);
  });

  test('invalid text restores the previous value instead of keeping a valid prefix', async () => {
    const { database } = await openBoard();
    await fillField(SUPPLY_FIELD, '9999');
    await flushUpdates();
    await fillField(SUPPLY_FIELD, '99999');
    await flushUpdates();
    expect(await database.boards.list()).toEqual([GIG_BOARD]);
  });

  test('leaving after a failed write asks for confirmation', async () => {
    const { services } = await openBoard();
    await failDatabaseWrites(services);
    await fillField(SUPPLY_FIELD, '600');
    await flushUpdates();
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('mixed voltages show subtotals', async () => {
  await openBoard({
    boards: [GIG_BOARD],
    pedals: [createPedal(), createPedal({ id: 'second', voltage: 18 })],
  });
  expect(
    screen.getByText('Mixed voltages need separate outputs'),
  ).toBeOnTheScreen();
  expect(screen.getByText('10 mA at 9 V, 10 mA at 18 V')).toBeOnTheScreen();
});

test.each([
  [/^Drive/, 'moveUp'],
  [/^Reverb/, 'moveDown'],
])(
  'the row %s reorders on the accessibility action %s',
  async (name, actionName) => {
    const { listCategories } = await openBoard();
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await flushUpdates();
    expect(await listCategories()).toEqual(['tuner', 'drive', 'reverb']);
  },
);

test('the first and last rows offer no action that leaves the chain', async () => {
  await openBoard();
  const actions = [/^Tuner/, /^Drive/].map(
    name => screen.getByRole('button', { name }).props.accessibilityActions,
  );
  expect(actions).toMatchObject([[{ name: 'moveDown' }], [{ name: 'moveUp' }]]);
});

test('expanding the tips lists every misplaced pedal', async () => {
  await openBoard(createBoardRecords([...Array(6).fill('reverb'), 'drive']));
  await pressButton('Show all 6 tips');
  expect(screen.getAllByText(ORDER_TIP)).toHaveLength(6);
});

test('Fix order stores the corrected order and clears the tip', async () => {
  const { listCategories } = await openBoard();
  await pressButton('Fix order');
  expect(await listCategories()).toEqual(['tuner', 'drive', 'reverb']);
  expect(screen.queryByText(ORDER_TIP)).toBeNull();
});

test('Undo fix restores the previous order', async () => {
  const { listCategories } = await openBoard();
  await pressButton('Fix order');
  await pressButton('Undo fix');
  expect(await listCategories()).toEqual(['tuner', 'reverb', 'drive']);
});

test('a failed reorder shows an error and the stored order', async () => {
  const { services } = await openBoard();
  await failDatabaseWrites(services);
  await pressButton('Fix order');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText(ORDER_TIP)).toBeOnTheScreen();
});

test('sharing passes the board summary to the share sheet', async () => {
  const { services } = await openBoard();
  await pressButton('Share board');
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Gig board',
    formatBoardSummary(GIG_BOARD, RECORDS.pedals),
  );
});

test('renaming updates the board title', async () => {
  await openBoard();
  await pressButton('Edit board');
  await fillField('Name', 'Studio');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Studio' })).toBeOnTheScreen();
});

test('duplicating lists both boards with all their pedals', async () => {
  await openBoard();
  await pressButton('Edit board');
  await pressButton('Duplicate board');
  expect(screen.getByText('Gig board copy')).toBeOnTheScreen();
  expect(screen.getAllByText(/^3 pedals/)).toHaveLength(2);
});

test('deleting a board removes its pedals and returns to the list', async () => {
  const { listCategories } = await openBoard();
  await pressButton('Edit board');
  await pressButton('Delete board');
  await pressButton('Delete');
  expect(await screen.findByText('No boards yet')).toBeOnTheScreen();
  expect(await listCategories()).toEqual([]);
});
