import { isInPocket } from '../../../model/lockInSession';
import type { ColorName } from '../../../theme';

export const GOOD_POCKET_PERCENT = 75;

export function getHitColor(offsetMs: number): ColorName {
  return isInPocket(offsetMs) ? 'good' : 'caution';
}

export function getScoreColor(pocketPercent: number): ColorName {
  return pocketPercent >= GOOD_POCKET_PERCENT ? 'good' : 'caution';
}
