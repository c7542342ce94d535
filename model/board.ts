import { z } from 'zod';
import type { NumberSpec } from '../text/units';
import { createId } from './createId';
import {
  createNumberSchema,
  createOptionalInputSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  timestampSchema,
} from './fields';
import { CURRENT_SPEC } from './pedal';

export const MAX_PEDAL_COUNT = 64;

export const SUPPLY_SPEC: NumberSpec = { ...CURRENT_SPEC, min: 1, max: 50_000 };

const COPY_SUFFIX = ' copy';

export const boardSchema = z.object({
  id: idSchema,
  name: nameSchema,
  supplyMa: createNumberSchema(SUPPLY_SPEC).nullable(),
  /** True while `supplyMa` is the value from an assistant reply. */
  isSupplyEstimated: z.boolean(),
  createdAt: timestampSchema,
});

export type Board = z.infer<typeof boardSchema>;

export const boardDraftSchema = z.object({
  name: nameSchema,
  supplyMa: createOptionalInputSchema(SUPPLY_SPEC),
});

export type BoardDetails = z.output<typeof boardDraftSchema>;

export function createBoard(details: BoardDetails): Board {
  return {
    ...details,
    id: createId(),
    isSupplyEstimated: false,
    createdAt: Date.now(),
  };
}

export function updateBoard(board: Board, details: BoardDetails): Board {
  const isSupplyEstimated =
    board.isSupplyEstimated && details.supplyMa === board.supplyMa;
  return { ...board, ...details, isSupplyEstimated };
}

export function copyBoard(board: Board): Board {
  const name =
    board.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { ...board, id: createId(), name, createdAt: Date.now() };
}
