import { z } from 'zod';
import { formatNumberInput } from '../text/formatNumber';
import { createOptionalInputSchema, timestampSchema } from './fields';
import type { LengthUnit } from './length';
import {
  createMetricSpec,
  hasAnyMetric,
  type SetupBaseline,
} from './setupBaseline';

/** The fields shared by manual entry and the photo estimate. A blank field parses to null. */
export function createMetricFieldsSchema(lengthUnit: LengthUnit) {
  const metricSchema = createOptionalInputSchema(createMetricSpec(lengthUnit));
  return z.object({
    actionLowMm: metricSchema,
    actionHighMm: metricSchema,
    reliefMm: metricSchema,
    measuredAt: timestampSchema,
  });
}

export type BaselineForm = z.output<
  ReturnType<typeof createMetricFieldsSchema>
>;

export function createBaselineFormSchema(lengthUnit: LengthUnit) {
  return createMetricFieldsSchema(lengthUnit).refine(hasAnyMetric, {
    path: ['actionLowMm'],
    error: 'Enter at least one of the three measurements.',
  });
}

export function createBaselineFormValues(
  baseline: SetupBaseline | null,
  lengthUnit: LengthUnit,
) {
  const { unit } = createMetricSpec(lengthUnit);
  return {
    actionLowMm: formatNumberInput(baseline?.actionLowMm ?? null, unit),
    actionHighMm: formatNumberInput(baseline?.actionHighMm ?? null, unit),
    reliefMm: formatNumberInput(baseline?.reliefMm ?? null, unit),
    measuredAt: baseline?.measuredAt ?? Date.now(),
  };
}
