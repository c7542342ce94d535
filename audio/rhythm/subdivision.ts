import type { ClickSound } from './clickSound';
import { getBeatsPerBar, getBeatUnit, type Meter } from './meter';

export const SUBDIVISIONS = [
  'quarter',
  'eighth',
  'triplet',
  '332',
  'clave32',
  'clave23',
  'paradiddle',
] as const;

export type Subdivision = (typeof SUBDIVISIONS)[number];

/** One cycle of a subdivision on a grid of equal pulses. */
interface PulsePattern {
  readonly pulsesPerBeat: number;
  /** The sound of each pulse in the cycle; null is a rest. */
  readonly pulses: readonly (ClickSound | null)[];
}

const SIXTEENTHS_PER_BEAT = 4;

function createEvenPattern(pulsesPerBeat: number): PulsePattern {
  const pulses = Array.from({ length: pulsesPerBeat }, (_, index) =>
    index === 0 ? 'beat' : 'offbeat',
  );
  return { pulsesPerBeat, pulses };
}

function createSixteenthPattern(
  soundingIndices: readonly number[],
  pulseCount: number,
): PulsePattern {
  const pulses = Array.from({ length: pulseCount }, (_, index) =>
    soundingIndices.includes(index) ? 'beat' : null,
  );
  return { pulsesPerBeat: SIXTEENTHS_PER_BEAT, pulses };
}

const PATTERNS: Record<Subdivision, PulsePattern> = {
  quarter: createEvenPattern(1),
  eighth: createEvenPattern(2),
  triplet: createEvenPattern(3),
  '332': createSixteenthPattern([0, 3, 6], 8),
  clave32: createSixteenthPattern([0, 3, 6, 10, 12], 16),
  clave23: createSixteenthPattern([2, 4, 8, 11, 14], 16),
  paradiddle: {
    pulsesPerBeat: SIXTEENTHS_PER_BEAT,
    pulses: [
      'rightAccent',
      'left',
      'right',
      'right',
      'leftAccent',
      'right',
      'left',
      'left',
    ],
  },
};

/**
 * In every meter `quarter` is the beat itself and `eighth` is its natural
 * division: three pulses for a dotted quarter, otherwise two.
 */
export function getPulsePattern(
  subdivision: Subdivision,
  meter: Meter,
): PulsePattern {
  const isCompound = getBeatUnit(meter) === 'dottedQuarter';
  return subdivision === 'eighth' && isCompound
    ? PATTERNS.triplet
    : PATTERNS[subdivision];
}

export function isSubdivisionAvailable(
  subdivision: Subdivision,
  meter: Meter,
): boolean {
  if (subdivision === 'quarter' || subdivision === 'eighth') {
    return true;
  }
  if (subdivision === 'triplet') {
    // A compound meter's eighths already divide the beat in three.
    return getBeatUnit(meter) !== 'dottedQuarter';
  }
  const cyclePulseCount = PATTERNS[subdivision].pulses.length;
  const barPulseCount = getBeatsPerBar(meter) * SIXTEENTHS_PER_BEAT;
  const isAlignedToBars =
    barPulseCount % cyclePulseCount === 0 ||
    cyclePulseCount === 2 * barPulseCount;
  return getBeatUnit(meter) === 'quarter' && isAlignedToBars;
}

export function listSubdivisions(meter: Meter): Subdivision[] {
  return SUBDIVISIONS.filter(subdivision =>
    isSubdivisionAvailable(subdivision, meter),
  );
}
