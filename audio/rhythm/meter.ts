export const METERS = [
  '2/4',
  '3/4',
  '4/4',
  '5/4',
  '6/4',
  '7/4',
  '5/8',
  '6/8',
  '7/8',
  '9/8',
  '12/8',
] as const;

export type Meter = (typeof METERS)[number];

/** The note value that the tempo counts. */
export type BeatUnit = 'quarter' | 'eighth' | 'dottedQuarter';

const METER_BEATS: Record<Meter, { count: number; unit: BeatUnit }> = {
  '2/4': { count: 2, unit: 'quarter' },
  '3/4': { count: 3, unit: 'quarter' },
  '4/4': { count: 4, unit: 'quarter' },
  '5/4': { count: 5, unit: 'quarter' },
  '6/4': { count: 6, unit: 'quarter' },
  '7/4': { count: 7, unit: 'quarter' },
  '5/8': { count: 5, unit: 'eighth' },
  '6/8': { count: 2, unit: 'dottedQuarter' },
  '7/8': { count: 7, unit: 'eighth' },
  '9/8': { count: 3, unit: 'dottedQuarter' },
  '12/8': { count: 4, unit: 'dottedQuarter' },
};

export function getBeatsPerBar(meter: Meter): number {
  return METER_BEATS[meter].count;
}

export function getBeatUnit(meter: Meter): BeatUnit {
  return METER_BEATS[meter].unit;
}
