import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './fields';
import { MAX_STRING_COUNT, MIN_STRING_COUNT } from './tuning';

export const instrumentSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(['guitar', 'bass', 'other']),
  /** Null unless `type` is `guitar`. */
  guitarKind: z.enum(['electric', 'steelString', 'classical']).nullable(),
  stringCount: z.int().min(MIN_STRING_COUNT).max(MAX_STRING_COUNT),
  tuningId: idSchema,
  createdAt: timestampSchema,
});

export type Instrument = z.infer<typeof instrumentSchema>;

const DESCRIPTIONS = {
  electric: 'electric guitar',
  steelString: 'acoustic guitar',
  classical: 'classical guitar',
  guitar: 'guitar',
  bass: 'bass',
  other: 'instrument',
};

/** Formats as "6-string electric guitar". */
export function describeInstrument({
  stringCount,
  guitarKind,
  type,
}: Instrument): string {
  return `${stringCount}-string ${DESCRIPTIONS[guitarKind ?? type]}`;
}
