import { z } from 'zod';
import { parseNumber } from '../../text/parseNumber';
import {
  createBaselineFormValues,
  createMetricFieldsSchema,
} from '../baselineForm';
import { createLengthSpec, type LengthUnit } from '../length';
import {
  estimateAction,
  type ActionEstimate,
  type Marks,
} from './photoEstimate';

export const ACTION_METRICS = ['actionLowMm', 'actionHighMm'] as const;

export const COMMON_COINS = [
  { name: 'US quarter', diameterMm: 24.26 },
  { name: 'US cent', diameterMm: 19.05 },
  { name: 'UK 10p', diameterMm: 24.5 },
  { name: '€1', diameterMm: 23.25 },
  { name: '€2', diameterMm: 25.75 },
  { name: '¥100', diameterMm: 22.6 },
];

export function createDiameterSpec(lengthUnit: LengthUnit) {
  return createLengthSpec({ min: 0.01, max: 100 }, lengthUnit);
}

export type PhotoFormValues = ReturnType<typeof createBaselineFormValues> & {
  marks: Marks;
  isCoinElsewhere: boolean;
  coinDiameter: string;
  measuredMetric: (typeof ACTION_METRICS)[number];
};

/**
 * Ignores the text of the measured metric, whose field is hidden.
 * `estimateFromForm` validates the marks and the diameter on every change.
 */
export function createPhotoFormSchema(lengthUnit: LengthUnit) {
  return z.preprocess(
    (values: PhotoFormValues) => ({ ...values, [values.measuredMetric]: '' }),
    createMetricFieldsSchema(lengthUnit),
  );
}

export function createPhotoFormValues(lengthUnit: LengthUnit): PhotoFormValues {
  return {
    ...createBaselineFormValues(null, lengthUnit),
    marks: {},
    isCoinElsewhere: false,
    coinDiameter: '',
    measuredMetric: 'actionLowMm',
  };
}

export function estimateFromForm(
  { marks, isCoinElsewhere, coinDiameter }: PhotoFormValues,
  lengthUnit: LengthUnit,
): ActionEstimate {
  const diameter = parseNumber(coinDiameter, createDiameterSpec(lengthUnit));
  const referenceMm = diameter.status === 'valid' ? diameter.value : null;
  return estimateAction({ marks, isCoinElsewhere, referenceMm });
}
