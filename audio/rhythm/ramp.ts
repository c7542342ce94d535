import { clampBpm } from './tempo';

export interface Ramp {
  readonly startBpm: number;
  readonly endBpm: number;
  /** Size of each change; the direction is from `startBpm` to `endBpm`. */
  readonly stepBpm: number;
  readonly barsPerStep: number;
}

/** The tempo after `elapsedBarCount` complete bars. It stops on `endBpm` and holds. */
export function computeRampBpm(ramp: Ramp, elapsedBarCount: number): number {
  const { startBpm, endBpm, stepBpm, barsPerStep } = ramp;
  if (stepBpm <= 0 || barsPerStep <= 0) {
    throw new RangeError(
      `stepBpm (${stepBpm}) and barsPerStep (${barsPerStep}) must be positive`,
    );
  }
  const changeBpm = Math.floor(elapsedBarCount / barsPerStep) * stepBpm;
  return clampBpm(
    endBpm >= startBpm
      ? Math.min(endBpm, startBpm + changeBpm)
      : Math.max(endBpm, startBpm - changeBpm),
  );
}
