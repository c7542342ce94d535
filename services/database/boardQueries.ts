import { MAX_PEDAL_COUNT, type Board } from '../../model/board';
import { createId } from '../../model/createId';
import type { Pedal, PedalDetails } from '../../model/pedal';
import { UserFacingError } from '../../model/UserFacingError';
import type { DataAccess, Database } from './Database';
import type { ListOptions } from './Repository';

export interface BoardWithPedals {
  board: Board;
  pedals: Pedal[];
}

async function loadPedals(
  database: DataAccess,
  board: Board,
): Promise<BoardWithPedals> {
  const pedals = await database.pedals.list({ where: { boardId: board.id } });
  return { board, pedals };
}

export async function listBoardsWithPedals(
  database: DataAccess,
  page: ListOptions<Board>,
) {
  const boards = await database.boards.list(page);
  return Promise.all(
    boards.map(async board => ({
      id: board.id,
      ...(await loadPedals(database, board)),
    })),
  );
}

export async function getBoardWithPedals(
  database: DataAccess,
  boardId: string,
): Promise<BoardWithPedals | null> {
  const board = await database.boards.get(boardId);
  return board && loadPedals(database, board);
}

/** Inserts `board` with a new copy of each of `pedals`, in order. */
export function insertBoard(
  database: Database,
  { board, pedals }: { board: Board; pedals: PedalDetails[] },
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.boards.save(board);
    for (const [position, pedal] of pedals.entries()) {
      await transaction.pedals.save({
        ...pedal,
        id: createId(),
        boardId: board.id,
        position,
      });
    }
  });
}

export function appendPedal(
  database: Database,
  pedal: PedalDetails & { boardId: string },
): Promise<void> {
  return database.runTransaction(async transaction => {
    const pedals = await transaction.pedals.list({
      where: { boardId: pedal.boardId },
    });
    if (pedals.length >= MAX_PEDAL_COUNT) {
      throw new UserFacingError(
        `A board holds up to ${MAX_PEDAL_COUNT} pedals. Start another board for the rest.`,
      );
    }
    // Deleting a pedal leaves a gap, so the count is not the next position.
    const position = Math.max(-1, ...pedals.map(other => other.position)) + 1;
    await transaction.pedals.save({ ...pedal, id: createId(), position });
  });
}

/** `pedals` lists every pedal of one board in its new order. Only positions are written. */
export function savePedalOrder(
  database: Database,
  pedals: Pedal[],
): Promise<void> {
  return database.runTransaction(async ({ sql }) => {
    for (const [position, { id }] of pedals.entries()) {
      await sql.execute('UPDATE pedals SET position = ? WHERE id = ?', [
        position,
        id,
      ]);
    }
  });
}
