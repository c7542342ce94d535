import { useQueryClient } from '@tanstack/react-query';
import type { Pedal } from '../../model/pedal';
import {
  appendPedal,
  getBoardWithPedals,
  insertBoard,
  listBoardsWithPedals,
  savePedalOrder,
  type BoardWithPedals,
} from '../../services/database/boardQueries';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedQuery,
  useRecord,
  useRemoveRecord,
  useSaveRecord,
} from './records';

function getBoardKey(boardId: string | null): ['boards', ...unknown[]] {
  return ['boards', 'withPedals', boardId];
}

export function useBoardsWithPedals() {
  return usePagedQuery(['boards', 'pagesWithPedals'], listBoardsWithPedals);
}

/** The data is null if `boardId` is null or matches no board. */
export function useBoardWithPedals(boardId: string | null) {
  return useDatabaseQuery(getBoardKey(boardId), async database =>
    boardId === null ? null : getBoardWithPedals(database, boardId),
  );
}

export function useInsertBoard() {
  return useDatabaseMutation(['boards', 'pedals'], insertBoard);
}

export function useSaveBoard() {
  return useSaveRecord('boards');
}

export function useRemoveBoard() {
  return useRemoveRecord('boards');
}

export function usePedal(pedalId: string | undefined) {
  return useRecord('pedals', pedalId);
}

export function useRemovePedal() {
  return useRemoveRecord('pedals');
}

export function useAppendPedal() {
  return useDatabaseMutation(['boards', 'pedals'], appendPedal);
}

export function useUpdatePedal() {
  return useDatabaseMutation(['boards', 'pedals'], (database, pedal: Pedal) =>
    database.pedals.save(pedal),
  );
}

/** The returned function shows the new order at once. A failed write restores the stored order. */
export function useReorderPedals(boardId: string): (pedals: Pedal[]) => void {
  const queryClient = useQueryClient();
  const { mutate } = useDatabaseMutation(['boards', 'pedals'], savePedalOrder);
  return pedals => {
    queryClient.setQueryData<BoardWithPedals | null>(
      getBoardKey(boardId),
      current => current && { ...current, pedals },
    );
    mutate(pedals);
  };
}
