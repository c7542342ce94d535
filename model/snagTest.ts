import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const MAX_FRET_COUNT = 24;

const fretNumbersSchema = z
  .array(z.int().min(1).max(MAX_FRET_COUNT))
  .max(MAX_FRET_COUNT);

export const snagTestSchema = z.object({
  id: idSchema,
  instrumentId: idSchema,
  takenAt: timestampSchema,
  /** The bass side. */
  snagFrets: fretNumbersSchema,
  snagFretsTreble: fretNumbersSchema,
});

export type SnagTest = z.infer<typeof snagTestSchema>;

export const snagsSchema = snagTestSchema.pick({
  snagFrets: true,
  snagFretsTreble: true,
});

export type Snags = z.infer<typeof snagsSchema>;

export const NECK_SIDES = [
  { key: 'snagFrets', label: 'Bass side' },
  { key: 'snagFretsTreble', label: 'Treble side' },
] as const;

/** Adds or removes `fret`. The result is in ascending order. */
export function toggleFret(frets: readonly number[], fret: number): number[] {
  return frets.includes(fret)
    ? frets.filter(other => other !== fret)
    : [...frets, fret].sort((a, b) => a - b);
}
