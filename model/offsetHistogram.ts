import { clamp } from '../audio/statistics';
import { isInPocket } from './lockInSession';

/** Offsets are drawn up to this far from the click. */
export const OFFSET_RANGE_MS = 90;

const BIN_WIDTH_MS = 10;
const BINS_PER_SIDE = OFFSET_RANGE_MS / BIN_WIDTH_MS;

interface HistogramBin {
  count: number;
  isInPocket: boolean;
}

// A bin includes its outer edge, so that both edges of the pocket fall inside it.
function findBinIndex(offsetMs: number): number {
  const distance = clamp(
    Math.ceil(Math.abs(offsetMs) / BIN_WIDTH_MS),
    1,
    BINS_PER_SIDE,
  );
  return offsetMs < 0 ? BINS_PER_SIDE - distance : BINS_PER_SIDE + distance - 1;
}

/** Bins from ahead to behind. The two outermost also count offsets beyond the range. */
export function computeOffsetHistogram(
  offsetsMs: readonly number[],
): HistogramBin[] {
  const bins = Array.from({ length: 2 * BINS_PER_SIDE }, (_, index) => {
    const centerMs = (index + 0.5) * BIN_WIDTH_MS - OFFSET_RANGE_MS;
    return { count: 0, isInPocket: isInPocket(centerMs) };
  });
  for (const offsetMs of offsetsMs) {
    bins[findBinIndex(offsetMs)].count++;
  }
  return bins;
}
