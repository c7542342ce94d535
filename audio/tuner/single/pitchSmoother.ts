import { computeMean } from '../../statistics';
import { combinePartials, type PartialPitch } from '../partials';

const MAX_AVERAGED_COUNT = 12;
const SETTLED_COUNT = 5;
const MIN_CHANGE_CENTS = 2;
const MIN_CHANGE_DEVIATIONS = 4;

/** Averages the pitch while it is steady, and starts afresh when it moves. */
export class PitchSmoother {
  private recentCents: number[] = [];

  /** Adds one frame and returns the smoothed pitch in cents. */
  addFrame(partials: readonly PartialPitch[]): number {
    const { cents, variance } = combinePartials(partials);
    const threshold = Math.max(
      MIN_CHANGE_CENTS,
      MIN_CHANGE_DEVIATIONS * Math.sqrt(variance),
    );
    if (Math.abs(cents - computeMean(this.recentCents)) > threshold) {
      this.reset();
    }
    if (this.recentCents.push(cents) > MAX_AVERAGED_COUNT) {
      this.recentCents.shift();
    }
    return computeMean(this.recentCents);
  }

  isSettled(): boolean {
    return this.recentCents.length >= SETTLED_COUNT;
  }

  reset(): void {
    this.recentCents = [];
  }
}
