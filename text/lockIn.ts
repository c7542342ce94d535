import type { DelaySource } from '../audio/lockIn/take';
import { TAKE_METER } from '../audio/lockIn/takePlan';
import type { Subdivision } from '../audio/rhythm/subdivision';
import { formatCount, roundTo } from './formatNumber';
import { formatSubdivision } from './subdivision';

export const DELAY_SOURCE_LABELS: Record<DelaySource, string> = {
  click: 'Timed against the click heard in the room',
  calibration: 'Timed with your headphone calibration',
  stated: 'Timed with the delay that your input reports',
};

/** The side of the beat that `offsetMs` is on, once rounded to one decimal. */
export function formatOffsetDirection(offsetMs: number): string {
  if (roundTo(offsetMs, 1) === 0) {
    return 'on the beat';
  }
  return offsetMs > 0 ? 'behind the beat' : 'ahead of the beat';
}

export function formatPocketCount(
  inPocketCount: number,
  hitCount: number,
): string {
  return `${inPocketCount} of ${formatCount(hitCount, 'note')} in the pocket`;
}

export function formatIgnoredCount(ignoredCount: number): string {
  return ignoredCount === 0
    ? 'No notes ignored'
    : `${formatCount(ignoredCount, 'note')} ignored: too far from any click`;
}

export function formatTakeSubdivision(subdivision: Subdivision): string {
  return formatSubdivision(subdivision, TAKE_METER);
}
