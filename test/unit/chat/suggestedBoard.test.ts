import fc from 'fast-check';
import { PEDAL_CATEGORIES } from '../../../model/pedal';
import { extractSuggestedBoard } from '../../../model/suggestedBoard';
import { SYSTEM_PROMPTS } from '../../../server/systemPrompts';

const FENCE = '```';
const PEDAL = { name: 'Fuzz', category: 'drive', currentMa: 5, voltage: 9 };
const BOARD = { name: 'Budget', supplyMa: 500, pedals: [PEDAL] };

function createReply(board: unknown): string {
  return `Before.\n\n${FENCE}json\n${JSON.stringify(board, null, 2)}\n${FENCE}`;
}

test('round-trips any valid board and marks its currents as estimates', () => {
  const pedals = fc.record({
    name: fc.stringMatching(/^\w[\w "{}$&']{0,30}\w$/),
    category: fc.constantFrom(...PEDAL_CATEGORIES),
    currentMa: fc.nat(10_000),
    voltage: fc.integer({ min: 1, max: 48 }),
  });
  fc.assert(
    fc.property(fc.array(pedals, { minLength: 1 }), chain => {
      expect(
        extractSuggestedBoard(createReply({ ...BOARD, pedals: chain })),
      ).toEqual({
        markdown: 'Before.',
        board: {
          ...BOARD,
          pedals: chain.map(pedal => ({
            ...pedal,
            currentSource: 'assistant',
          })),
        },
        hasInvalidBoard: false,
      });
    }),
    { seed: 7 },
  );
});

test('leaves a reply without JSON unchanged', () => {
  const reply = `Try this:\n\n${FENCE}\nguitar > fuzz > amp\n${FENCE}`;
  expect(extractSuggestedBoard(reply)).toEqual({
    markdown: reply,
    board: null,
    hasInvalidBoard: false,
  });
});

test('extracts an unfenced board and keeps the prose around it', () => {
  expect(
    extractSuggestedBoard(`Before.\n${JSON.stringify(BOARD)}\n\nAfter.`),
  ).toMatchObject({
    markdown: 'Before.\n\nAfter.',
    board: { name: 'Budget' },
  });
});

test('defaults a missing supply to null', () => {
  expect(
    extractSuggestedBoard(createReply({ ...BOARD, supplyMa: undefined })).board
      ?.supplyMa,
  ).toBeNull();
});

test('drops record ids that the reply supplies', () => {
  const reply = createReply({
    ...BOARD,
    id: 'existing',
    pedals: [{ ...PEDAL, boardId: 'existing' }],
  });
  expect(extractSuggestedBoard(reply).board).toEqual(
    extractSuggestedBoard(createReply(BOARD)).board,
  );
});

test.each([
  ['is truncated', createReply(BOARD).slice(0, -30)],
  ['has no pedals', createReply({ ...BOARD, pedals: [] })],
  [
    'has too many pedals',
    createReply({ ...BOARD, pedals: Array(65).fill(PEDAL) }),
  ],
  [
    'has an unknown category',
    createReply({ ...BOARD, pedals: [{ ...PEDAL, category: 'amp' }] }),
  ],
  [
    'has a negative current',
    createReply({ ...BOARD, pedals: [{ ...PEDAL, currentMa: -1 }] }),
  ],
])('keeps only the prose when the board %s', (_, reply) => {
  expect(extractSuggestedBoard(reply)).toEqual({
    markdown: 'Before.',
    board: null,
    hasInvalidBoard: true,
  });
});

describe('the rig system prompt', () => {
  test('contains an example that the app accepts', () => {
    expect(extractSuggestedBoard(SYSTEM_PROMPTS.rig).board).not.toBeNull();
  });

  test('lists the categories of the app', () => {
    expect(SYSTEM_PROMPTS.rig).toContain(PEDAL_CATEGORIES.join(', '));
  });
});
