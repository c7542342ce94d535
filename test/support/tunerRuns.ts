import type { SingleReading, StrumReading } from '../../audio/tuner/readings';
import { SingleTuner } from '../../audio/tuner/singleTuner';
import { StrumTuner } from '../../audio/tuner/strumTuner';
import { splitIntoBlocks } from '../../dev/signals/blocks';
import { addNoise } from '../../dev/signals/noise';
import { computeCents, shiftByCents } from '../../theory/pitch';
import { getNoteFrequency } from './tunerSignals';

export const SAMPLE_RATE_HZ = 48000;

const ROOM_NOISE_RMS = 3e-4;
const TRACE_STEP_SECONDS = 0.01;

export function getFrequencies(notes: string): number[] {
  return notes.split(' ').map(note => getNoteFrequency(note));
}

export const STANDARD_HZ = getFrequencies('E2 A2 D3 G3 B3 E4');

function toSampleIndex(timeSeconds: number): number {
  return Math.round(timeSeconds * SAMPLE_RATE_HZ);
}

export function addRoomNoise(track: Float32Array): Float32Array {
  return addNoise(track, ROOM_NOISE_RMS);
}

export function mixTracks(
  first: Float32Array,
  second: Float32Array,
): Float32Array {
  return second.map((sample, index) => sample + (first[index] ?? 0));
}

export function dropBlock(
  track: Float32Array,
  timeSeconds: number,
  blockLength: number,
): Float32Array {
  const index = toSampleIndex(timeSeconds);
  return track.copyWithin(index, index + blockLength).subarray(0, -blockLength);
}

/** Resamples `track` so that its pitch moves by `cents` at `timeSeconds`. */
export function shiftPitchAt(
  track: Float32Array,
  timeSeconds: number,
  cents: number,
): Float32Array {
  const start = toSampleIndex(timeSeconds);
  const speed = shiftByCents(1, cents);
  return track
    .slice(0, start + (track.length - start - 1) / speed)
    .map((sample, index) => {
      const position = start + (index - start) * speed;
      const fraction = position % 1;
      return index < start
        ? sample
        : (1 - fraction) * track[position - fraction] +
            fraction * track[position - fraction + 1];
    });
}

/** The readings of a tuner over time. */
export function traceReadings<Reading>(
  tuner: { push(block: Float32Array): Reading },
  track: Float32Array,
) {
  const readings = splitIntoBlocks(
    addRoomNoise(track),
    toSampleIndex(TRACE_STEP_SECONDS),
  ).map(block => tuner.push(block));
  const listFrom = (timeSeconds: number) =>
    readings.slice(Math.round(timeSeconds / TRACE_STEP_SECONDS) - 1);
  return {
    readings,
    listFrom,
    getAt: (timeSeconds: number) => listFrom(timeSeconds)[0],
  };
}

export function readStrum(
  track: Float32Array,
  targetsHz = STANDARD_HZ,
): StrumReading {
  return new StrumTuner(SAMPLE_RATE_HZ, targetsHz).push(addRoomNoise(track));
}

export function readSingle(
  track: Float32Array,
  lockHz?: number,
): SingleReading | null {
  return new SingleTuner(SAMPLE_RATE_HZ, lockHz).push(addRoomNoise(track));
}

/** The absolute error of `reading`; infinite when there is none. */
export function computeErrorCents(
  reading: SingleReading | null,
  expectedHz: number,
): number {
  return reading
    ? Math.abs(computeCents(reading.frequencyHz, expectedHz))
    : Infinity;
}

/** Expects a final reading within `toleranceCents` of each offset, and null where the offset is. */
export function expectOffsets(
  reading: StrumReading,
  expectedCents: StrumReading['cents'],
  toleranceCents = 1,
): void {
  const snappedCents = reading.cents.map((cents, index) => {
    const expected = expectedCents[index];
    return cents !== null &&
      expected !== null &&
      Math.abs(cents - expected) <= toleranceCents
      ? expected
      : cents;
  });
  expect({ status: reading.status, cents: snappedCents }).toEqual({
    status: 'final',
    cents: expectedCents,
  });
}
