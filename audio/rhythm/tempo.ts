import { clamp } from '../statistics';

export const MIN_BPM = 20;
export const MAX_BPM = 300;

export function clampBpm(bpm: number): number {
  return clamp(bpm, MIN_BPM, MAX_BPM);
}
