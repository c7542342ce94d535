import { clamp, computeMean } from '../audio/statistics';
import { formatCents } from '../text/formatCents';
import { formatStringNames } from '../text/stringNames';
import { noteToMidi, type Accidentals } from '../theory/notes';
import { isInTune } from './cents';
import type { TuningReading } from './tuningReading';

/** Drift is summarized over this many of the latest readings. */
export const DRIFT_READING_COUNT = 20;

// Limits the weight of one reading of a new string that is semitones out.
const MAX_DRIFT_CENTS = 100;
// At this ratio of signed to absolute mean, three quarters of the drift is in one direction.
const MIN_DIRECTION_RATIO = 0.5;

interface StringDrift {
  stringIndex: number;
  /** Such as "low E", in the tuning of the latest reading. */
  stringName: string;
  meanAbsCents: number;
  direction: 'flat' | 'sharp' | 'both';
  /** The number of readings in which the string was heard. */
  readingCount: number;
}

function summarizeOffsets(offsetsCents: number[]) {
  const meanCents = computeMean(offsetsCents);
  const meanAbsCents = computeMean(offsetsCents.map(Math.abs));
  const mainDirection = meanCents < 0 ? 'flat' : 'sharp';
  const isConsistent =
    Math.abs(meanCents) >= MIN_DIRECTION_RATIO * meanAbsCents;
  return {
    meanAbsCents,
    direction: isConsistent ? mainDirection : 'both',
    readingCount: offsetsCents.length,
  } as const;
}

/**
 * Finds the string with the largest mean offset in `readings`, newest first.
 * Returns null if every measured string is in tune on average.
 */
export function findLargestDrift(
  readings: readonly Pick<TuningReading, 'notes' | 'centsPerString'>[],
  accidentals: Accidentals,
): StringDrift | null {
  const notes = readings.at(0)?.notes ?? [];
  // String indexes are comparable only between readings with the same string count.
  const comparableReadings = readings
    .slice(0, DRIFT_READING_COUNT)
    .filter(reading => reading.notes.length === notes.length);
  const drifts = formatStringNames(notes.map(noteToMidi), accidentals).map(
    (stringName, stringIndex) => {
      const offsetsCents = comparableReadings
        .map(reading => reading.centsPerString[stringIndex])
        .filter(cents => cents !== null)
        .map(cents => clamp(cents, -MAX_DRIFT_CENTS, MAX_DRIFT_CENTS));
      return { stringIndex, stringName, ...summarizeOffsets(offsetsCents) };
    },
  );
  return (
    drifts
      .filter(drift => drift.readingCount > 0 && !isInTune(drift.meanAbsCents))
      .sort((a, b) => b.meanAbsCents - a.meanAbsCents)
      .at(0) ?? null
  );
}

/** Formats as "The G string drifts most: 8.2 cents on average, usually flat." */
export function describeDrift({
  stringName,
  meanAbsCents,
  direction,
}: StringDrift): string {
  const tendency =
    direction === 'both' ? 'both sharp and flat' : `usually ${direction}`;
  return `The ${stringName} string drifts most: ${formatCents(meanAbsCents)} on average, ${tendency}.`;
}
