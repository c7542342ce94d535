import { z } from 'zod';
import { defineUnit, type NumberSpec } from '../text/units';
import {
  createInputSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './fields';
import { normalizePlace } from './place';
import { TEMPERATURE_SPECS, type TemperatureUnit } from './temperature';

export const HUMIDITY_SPEC: NumberSpec = {
  min: 0,
  max: 100,
  decimals: 1,
  unit: defineUnit('%', {
    aliases: ['%rh', 'rh', 'percent'],
    displayDecimals: 1,
  }),
};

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
    humidityPct: createNumberSchema(HUMIDITY_SPEC),
    tempC: createNumberSchema(TEMPERATURE_SPECS.celsius),
    place: nameSchema,
    flag: climateFlagSchema,
  })
  .refine(
    ({ humidityPct, flag }) => flag === classifyHumidity(humidityPct),
    'flag must match humidityPct',
  );

export type ClimateReading = z.infer<typeof climateReadingSchema>;

export function createClimateReading(
  fields: Omit<ClimateReading, 'flag'>,
): ClimateReading {
  return { ...fields, flag: classifyHumidity(fields.humidityPct) };
}

export function createClimateDraftSchema(tempUnit: TemperatureUnit) {
  return z.object({
    humidityPct: createInputSchema(HUMIDITY_SPEC),
    tempC: createInputSchema(TEMPERATURE_SPECS[tempUnit]),
    takenAt: z.int().min(0, 'Choose a date after 1970.'),
    place: z.string().transform(normalizePlace).pipe(nameSchema),
  });
}
