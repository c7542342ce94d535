import { z } from 'zod';
import { isValidNote } from '../theory/notes';
import { idSchema, nameSchema } from './fields';

export const MIN_STRING_COUNT = 4;
export const MAX_STRING_COUNT = 12;

/** Open-string notes such as "E2", in physical order from the bass side. */
export const notesSchema = z
  .array(z.string().refine(isValidNote))
  .min(MIN_STRING_COUNT)
  .max(MAX_STRING_COUNT);

/** Only custom tunings are stored. Built-in tunings ship with the app. */
export const customTuningSchema = z.object({
  id: idSchema,
  name: nameSchema,
  notes: notesSchema,
  hasPairedCourses: z.boolean(),
  shortString: z
    .object({ stringIndex: z.int().min(0), startFret: z.int().min(1).max(12) })
    .nullable(),
  isFretless: z.boolean(),
});

export type CustomTuning = z.infer<typeof customTuningSchema>;

export interface Tuning extends CustomTuning {
  family: string;
  builtIn: boolean;
}
