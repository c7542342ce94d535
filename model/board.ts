import { z } from 'zod';
import type { NumberSpec } from '../text/units';
import { createId } from './createId';
import {
  createNumberSchema,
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

export const boardDraftSchema = boardSchema.pick({ name: true });

export function createBoard(name: string): Board {
  return {
    id: createId(),
    name,
    supplyMa: null,
    isSupplyEstimated: false,
    createdAt: Date.now(),
  };
}

export function changeSupply(board: Board, supplyMa: number | null): Board {
  return { ...board, supplyMa, isSupplyEstimated: false };
}

export function copyBoard(board: Board): Board {
  const name =
    board.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { ...board, id: createId(), name, createdAt: Date.now() };
}
