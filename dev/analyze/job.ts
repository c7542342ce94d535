import { z } from 'zod';

/** The fields that every job has. A handler parses the fields of its own mode. */
export const jobSchema = z.looseObject({ mode: z.string(), file: z.string() });

export type Job = z.infer<typeof jobSchema>;
