import { z } from 'zod';
import { computeMean } from '../audio/statistics';
import {
  centsPerStringSchema,
  MAX_OFFSET_CENTS,
  roundCents,
  type CentsPerString,
} from './cents';
import {
  createMeasurement,
  measurementFields,
  type MeasurementSetup,
} from './measurement';
import { capoFretSchema } from './settings';

export const tuningReadingSchema = z
  .object({
    ...measurementFields,
    capoFret: capoFretSchema,
    centsPerString: centsPerStringSchema,
    meanAbsCents: z.number().min(0).max(MAX_OFFSET_CENTS),
  })
  .refine(
    ({ notes, centsPerString }) => centsPerString.length === notes.length,
    'centsPerString must have one entry per note',
  );

export type TuningReading = z.infer<typeof tuningReadingSchema>;

export function createTuningReading(
  setup: MeasurementSetup & { capoFret: number },
  measuredCents: CentsPerString,
): Omit<TuningReading, 'instrumentId'> {
  const centsPerString = measuredCents.map(cents =>
    cents === null ? null : roundCents(cents),
  );
  const heardCents = centsPerString.filter(cents => cents !== null);
  if (heardCents.length === 0) {
    throw new RangeError('measuredCents must contain at least one number');
  }
  return {
    ...createMeasurement(setup),
    capoFret: setup.capoFret,
    centsPerString,
    meanAbsCents: computeMean(heardCents.map(Math.abs)),
  };
}
