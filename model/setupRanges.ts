import type { Instrument } from './instrument';
import type { LengthRange } from './length';
import type { SetupMetric } from './setupBaseline';

export const INSTRUMENT_KINDS = [
  'electric',
  'steelString',
  'classical',
  'bass',
] as const;

export type InstrumentKind = (typeof INSTRUMENT_KINDS)[number];

/** In millimeters. docs/bench.md lists the sources. */
export const TYPICAL_RANGES: Record<
  InstrumentKind,
  Record<SetupMetric, LengthRange>
> = {
  electric: {
    actionLowMm: { min: 1.5, max: 2.4 },
    actionHighMm: { min: 1.2, max: 2 },
    reliefMm: { min: 0.1, max: 0.5 },
  },
  steelString: {
    actionLowMm: { min: 2, max: 2.8 },
    actionHighMm: { min: 1.5, max: 2.2 },
    reliefMm: { min: 0.1, max: 0.3 },
  },
  classical: {
    actionLowMm: { min: 3.2, max: 4.3 },
    actionHighMm: { min: 2.5, max: 3.5 },
    reliefMm: { min: 0.05, max: 0.4 },
  },
  bass: {
    actionLowMm: { min: 1.7, max: 2.8 },
    actionHighMm: { min: 1.5, max: 2.4 },
    reliefMm: { min: 0.2, max: 0.5 },
  },
};

/** Null for an instrument such as a ukulele or banjo, whose construction is not recorded. */
export function getInstrumentKind({
  type,
  guitarKind,
}: Instrument): InstrumentKind | null {
  return type === 'bass' ? 'bass' : guitarKind;
}

export function getTypicalRange(
  instrument: Instrument,
  metric: SetupMetric,
): LengthRange | null {
  const kind = getInstrumentKind(instrument);
  return kind && TYPICAL_RANGES[kind][metric];
}

type RangeStatus = 'low' | 'typical' | 'high';

/** Both bounds are typical. */
export function classifyLength(
  lengthMm: number,
  { min, max }: LengthRange,
): RangeStatus {
  if (lengthMm < min) {
    return 'low';
  }
  return lengthMm > max ? 'high' : 'typical';
}

export const RANGE_STATUS_PHRASES: Record<RangeStatus, string> = {
  low: 'below the usual range',
  typical: 'within the usual range',
  high: 'above the usual range',
};
