import { shiftByCents } from '../../theory/pitch';
import type { SingleReading } from './readings';
import type { FrequencyRange } from './single/harmonicSeries';
import { NoteTracker } from './single/noteTracker';
import { TunerInput } from './tunerInput';

// A0 to F6, half a semitone out, at any A4 from 415 to 466 Hz.
const CHROMATIC_RANGE: FrequencyRange = { minHz: 25, maxHz: 1530 };
// A new string starts far below its pitch, and breaks not far above it.
const LOCK_FLAT_CENTS = 1300;
const LOCK_SHARP_CENTS = 700;

function getSearchRange(lockHz?: number): FrequencyRange {
  return lockHz === undefined
    ? CHROMATIC_RANGE
    : {
        minHz: shiftByCents(lockHz, -LOCK_FLAT_CENTS),
        maxHz: shiftByCents(lockHz, LOCK_SHARP_CENTS),
      };
}

/** The chromatic tuner. With `lockHz` it hears only pitches that a string with that target can have. */
export class SingleTuner {
  private readonly input: TunerInput;
  private readonly tracker: NoteTracker;

  constructor(sampleRateHz: number, lockHz?: number) {
    this.input = new TunerInput(sampleRateHz);
    this.tracker = new NoteTracker(this.input, getSearchRange(lockHz));
  }

  /** Returns null before the first note, then the same object until the reading changes. */
  push(block: Float32Array): SingleReading | null {
    this.input.push(block, () => this.tracker.update());
    return this.tracker.reading;
  }

  /**
   * The first partial of the live note, without the sharpness that stiffness gives
   * a reading. Fretting changes the stiffness, so intonation is compared on this.
   */
  measureFirstPartialHz(): number | null {
    return this.tracker.measureFirstPartialHz();
  }
}
