import { z } from 'zod';
import { roundTo } from '../text/formatNumber';
import { MAX_STRING_COUNT } from './tuning';

export const TOLERANCE_CENTS = 3;
const MAX_NEAR_CENTS = 15;
// A locked string can be more than an octave from its target.
export const MAX_OFFSET_CENTS = 2400;

/** One offset per string, in the order of the tuning's notes; null if not measured. */
export type CentsPerString = readonly (number | null)[];

export const centsPerStringSchema = z
  .array(z.number().min(-MAX_OFFSET_CENTS).max(MAX_OFFSET_CENTS).nullable())
  .max(MAX_STRING_COUNT);

/** Offsets are stored and judged at the finest precision that is displayed. */
export function roundCents(cents: number): number {
  return roundTo(cents, 1);
}

export function isInTune(cents: number): boolean {
  return Math.abs(roundCents(cents)) <= TOLERANCE_CENTS;
}

export function classifyOffset(cents: number): 'inTune' | 'near' | 'far' {
  if (isInTune(cents)) {
    return 'inTune';
  }
  return Math.abs(cents) <= MAX_NEAR_CENTS ? 'near' : 'far';
}

/** Rounds to whole cents, but keeps the tenth of a value such as 3.4, which would appear in tune. */
export function roundMeterCents(cents: number): number {
  const wholeCents = roundTo(cents, 0);
  return isInTune(wholeCents) === isInTune(cents)
    ? wholeCents
    : roundCents(cents);
}
