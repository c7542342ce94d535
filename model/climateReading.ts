import { z } from 'zod';
import { idSchema, MAX_NAME_LENGTH, timestampSchema } from './fields';

/** Both bounds are stable. */
export const STABLE_HUMIDITY_PCT = { min: 40, max: 55 };

const climateFlagSchema = z.enum(['dry', 'stable', 'humid']);

export type ClimateFlag = z.infer<typeof climateFlagSchema>;

export function classifyHumidity(humidityPct: number): ClimateFlag {
  if (humidityPct < STABLE_HUMIDITY_PCT.min) {
    return 'dry';
  }
  return humidityPct > STABLE_HUMIDITY_PCT.max ? 'humid' : 'stable';
}

export const climateReadingSchema = z
  .object({
    id: idSchema,
    takenAt: timestampSchema,
    humidityPct: z.number().min(0).max(100),
    tempC: z.number().min(-20).max(50),
    place: z.string().max(MAX_NAME_LENGTH),
    flag: climateFlagSchema,
  })
  .refine(
    ({ humidityPct, flag }) => flag === classifyHumidity(humidityPct),
    'flag must match humidityPct',
  );

export type ClimateReading = z.infer<typeof climateReadingSchema>;
