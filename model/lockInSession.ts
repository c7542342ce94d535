import { z } from 'zod';
import type { TakeScore } from '../audio/lockIn/scoreOnsets';
import type { TakeSettings } from '../audio/lockIn/takePlan';
import { SUBDIVISIONS } from '../audio/rhythm/subdivision';
import { computeMean } from '../audio/statistics';
import { createId } from './createId';
import { idSchema, timestampSchema } from './fields';
import { bpmSchema } from './tempo';

/** A note this close to the click, or closer, is in the pocket. */
export const POCKET_MS = 30;

/** Half a beat at the slowest tempo. */
const MAX_OFFSET_MS = 1500;
const MAX_HIT_COUNT = 10_000;

const offsetSchema = z.number().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS);

export const lockInSessionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  bpm: bpmSchema,
  subdivision: z.enum(SUBDIVISIONS),
  hits: z.int().min(1).max(MAX_HIT_COUNT),
  inPocket: z.int().min(0).max(MAX_HIT_COUNT),
  /** Positive is behind the beat. */
  meanOffsetMs: offsetSchema,
  offsetsMs: z.array(offsetSchema).min(1).max(MAX_HIT_COUNT),
  ignoredCount: z.int().min(0),
});

export type LockInSession = z.infer<typeof lockInSessionSchema>;

export function isInPocket(offsetMs: number): boolean {
  return Math.abs(offsetMs) <= POCKET_MS;
}

/** Null for a take without hits, which has no score to keep. */
export function createLockInSession(
  { bpm, subdivision }: TakeSettings,
  { hits, ignoredCount }: TakeScore,
  startedAt: number,
): LockInSession | null {
  if (hits.length === 0) {
    return null;
  }
  const offsetsMs = hits.map(hit => hit.offsetMs);
  return {
    id: createId(),
    startedAt,
    bpm,
    subdivision,
    hits: offsetsMs.length,
    inPocket: offsetsMs.filter(isInPocket).length,
    meanOffsetMs: computeMean(offsetsMs),
    offsetsMs,
    ignoredCount,
  };
}

/** A whole percentage, which is 100 only if every note was in the pocket. */
export function computePocketPercent({
  hits,
  inPocket,
}: Pick<LockInSession, 'hits' | 'inPocket'>): number {
  return inPocket === hits
    ? 100
    : Math.min(99, Math.round((100 * inPocket) / hits));
}
