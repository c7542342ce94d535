import { computeMedian } from '../statistics';
import {
  findAlignment,
  MATCH_TOLERANCE_S,
  matchClick,
  type ClickMatch,
} from './clickAlignment';
import type { PitchedClick } from './clickDetector';
import { findNearestIndex } from './findNearest';

/** Fewer clicks could line up by chance. */
const MIN_MATCH_COUNT = 3;
const MAX_UNMATCHED_COUNT = 16;
const SMOOTHING_COUNT = 3;
/** Next to a dropout, the origin is known only this close to a detected click. */
const MAX_MATCH_DISTANCE_S = 0.1;

function isNearMatch(timeS: number, match: ClickMatch): boolean {
  return Math.abs(timeS - match.timeS) <= MAX_MATCH_DISTANCE_S;
}

/**
 * Aligns the click timeline with the capture stream. The origin is the capture
 * time of timeline zero. It includes the round trip, changes slowly with clock
 * drift and jumps when a block is dropped.
 */
export class ClickTracker {
  /** Their origins are smoothed. */
  private readonly matches: ClickMatch[] = [];
  /** One match short of confirming a dropout, which can be all that a take's end allows. */
  private tentativeMatches: ClickMatch[] = [];
  private recentOriginsS: number[] = [];
  private unmatched: PitchedClick[] = [];

  /**
   * `scheduled` is in timeline time. `sentAtS` is the capture time at which the
   * first click is sent, which is the origin without the round trip.
   */
  constructor(
    private readonly scheduled: readonly PitchedClick[],
    private readonly sentAtS: number,
  ) {}

  /** The latest origin, or null until enough clicks have been detected. */
  get originS(): number | null {
    return this.matches[this.matches.length - 1]?.originS ?? null;
  }

  /** `detected` is in capture time. */
  addClick(detected: PitchedClick): void {
    const { originS, scheduled } = this;
    const match =
      originS === null ? null : matchClick(detected, scheduled, originS);
    if (match) {
      this.addMatch(match);
      return;
    }
    this.unmatched = [...this.unmatched, detected].slice(-MAX_UNMATCHED_COUNT);
    const alignment = findAlignment(
      this.unmatched,
      scheduled,
      originS ?? this.sentAtS,
    );
    if (alignment.length >= MIN_MATCH_COUNT) {
      this.recentOriginsS = [];
      alignment.forEach(aligned => this.addMatch(aligned));
    } else if (alignment.length === MIN_MATCH_COUNT - 1) {
      this.tentativeMatches = alignment;
    }
  }

  /** The origin at capture time `timeS`, or null if it is unknown there. */
  findOriginS(timeS: number): number | null {
    const { matches } = this;
    if (matches.length === 0) {
      return null;
    }
    const tentative = this.tentativeMatches.find(match =>
      isNearMatch(timeS, match),
    );
    if (tentative) {
      return tentative.originS;
    }
    const index = findNearestIndex(matches, timeS);
    const nearest = matches[index];
    const opposite =
      matches[timeS < nearest.timeS ? index - 1 : index + 1] ?? nearest;
    const hasDropout =
      Math.abs(opposite.originS - nearest.originS) > 2 * MATCH_TOLERANCE_S;
    return hasDropout && !isNearMatch(timeS, nearest) ? null : nearest.originS;
  }

  private addMatch(match: ClickMatch): void {
    this.recentOriginsS = [...this.recentOriginsS, match.originS].slice(
      -SMOOTHING_COUNT,
    );
    this.matches.push({
      ...match,
      originS: computeMedian(this.recentOriginsS),
    });
    this.tentativeMatches = [];
    this.unmatched = [];
  }
}
