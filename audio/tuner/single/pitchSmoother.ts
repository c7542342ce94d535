import { clamp, computeMean } from '../../statistics';
import type { PitchEstimate } from '../partials';

const FAST_FRAME_COUNT = 5;
const SLOW_FRAME_COUNT = 12;
const SLOPE = 2;
const TOL = 0.2;
const MAX_LAG_CENTS = 0.5;
const SETTLED_FRAME_COUNT = 5;
const SETTLED_RANGE_CENTS = 2;
const NOISE_DEVIATIONS = 1;

/** A slow average for steadiness, kept within reach of a fast one so that it follows a peg. */
export class PitchSmoother {
  private recentCents: number[] = [];

  addFrame({ cents, variance }: PitchEstimate): {
    cents: number;
    isSettled: boolean;
  } {
    const { recentCents } = this;
    if (recentCents.push(cents) > SLOW_FRAME_COUNT) {
      recentCents.shift();
    }
    const noiseCents = NOISE_DEVIATIONS * Math.sqrt(variance);
    const fastCents = computeMean(recentCents.slice(-FAST_FRAME_COUNT));
    const lagCents =
      MAX_LAG_CENTS +
      noiseCents +
      SLOPE * Math.abs(cents - (recentCents[recentCents.length - 2] ?? cents));
    const mid = clamp(
      computeMean(recentCents),
      fastCents - TOL - noiseCents,
      fastCents + TOL + noiseCents,
    );
    const latest = recentCents.slice(-SETTLED_FRAME_COUNT);
    return {
      cents: clamp(mid, cents - lagCents, cents + lagCents),
      isSettled:
        latest.length === SETTLED_FRAME_COUNT &&
        Math.max(...latest) - Math.min(...latest) <
          SETTLED_RANGE_CENTS + noiseCents,
    };
  }

  reset(): void {
    this.recentCents = [];
  }
}
