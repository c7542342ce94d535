import { SingleTuner } from './tuner/singleTuner';

// A plucked string starts sharp and falls, so notes are comparable only at the same age.
const SAMPLE_AGE_SECONDS = 0.7;
const MAX_SAMPLE_AGE_SECONDS = 1;

export interface PluckSample {
  /** Null if the note died early or had not settled by the sampling age. */
  frequencyHz: number | null;
}

/**
 * Takes one settled pitch from each pluck. It measures the first partial, because
 * fretting increases a string's inharmonicity and so sharpens the higher ones.
 */
export class PluckSampler {
  private readonly tuner: SingleTuner;
  private sampledPluckCount = 0;

  constructor(sampleRateHz: number) {
    this.tuner = new SingleTuner(sampleRateHz);
  }

  /** Returns a sample once per pluck, and null for every other block. */
  push(block: Float32Array): PluckSample | null {
    const reading = this.tuner.push(block);
    if (reading === null || reading.pluckCount === this.sampledPluckCount) {
      return null;
    }
    const { isLive, isSettled, ageSeconds } = reading;
    const hasExpired = !isLive || ageSeconds > MAX_SAMPLE_AGE_SECONDS;
    const isReady = isSettled && ageSeconds >= SAMPLE_AGE_SECONDS;
    if (!hasExpired && !isReady) {
      return null;
    }
    this.sampledPluckCount = reading.pluckCount;
    return {
      frequencyHz: hasExpired ? null : this.tuner.measureFirstPartialHz(),
    };
  }
}
