import { boardSchema, type Board } from '../../model/board';
import { pedalSchema, type Pedal } from '../../model/pedal';
import type { Table } from './Table';

export const boardsTable: Table<Board> = {
  name: 'boards',
  schema: boardSchema,
  orderBy: 'createdAt DESC, rowid DESC',
  booleanColumns: ['isSupplyEstimated'],
};

export const pedalsTable: Table<Pedal> = {
  name: 'pedals',
  schema: pedalSchema,
  orderBy: 'boardId, position, rowid',
};
