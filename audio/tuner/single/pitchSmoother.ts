import { clamp, computeMean } from '../../statistics';
import type { PitchEstimate } from '../partials';

const LONG_FRAME_COUNT = 30;
const MEDIUM_FRAME_COUNT = 10;
const SHORT_FRAME_COUNT = 5;
// The long mean may correct the medium one only by its noise, which is this much of one frame's.
const MEDIUM_NOISE_RATIO = 0.15;
// How far the medium mean may trail the short one, and the result the latest frame.
const MAX_LAG_CENTS = 0.5;
// Under vibrato or beats the latest frame is the worse guide, so movement allows more lag.
const LAG_PER_MOVEMENT = 3;
const SETTLED_RANGE_CENTS = 2;

function clampAround(value: number, center: number, radius: number): number {
  return clamp(value, center - radius, center + radius);
}

/** A long mean for steadiness, kept within reach of the latest frames so that it follows a peg. */
export class PitchSmoother {
  private recentCents: number[] = [];

  addFrame({ cents, variance }: PitchEstimate): {
    cents: number;
    isSettled: boolean;
  } {
    const { recentCents } = this;
    const movementCents = Math.abs(
      cents - (recentCents[recentCents.length - 1] ?? cents),
    );
    if (recentCents.push(cents) > LONG_FRAME_COUNT) {
      recentCents.shift();
    }
    const latestCents = recentCents.slice(-SHORT_FRAME_COUNT);
    const noiseCents = Math.sqrt(variance);
    const denoisedCents = clampAround(
      computeMean(recentCents),
      computeMean(recentCents.slice(-MEDIUM_FRAME_COUNT)),
      MEDIUM_NOISE_RATIO * noiseCents,
    );
    const meanCents = clampAround(
      denoisedCents,
      computeMean(latestCents),
      MAX_LAG_CENTS + noiseCents,
    );
    const rangeCents = Math.max(...latestCents) - Math.min(...latestCents);
    return {
      cents: clampAround(
        meanCents,
        cents,
        MAX_LAG_CENTS + LAG_PER_MOVEMENT * movementCents,
      ),
      isSettled:
        latestCents.length === SHORT_FRAME_COUNT &&
        rangeCents < SETTLED_RANGE_CENTS + noiseCents,
    };
  }

  reset(): void {
    this.recentCents = [];
  }
}
