import { z } from 'zod';
import { NO_VALUE } from '../text/formatNumber';
import {
  createNumberSchema,
  idSchema,
  mediaFileNameSchema,
  timestampSchema,
} from './fields';
import { createLengthSpec, formatLength, type LengthUnit } from './length';

export const SETUP_METRICS = [
  'actionLowMm',
  'actionHighMm',
  'reliefMm',
] as const;

export type SetupMetric = (typeof SETUP_METRICS)[number];

export const METRIC_LABELS: Record<SetupMetric, string> = {
  actionLowMm: 'Low string action',
  actionHighMm: 'High string action',
  reliefMm: 'Relief',
};

export function createMetricSpec(lengthUnit: LengthUnit) {
  return createLengthSpec({ min: 0, max: 10 }, lengthUnit);
}

export function hasAnyMetric(values: Record<SetupMetric, number | null>) {
  return SETUP_METRICS.some(metric => values[metric] !== null);
}

/** Null means not measured, which is distinct from 0. */
const metricSchema = createNumberSchema(createMetricSpec('mm')).nullable();

export const setupBaselineSchema = z
  .object({
    id: idSchema,
    instrumentId: idSchema,
    measuredAt: timestampSchema,
    actionLowMm: metricSchema,
    actionHighMm: metricSchema,
    reliefMm: metricSchema,
    source: z.enum(['manual', 'photo']),
    /** Relative to the media directory, whose absolute path can change with an app update. */
    photoFileName: mediaFileNameSchema.nullable(),
  })
  .refine(
    hasAnyMetric,
    'one of actionLowMm, actionHighMm and reliefMm must be a number',
  );

export type SetupBaseline = z.infer<typeof setupBaselineSchema>;

export const SHORT_METRIC_LABELS: Record<SetupMetric, string> = {
  actionLowMm: 'Low string',
  actionHighMm: 'High string',
  reliefMm: 'Relief',
};

/** Formats as "Action 2.40 mm / — · Relief 0.25 mm". */
export function formatBaselineValues(
  baseline: SetupBaseline,
  lengthUnit: LengthUnit,
): string {
  const [actionLow, actionHigh, relief] = SETUP_METRICS.map(metric => {
    const valueMm = baseline[metric];
    return valueMm === null ? NO_VALUE : formatLength(valueMm, lengthUnit);
  });
  return `Action ${actionLow} / ${actionHigh} · Relief ${relief}`;
}
