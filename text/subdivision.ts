import { getBeatUnit, type BeatUnit, type Meter } from '../audio/rhythm/meter';
import type { Subdivision } from '../audio/rhythm/subdivision';

const QUARTER_BEAT_LABELS: Record<Subdivision, string> = {
  quarter: 'Quarters',
  eighth: 'Eighths',
  triplet: 'Triplets',
  '332': '3-3-2',
  clave32: 'Clave 3-2',
  clave23: 'Clave 2-3',
  paradiddle: 'Paradiddle',
};

const LABELS: Record<BeatUnit, Record<Subdivision, string>> = {
  quarter: QUARTER_BEAT_LABELS,
  eighth: { ...QUARTER_BEAT_LABELS, quarter: 'Eighths', eighth: 'Sixteenths' },
  dottedQuarter: { ...QUARTER_BEAT_LABELS, quarter: 'Dotted quarters' },
};

/** The note value that `subdivision` produces, which depends on the beat unit. */
export function formatSubdivision(
  subdivision: Subdivision,
  meter: Meter,
): string {
  return LABELS[getBeatUnit(meter)][subdivision];
}
