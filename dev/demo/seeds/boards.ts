import type { PedalDetails } from '../../../model/pedal';
import { getTimestampDaysAgo, type DemoSeed } from '../demoRecords';

interface DemoBoard {
  name: string;
  supplyMa: number;
  pedals: Omit<PedalDetails, 'currentSource'>[];
}

const DEMO_BOARDS: DemoBoard[] = [
  {
    name: 'Gig board',
    supplyMa: 500,
    pedals: [
      { name: 'Tuner', category: 'tuner', currentMa: 100, voltage: 9 },
      { name: 'Hall reverb', category: 'reverb', currentMa: 300, voltage: 9 },
      {
        name: 'Green overdrive',
        category: 'drive',
        currentMa: 250,
        voltage: 9,
      },
    ],
  },
  {
    name: 'Home board',
    supplyMa: 1000,
    pedals: [
      { name: 'Wah', category: 'filter', currentMa: 5, voltage: 9 },
      {
        name: 'Studio comp',
        category: 'compressor',
        currentMa: 70,
        voltage: 18,
      },
      { name: 'Fuzz', category: 'drive', currentMa: 5, voltage: 9 },
      { name: 'Chorus', category: 'modulation', currentMa: 25, voltage: 9 },
      { name: 'Tape echo', category: 'delay', currentMa: 250, voltage: 9 },
      { name: 'Looper', category: 'looper', currentMa: 100, voltage: 9 },
    ],
  },
];

export const seedRecords: DemoSeed = async transaction => {
  for (const [index, { pedals, ...board }] of DEMO_BOARDS.entries()) {
    const boardId = `demo-board-${index}`;
    await transaction.boards.save({
      ...board,
      id: boardId,
      isSupplyEstimated: false,
      createdAt: getTimestampDaysAgo(index + 1),
    });
    for (const [position, pedal] of pedals.entries()) {
      await transaction.pedals.save({
        ...pedal,
        id: `${boardId}-pedal-${position}`,
        boardId,
        position,
        currentSource: 'entered',
      });
    }
  }
};
