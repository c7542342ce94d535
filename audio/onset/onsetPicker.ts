import { clamp } from '../statistics';
import { appendToWindow } from './slidingWindow';

// All lengths and radii are in frames.
const MIN_MERGE_RADIUS = 4;
/** Wide enough to merge the strings of a strum into one peak. */
const MAX_MERGE_RADIUS = 8;
const MERGE_RADIUS_PER_PULSE = 1 / 3;
const CENTROID_RADIUS = 4;

const LOOKAHEAD_LENGTH = 2 * MAX_MERGE_RADIUS;
const WINDOW_LENGTH = 2 * LOOKAHEAD_LENGTH + 1;
const CANDIDATE_INDEX = LOOKAHEAD_LENGTH;

/** Below the median, because in fast playing most frames belong to an attack. */
const BASELINE_QUANTILE = 0.4;
const THRESHOLD_BASELINE_RATIO = 1.7;
/** The least flux that an attack sums to over its frames. */
const MIN_ATTACK_FLUX_DB = 1.15;

// Damping a string also adds flux, but the power then falls below this ratio.
const MIN_SUSTAIN_RATIO = 0.25;
const POWER_BEFORE_INDEX = CANDIDATE_INDEX - 5;
const POWER_SPAN_LENGTH = 3;

export interface FluxPeak {
  /** Frames from the centroid of the peak to the newest frame. */
  ageFrames: number;
  /** The standard deviation about the centroid: small for a pluck, large for a strum. */
  widthFrames: number;
}

/** Finds onsets in a stream of spectral flux, `LOOKAHEAD_LENGTH` frames late. */
export class OnsetPicker {
  private readonly mergeRadius: number;
  private readonly flux = new Float64Array(WINDOW_LENGTH);
  private readonly power = new Float64Array(WINDOW_LENGTH);
  /** The smoothed flux within `mergeRadius` of the candidate. */
  private readonly smoothed: Float64Array;
  private frameCount = 0;

  /** `pulseFrames` is the shortest expected time between notes. */
  constructor(pulseFrames: number) {
    this.mergeRadius = clamp(
      Math.round(MERGE_RADIUS_PER_PULSE * pulseFrames),
      MIN_MERGE_RADIUS,
      MAX_MERGE_RADIUS,
    );
    this.smoothed = new Float64Array(2 * this.mergeRadius + 1);
  }

  push(fluxDb: number, power: number): FluxPeak | null {
    appendToWindow(this.flux, fluxDb);
    appendToWindow(this.power, power);
    appendToWindow(
      this.smoothed,
      this.smoothFlux(CANDIDATE_INDEX + this.mergeRadius),
    );
    this.frameCount++;

    if (!this.isLocalMaximum() || !this.isSustained()) {
      return null;
    }
    const baselineDb = this.computeBaselineDb();
    const thresholdDb =
      MIN_ATTACK_FLUX_DB / this.mergeRadius +
      THRESHOLD_BASELINE_RATIO * baselineDb;
    return this.smoothed[this.mergeRadius] > thresholdDb
      ? this.measurePeak(baselineDb)
      : null;
  }

  /** A triangular average around `centerIndex`. */
  private smoothFlux(centerIndex: number): number {
    const { flux, mergeRadius } = this;
    let sum = 0;
    for (let step = 1 - mergeRadius; step < mergeRadius; step++) {
      sum += flux[centerIndex + step] * (mergeRadius - Math.abs(step));
    }
    return sum / mergeRadius ** 2;
  }

  /** On a plateau, only the first frame counts. */
  private isLocalMaximum(): boolean {
    const { mergeRadius, smoothed } = this;
    const candidateDb = smoothed[mergeRadius];
    return smoothed.every((fluxDb, index) =>
      index < mergeRadius ? fluxDb < candidateDb : fluxDb <= candidateDb,
    );
  }

  private isSustained(): boolean {
    const findMaxPower = (startIndex: number) =>
      Math.max(
        ...this.power.subarray(startIndex, startIndex + POWER_SPAN_LENGTH),
      );
    const afterIndex =
      CANDIDATE_INDEX + this.mergeRadius + 1 - POWER_SPAN_LENGTH;
    return (
      findMaxPower(afterIndex) >=
      MIN_SUSTAIN_RATIO * findMaxPower(POWER_BEFORE_INDEX)
    );
  }

  private computeBaselineDb(): number {
    const sorted = this.flux.slice(-this.frameCount).sort();
    return sorted[Math.floor(BASELINE_QUANTILE * sorted.length)];
  }

  private measurePeak(baselineDb: number): FluxPeak | null {
    let weightSum = 0;
    let firstMoment = 0;
    let secondMoment = 0;
    for (let step = -CENTROID_RADIUS; step <= CENTROID_RADIUS; step++) {
      const weight =
        Math.max(0, this.flux[CANDIDATE_INDEX + step] - baselineDb) ** 2;
      weightSum += weight;
      firstMoment += weight * step;
      secondMoment += weight * step ** 2;
    }
    if (weightSum === 0) {
      return null;
    }
    const centroid = firstMoment / weightSum;
    const variance = secondMoment / weightSum - centroid ** 2;
    return {
      ageFrames: LOOKAHEAD_LENGTH - centroid,
      widthFrames: Math.sqrt(Math.max(0, variance)),
    };
  }
}
