import type { PitchedClick } from './clickDetector';
import { findNearestIndex } from './findNearest';

/** The longest round trip, and the longest dropout. A bar at 300 BPM is longer. */
export const MAX_SHIFT_S = 0.75;
export const MATCH_TOLERANCE_S = 0.0025;
/** A guitar imitates about one click a second, so matches far apart prove nothing. */
const MAX_ALIGNMENT_SPAN = 4;

/** A detected click, identified as a scheduled one. */
export interface ClickMatch {
  /** In capture time. */
  readonly timeS: number;
  /** The capture time of timeline zero that this click implies. */
  readonly originS: number;
  readonly scheduledIndex: number;
}

/** Null unless `originS` puts `detected` on a scheduled click of its pitch. */
export function matchClick(
  detected: PitchedClick,
  scheduled: readonly PitchedClick[],
  originS: number,
): ClickMatch | null {
  const { timeS, frequencyHz } = detected;
  const scheduledIndex = findNearestIndex(scheduled, timeS - originS);
  const click = scheduled[scheduledIndex];
  const impliedOriginS = timeS - click.timeS;
  const isMatch =
    click.frequencyHz === frequencyHz &&
    Math.abs(impliedOriginS - originS) <= MATCH_TOLERANCE_S;
  return isMatch ? { timeS, originS: impliedOriginS, scheduledIndex } : null;
}

/**
 * Tries the last of `detected` as each scheduled click in range, and returns the
 * longest run of matches that ends there. The smallest shift wins a tie.
 */
export function findAlignment(
  detected: readonly PitchedClick[],
  scheduled: readonly PitchedClick[],
  previousOriginS: number,
): ClickMatch[] {
  const latestS = detected[detected.length - 1].timeS;
  let bestMatches: ClickMatch[] = [];
  let bestShiftS = Infinity;
  scheduled.forEach((click, endIndex) => {
    const originS = latestS - click.timeS;
    const shiftS = Math.abs(originS - previousOriginS);
    if (shiftS > MAX_SHIFT_S) {
      return;
    }
    const matches = detected
      .flatMap(candidate => matchClick(candidate, scheduled, originS) ?? [])
      .filter(match => endIndex - match.scheduledIndex < MAX_ALIGNMENT_SPAN);
    const extraMatchCount = matches.length - bestMatches.length;
    if (extraMatchCount > 0 || (extraMatchCount === 0 && shiftS < bestShiftS)) {
      bestMatches = matches;
      bestShiftS = shiftS;
    }
  });
  return bestMatches;
}
