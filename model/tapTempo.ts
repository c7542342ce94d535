import { clampBpm, MIN_BPM } from '../audio/rhythm/tempo';
import { computeMean, computeMedian } from '../audio/statistics';

const MS_PER_MINUTE = 60_000;
const MAX_TAP_COUNT = 9;
/** How far an interval may be from the expected one, as a fraction of it. */
const INTERVAL_TOLERANCE = 0.2;
const MAX_INTERVAL_MS = (MS_PER_MINUTE / MIN_BPM) * (1 + INTERVAL_TOLERANCE);
/** Longer than one missed tap, which is two intervals. */
const PAUSE_INTERVAL_COUNT = 2.5;

function listIntervals(tapTimesMs: readonly number[]): number[] {
  return tapTimesMs.slice(1).map((timeMs, index) => timeMs - tapTimesMs[index]);
}

function isWithinTolerance(intervalMs: number, expectedMs: number): boolean {
  return Math.abs(intervalMs - expectedMs) <= expectedMs * INTERVAL_TOLERANCE;
}

/** The interval that the most intervals agree with; the earliest wins a tie. */
function findDominantInterval(intervalsMs: number[]): number {
  const clusters = intervalsMs.map(expectedMs =>
    intervalsMs.filter(intervalMs => isWithinTolerance(intervalMs, expectedMs)),
  );
  return computeMedian(
    clusters.reduce((largest, cluster) =>
      cluster.length > largest.length ? cluster : largest,
    ),
  );
}

/** Drops each tap whose successor is nearer to one beat after the last kept tap. */
function removeExtraTaps(tapTimesMs: readonly number[], beatMs: number) {
  const keptTimesMs = [tapTimesMs[0]];
  for (let index = 1; index < tapTimesMs.length; index++) {
    const expectedMs = keptTimesMs[keptTimesMs.length - 1] + beatMs;
    const [timeMs, nextTimeMs = Infinity] = tapTimesMs.slice(index);
    if (Math.abs(timeMs - expectedMs) <= Math.abs(nextTimeMs - expectedMs)) {
      keptTimesMs.push(timeMs);
    }
  }
  return keptTimesMs;
}

/** Appends a tap. A pause starts a new series. */
export function appendTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): readonly number[] {
  const gapMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  const intervalsMs = listIntervals(tapTimesMs);
  const pauseMs =
    intervalsMs.length > 0
      ? findDominantInterval(intervalsMs) * PAUSE_INTERVAL_COUNT
      : Infinity;
  if (gapMs < 0 || gapMs > Math.min(pauseMs, MAX_INTERVAL_MS)) {
    return [timeMs];
  }
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** The tempo of the regular taps, or null before the second tap. */
export function computeTapBpm(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < 2) {
    return null;
  }
  const beatMs = findDominantInterval(listIntervals(tapTimesMs));
  const regularIntervalsMs = listIntervals(
    removeExtraTaps(tapTimesMs, beatMs),
  ).filter(intervalMs => isWithinTolerance(intervalMs, beatMs));
  const meanMs =
    regularIntervalsMs.length > 0 ? computeMean(regularIntervalsMs) : beatMs;
  return clampBpm(Math.round(MS_PER_MINUTE / meanMs));
}
