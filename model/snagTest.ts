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
