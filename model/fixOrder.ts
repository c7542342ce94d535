import { clamp } from '../audio/statistics';
import type { Pedal, PedalCategory } from './pedal';

type RankRange = [min: number, max: number];

interface Assignment {
  ranks: number[];
  moveCount: number;
}

const RANK_COUNT = 6;
const ANY_MIDDLE_RANK: RankRange = [1, 3];

/**
 * A chain satisfies the order rules exactly when each pedal can take a rank
 * from its range so that the ranks never decrease.
 */
function getRankRanges(hasDrive: boolean): Record<PedalCategory, RankRange> {
  return {
    tuner: [0, 0],
    filter: ANY_MIDDLE_RANK,
    pitch: ANY_MIDDLE_RANK,
    other: ANY_MIDDLE_RANK,
    // Compressor and modulation are constrained only relative to a drive.
    compressor: hasDrive ? [1, 1] : ANY_MIDDLE_RANK,
    drive: [2, 2],
    modulation: hasDrive ? [3, 3] : ANY_MIDDLE_RANK,
    delay: [4, 4],
    reverb: [4, 4],
    looper: [5, 5],
  };
}

function findFewestMoves(assignments: Assignment[]): Assignment {
  return assignments.reduce((best, assignment) =>
    assignment.moveCount < best.moveCount ? assignment : best,
  );
}

/**
 * A longest non-decreasing subsequence over ranges, by dynamic programming.
 * `assignments[rank]` is the best assignment whose unmoved pedals do not exceed `rank`.
 */
function assignRanks(ranges: RankRange[]): number[] {
  let assignments = Array<Assignment>(RANK_COUNT).fill({
    ranks: [],
    moveCount: 0,
  });
  for (const [min, max] of ranges) {
    assignments = assignments.map((_, rank, previous) => {
      const prefix = findFewestMoves(previous.slice(0, rank + 1));
      const assignedRank = clamp(rank, min, max);
      return {
        ranks: [...prefix.ranks, assignedRank],
        moveCount: prefix.moveCount + (assignedRank === rank ? 0 : 1),
      };
    });
  }
  return findFewestMoves(assignments).ranks;
}

/**
 * Returns a chain that satisfies the order rules and moves the fewest pedals.
 * Pedals of one category keep their relative order.
 */
export function fixOrder<Item extends Pick<Pedal, 'category'>>(
  pedals: readonly Item[],
): Item[] {
  const ranges = getRankRanges(
    pedals.some(pedal => pedal.category === 'drive'),
  );
  const ranks = assignRanks(pedals.map(pedal => ranges[pedal.category]));
  return [...pedals.keys()]
    .sort((first, second) => ranks[first] - ranks[second] || first - second)
    .map(index => pedals[index]);
}
