import { boardSchema, copyBoard, MAX_PEDAL_COUNT } from '../../../model/board';
import { formatBoardSummary } from '../../../model/boardSummary';
import { MAX_SUMMARY_LENGTH } from '../../../model/chatRequest';
import { MAX_NAME_LENGTH } from '../../../model/fields';
import { createPedal, GIG_BOARD } from '../../support/pedals';

const LONGEST_NAME = 'a'.repeat(MAX_NAME_LENGTH);

test('the summary lists the chain, the source of each figure and the power', () => {
  const pedals = [
    createPedal({ name: 'Fuzz', currentMa: 15, currentSource: 'typical' }),
    createPedal({
      name: 'Hall',
      category: 'reverb',
      currentMa: 300,
      voltage: 12,
    }),
  ];
  expect(formatBoardSummary(GIG_BOARD, pedals).split('\n')).toEqual([
    'Pedalboard: Gig board',
    '',
    'From guitar to amp:',
    '1. Fuzz: drive, 9 V, 15 mA (typical)',
    '2. Hall: reverb, 12 V, 300 mA',
    '',
    'Total draw: 315 mA. 185 under the 500 mA supply.',
    '15 mA at 9 V, 300 mA at 12 V. These need separate outputs.',
  ]);
});

test('the summary of the largest board fits the attachment limit', () => {
  const pedals = Array.from({ length: MAX_PEDAL_COUNT }, (_, index) =>
    createPedal({
      name: LONGEST_NAME,
      category: 'compressor',
      currentMa: 10_000,
      voltage: 1 + (index % 48),
      currentSource: 'assistant',
    }),
  );
  const summary = formatBoardSummary(
    { ...GIG_BOARD, name: LONGEST_NAME, isSupplyEstimated: true },
    pedals,
  );
  expect(summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
});

test('the copy of a board with the longest name is valid', () => {
  expect(
    boardSchema.parse(copyBoard({ ...GIG_BOARD, name: LONGEST_NAME })).name,
  ).toMatch(/ copy$/);
});
