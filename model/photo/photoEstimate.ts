import { roundTo } from '../../text/formatNumber';
import { LENGTH_DECIMALS, type LengthRange } from '../length';
import type { Point } from './viewport';

export const ESTIMATE_RANGE_MM: LengthRange = { min: 0.5, max: 6 };

const MIN_MARK_DISTANCE_PX = 1;

export type MarkName = 'fretTop' | 'stringBottom' | 'coinTop' | 'coinBottom';

/** In image pixels. A mark that has not been placed is absent. */
export type Marks = Partial<Record<MarkName, Point>>;

export function listRequiredMarks(isCoinElsewhere: boolean): MarkName[] {
  const markNames: MarkName[] = ['fretTop', 'stringBottom', 'coinTop'];
  return isCoinElsewhere ? [...markNames, 'coinBottom'] : markNames;
}

interface EstimateInput {
  marks: Marks;
  /** If false, the coin stands on the fret, so `fretTop` is also the coin's bottom edge. */
  isCoinElsewhere: boolean;
  referenceMm: number | null;
}

export type ActionEstimate =
  | {
      status: 'missingMarks' | 'coincidentMarks' | 'missingReference';
      actionMm: null;
    }
  | { status: 'outOfRange' | 'valid'; actionMm: number };

function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Uses a ratio of distances, which is invariant under rotation, scaling and translation. */
export function estimateAction({
  marks,
  isCoinElsewhere,
  referenceMm,
}: EstimateInput): ActionEstimate {
  const { fretTop, stringBottom, coinTop } = marks;
  const coinBottom = isCoinElsewhere ? marks.coinBottom : fretTop;
  if (!fretTop || !stringBottom || !coinTop || !coinBottom) {
    return { status: 'missingMarks', actionMm: null };
  }
  const actionPx = computeDistance(fretTop, stringBottom);
  const referencePx = computeDistance(coinBottom, coinTop);
  const minDistancePx = Math.min(
    actionPx,
    referencePx,
    computeDistance(fretTop, coinTop),
    computeDistance(stringBottom, coinTop),
  );
  if (minDistancePx < MIN_MARK_DISTANCE_PX) {
    return { status: 'coincidentMarks', actionMm: null };
  }
  if (referenceMm === null || referenceMm <= 0) {
    return { status: 'missingReference', actionMm: null };
  }
  const actionMm = roundTo(
    (referenceMm * actionPx) / referencePx,
    LENGTH_DECIMALS,
  );
  const isInRange =
    actionMm >= ESTIMATE_RANGE_MM.min && actionMm <= ESTIMATE_RANGE_MM.max;
  return { status: isInRange ? 'valid' : 'outOfRange', actionMm };
}
