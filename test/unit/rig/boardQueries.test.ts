import { copyBoard, MAX_PEDAL_COUNT } from '../../../model/board';
import { UserFacingError } from '../../../model/UserFacingError';
import {
  appendPedal,
  insertBoard,
  listBoardsWithPedals,
  savePedalOrder,
} from '../../../services/database/boardQueries';
import type { Database } from '../../../services/database/Database';
import {
  createBoardRecords,
  createChain,
  createPedal,
  GIG_BOARD,
} from '../../support/pedals';
import { saveRecords } from '../../support/records';
import { createTestDatabase } from '../../support/testDatabase';

const RECORDS = createBoardRecords(['tuner', 'drive', 'reverb']);

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await saveRecords(database, RECORDS);
});

async function listPedalNames(boardId = GIG_BOARD.id) {
  const pedals = await database.pedals.list({ where: { boardId } });
  return pedals.map(pedal => pedal.name);
}

test('boards are listed newest first, each with its own pedals', async () => {
  await insertBoard(database, { board: copyBoard(GIG_BOARD), pedals: [] });
  expect(
    await listBoardsWithPedals(database, { limit: 10, offset: 0 }),
  ).toMatchObject([
    { board: { name: 'Gig board copy' }, pedals: [] },
    { board: GIG_BOARD, pedals: RECORDS.pedals },
  ]);
});

test('insertBoard stores nothing if a pedal is invalid', async () => {
  const pedals = [createPedal(), createPedal({ currentMa: -1 })];
  await expect(
    insertBoard(database, { board: copyBoard(GIG_BOARD), pedals }),
  ).rejects.toThrow();
  expect(await database.boards.count()).toBe(1);
});

test('appendPedal adds to the end after deletions left position gaps', async () => {
  await database.pedals.remove('0');
  await database.pedals.remove('1');
  await appendPedal(database, createPedal({ category: 'looper' }));
  expect(await listPedalNames()).toEqual(['Reverb', 'Looper']);
});

test('appendPedal rejects a pedal beyond MAX_PEDAL_COUNT', async () => {
  await saveRecords(database, {
    pedals: createChain(Array(MAX_PEDAL_COUNT).fill('drive')),
  });
  await expect(appendPedal(database, createPedal())).rejects.toThrow(
    UserFacingError,
  );
});

test('savePedalOrder does not overwrite other columns with stale values', async () => {
  const [tuner, drive, reverb] = RECORDS.pedals;
  await database.pedals.save({ ...drive, name: 'Fuzz' });
  await savePedalOrder(database, [reverb, tuner, drive]);
  expect(await listPedalNames()).toEqual(['Reverb', 'Tuner', 'Fuzz']);
});
