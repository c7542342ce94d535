import fc from 'fast-check';
import { fixOrder } from '../../../model/fixOrder';
import { findOrderTips } from '../../../model/orderTips';
import {
  PEDAL_CATEGORIES,
  type Pedal,
  type PedalCategory,
} from '../../../model/pedal';
import { createChain } from '../../support/pedals';

/** The order rules as a pairwise predicate, independent of the implementation. */
function isMisordered(earlier: PedalCategory, later: PedalCategory): boolean {
  const finalCategories = ['delay', 'reverb', 'looper'];
  return (
    (later === 'tuner' && earlier !== 'tuner') ||
    (earlier === 'drive' && later === 'compressor') ||
    (earlier === 'modulation' && later === 'drive') ||
    (finalCategories.includes(earlier) && !finalCategories.includes(later)) ||
    (earlier === 'looper' && later !== 'looper')
  );
}

function findMisorderedPairs(chain: Pedal[]): Pedal[][] {
  return chain.flatMap((earlier, index) =>
    chain
      .slice(index + 1)
      .filter(later => isMisordered(earlier.category, later.category))
      .map(later => [earlier, later]),
  );
}

function listValidOrders(pedals: Pedal[]): Pedal[][] {
  if (pedals.length === 0) {
    return [[]];
  }
  return pedals
    .filter(
      first =>
        !pedals.some(other => isMisordered(first.category, other.category)),
    )
    .flatMap(first =>
      listValidOrders(pedals.filter(other => other !== first)).map(rest => [
        first,
        ...rest,
      ]),
    );
}

/** The number of pedals outside the longest increasing subsequence of original positions. */
function countMoves(order: Pedal[]): number {
  const lengths: number[] = [];
  for (const pedal of order) {
    const prefixLengths = lengths.filter(
      (_, index) => order[index].position < pedal.position,
    );
    lengths.push(1 + Math.max(0, ...prefixLengths));
  }
  return order.length - Math.max(0, ...lengths);
}

function assertForChains(
  maxLength: number,
  assertChain: (chain: Pedal[]) => void,
) {
  const chains = fc.array(fc.constantFrom(...PEDAL_CATEGORIES), {
    maxLength,
    size: 'max',
  });
  fc.assert(
    fc.property(chains, categories => assertChain(createChain(categories))),
    { seed: 7, numRuns: 500 },
  );
}

describe('findOrderTips', () => {
  test.each<[PedalCategory[], string[]]>([
    [
      [
        'tuner',
        'compressor',
        'drive',
        'modulation',
        'delay',
        'reverb',
        'looper',
      ],
      [],
    ],
    [['reverb', 'delay'], []],
    [['drive', 'filter', 'pitch'], []],
    [['reverb', 'drive'], ['Reverb comes before drive']],
    [['drive', 'pitch', 'compressor'], ['Drive comes before compressor']],
    [['modulation', 'other', 'drive'], ['Modulation comes before drive']],
    [
      ['drive', 'delay', 'looper', 'tuner'],
      ['Drive, delay and looper come before tuner'],
    ],
    [
      ['looper', 'delay', 'other'],
      [
        'Looper comes before delay and another pedal',
        'Delay comes before another pedal',
      ],
    ],
  ])('for %j returns %j', (categories, expectedTitles) => {
    expect(
      findOrderTips(createChain(categories)).map(tip => tip.title),
    ).toEqual(expectedTitles);
  });

  test('gives the reason and names the pedal to move', () => {
    const [reverb, drive] = createChain(['reverb', 'drive']);
    expect(findOrderTips([{ ...reverb, name: 'Hall' }, drive])[0].text).toBe(
      'The drive will distort the reverb tail. Move Hall towards the end.',
    );
  });

  test('reports every misordered pair', () => {
    assertForChains(12, chain => {
      const tips = findOrderTips(chain);
      for (const [earlier, later] of findMisorderedPairs(chain)) {
        const titles = tips
          .filter(tip => [earlier.id, later.id].includes(tip.pedalId))
          .map(tip => tip.title);
        expect(titles.join('\n')).toMatch(
          new RegExp(`${earlier.category}.* before .*${later.category}`, 'i'),
        );
      }
    });
  });

  test('reports only pedals that belong to a misordered pair', () => {
    assertForChains(6, chain => {
      const misorderedIds = findMisorderedPairs(chain).flatMap(pair =>
        pair.map(pedal => pedal.id),
      );
      expect(misorderedIds).toEqual(
        expect.arrayContaining(findOrderTips(chain).map(tip => tip.pedalId)),
      );
    });
  });
});

describe('fixOrder', () => {
  test('leaves no misordered pair', () => {
    assertForChains(30, chain =>
      expect(findMisorderedPairs(fixOrder(chain))).toEqual([]),
    );
  });

  test('moves as few pedals as an exhaustive search', () => {
    assertForChains(8, chain =>
      expect(countMoves(fixOrder(chain))).toBe(
        Math.min(...listValidOrders(chain).map(countMoves)),
      ),
    );
  });

  test('keeps the pedals of each category, in their order', () => {
    function groupIds(chain: Pedal[]) {
      return PEDAL_CATEGORIES.map(category =>
        chain
          .filter(pedal => pedal.category === category)
          .map(pedal => pedal.id),
      );
    }
    assertForChains(30, chain =>
      expect(groupIds(fixOrder(chain))).toEqual(groupIds(chain)),
    );
  });
});
