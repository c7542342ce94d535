import type { Board } from '../../model/board';
import {
  CATEGORY_LABELS,
  type Pedal,
  type PedalCategory,
} from '../../model/pedal';

export function createPedal(overrides: Partial<Pedal> = {}): Pedal {
  return {
    id: 'pedal',
    boardId: 'board',
    position: 0,
    name: CATEGORY_LABELS[overrides.category ?? 'drive'],
    category: 'drive',
    currentMa: 10,
    voltage: 9,
    currentSource: 'entered',
    ...overrides,
  };
}

/** Each pedal's id is its index. */
export function createChain(categories: PedalCategory[]): Pedal[] {
  return categories.map((category, position) =>
    createPedal({ id: String(position), position, category }),
  );
}

export const GIG_BOARD: Board = {
  id: 'board',
  name: 'Gig board',
  supplyMa: 500,
  isSupplyEstimated: false,
  createdAt: 1,
};

/** The records of `GIG_BOARD` with one pedal per category, keyed by table. */
export function createBoardRecords(categories: PedalCategory[]) {
  return { boards: [GIG_BOARD], pedals: createChain(categories) };
}
