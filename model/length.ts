import { formatNumber, formatSigned, roundTo } from '../text/formatNumber';
import { defineUnit, type NumberSpec, type Unit } from '../text/units';
import type { Settings } from './settings';

export type LengthUnit = Settings['lengthUnit'];

/** In millimeters. */
export interface LengthRange {
  min: number;
  max: number;
}

export const LENGTH_DECIMALS = 2;

const UNITS: Record<LengthUnit, Unit> = {
  mm: defineUnit('mm', {
    aliases: ['millimetre', 'millimetres', 'millimeter', 'millimeters'],
    displayDecimals: LENGTH_DECIMALS,
  }),
  inch: defineUnit('in', {
    aliases: ['"', '”', '“', '″', "''", '’’', 'inch', 'inches'],
    // Four decimals convert back to the same hundredth of a millimeter.
    displayDecimals: 4,
    scale: 25.4,
  }),
};

const THOUSANDTH_INCH = defineUnit('thou', { scale: 0.0254 });

/** Feeler gauges are marked in hundredths of a millimeter or thousandths of an inch. */
const READOUT_DECIMALS: Record<LengthUnit, number> = { mm: 2, inch: 3 };

/** A length stored in millimeters that can be typed in either unit. */
export function createLengthSpec(
  rangeMm: LengthRange,
  lengthUnit: LengthUnit,
): NumberSpec {
  return {
    ...rangeMm,
    decimals: LENGTH_DECIMALS,
    unit: UNITS[lengthUnit],
    otherUnits: [UNITS.mm, UNITS.inch, THOUSANDTH_INCH],
    fractionUnit: UNITS.inch,
  };
}

/** Converts to `lengthUnit`, rounded for display. */
export function convertLength(lengthMm: number, lengthUnit: LengthUnit) {
  return roundTo(
    UNITS[lengthUnit].fromBase(lengthMm),
    READOUT_DECIMALS[lengthUnit],
  );
}

function formatMagnitude(lengthMm: number, lengthUnit: LengthUnit): string {
  return formatNumber(
    convertLength(lengthMm, lengthUnit),
    READOUT_DECIMALS[lengthUnit],
  );
}

/** Formats as "2.40 mm" or "0.094 in". */
export function formatLength(lengthMm: number, lengthUnit: LengthUnit): string {
  return `${formatMagnitude(lengthMm, lengthUnit)} ${UNITS[lengthUnit].symbol}`;
}

/** Formats as "+0.10 mm". */
export function formatSignedLength(
  lengthMm: number,
  lengthUnit: LengthUnit,
): string {
  const magnitude = formatSigned(
    convertLength(lengthMm, lengthUnit),
    READOUT_DECIMALS[lengthUnit],
  );
  return `${magnitude} ${UNITS[lengthUnit].symbol}`;
}

/** Formats as "1.50 to 2.40 mm". */
export function formatLengthRange(
  { min, max }: LengthRange,
  lengthUnit: LengthUnit,
): string {
  return `${formatMagnitude(min, lengthUnit)} to ${formatLength(max, lengthUnit)}`;
}
