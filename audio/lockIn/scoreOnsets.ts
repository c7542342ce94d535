import { findNearestIndex } from './findNearest';
import type { Grid } from './takePlan';

/** A second onset this soon, at the same grid time, belongs to the same slow strum. */
const MAX_STRUM_MS = 150;

export interface Hit {
  /** Counted from the end of the count-in. */
  readonly gridIndex: number;
  /** Whole milliseconds, as displayed. Positive is behind the click. */
  readonly offsetMs: number;
}

export interface TakeScore {
  readonly hits: readonly Hit[];
  /** Onsets too far from the grid, or that could not be timed. */
  readonly ignoredCount: number;
}

/**
 * `timesS` are ascending timeline times; null is an onset whose delay is
 * unknown. Onsets in the count-in or after the last bar are left out.
 */
export function scoreOnsets(
  timesS: readonly (number | null)[],
  grid: Grid,
): TakeScore {
  const hits: Hit[] = [];
  let ignoredCount = 0;
  for (const timeS of timesS) {
    const hit = timeS === null ? null : matchGrid(timeS, grid);
    if (hit) {
      if (!isSameStrum(hits[hits.length - 1], hit)) {
        hits.push(hit);
      }
    } else if (timeS === null || (timeS >= grid.startS && timeS < grid.endS)) {
      ignoredCount++;
    }
  }
  return { hits, ignoredCount };
}

function matchGrid(timeS: number, { clicks, pulseS }: Grid): Hit | null {
  if (clicks.length === 0) {
    return null;
  }
  const gridIndex = findNearestIndex(clicks, timeS);
  const offsetS = timeS - clicks[gridIndex].timeS;
  return Math.abs(offsetS) <= pulseS / 2
    ? { gridIndex, offsetMs: Math.round(offsetS * 1000) }
    : null;
}

function isSameStrum(previous: Hit | undefined, hit: Hit): boolean {
  return (
    previous?.gridIndex === hit.gridIndex &&
    hit.offsetMs - previous.offsetMs <= MAX_STRUM_MS
  );
}
