import {
  midiToFrequency,
  SEMITONES_PER_OCTAVE,
  toPitchClass,
} from '../../theory/pitch';
import type { ChordReading } from './chordReading';
import { measureEvenPartialDelay } from './partialDelay';
import { LOW_E_MIDI } from './stringModel';

// The same shape at the nut has no barre.
const LOWEST_ROOT_MIDI = LOW_E_MIDI + 1;
const MIN_ROOT_LEVEL_DB = -40;
// Pick noise and reverberation seldom give a power chord a longer delay.
const MIN_TOP_STRING_DELAY_SECONDS = 0.02;
// The third is inferred, not heard, and some power chords do use the top strings.
const MAX_BARRE_CONFIDENCE = 0.6;

/**
 * Tells a power chord from a six-string barre chord whose third is muted. Only
 * the barre reaches the top string, two octaves above the root. It is named
 * minor because that shape leaves its third to the barre finger, which often
 * mutes it, while the major shape gives the third a finger of its own.
 */
export class BarreDetector {
  private readonly rateHz: number;
  private readonly a4Hz: number;
  private readonly delaysByRootMidi = new Map<number, number>();
  private attack: Float64Array = new Float64Array(0);

  constructor(rateHz: number, a4Hz: number) {
    this.rateHz = rateHz;
    this.a4Hz = a4Hz;
  }

  /** Keeps a copy of `samples`, which span the start of the latest strum. */
  setAttack(samples: Float64Array): void {
    this.attack = samples.slice();
    this.delaysByRootMidi.clear();
  }

  /** Renames a power chord that was strummed as a barre; returns any other `reading` as it is. */
  refineReading(reading: ChordReading, levelsDb: Float64Array): ChordReading {
    if (reading.kind !== 'chord' || reading.chord.type !== '5') {
      return reading;
    }
    const { root } = reading.chord;
    const rootMidi = LOWEST_ROOT_MIDI + toPitchClass(root - LOWEST_ROOT_MIDI);
    if (
      levelsDb[rootMidi] < MIN_ROOT_LEVEL_DB ||
      !this.hasTopString(rootMidi)
    ) {
      return reading;
    }
    return {
      kind: 'chord',
      chord: { root, type: 'minor', bass: root },
      alternative: { root, type: '5', bass: root },
      confidence: Math.min(reading.confidence, MAX_BARRE_CONFIDENCE),
    };
  }

  private hasTopString(rootMidi: number): boolean {
    const { attack, rateHz, a4Hz, delaysByRootMidi } = this;
    const octaveHz = midiToFrequency(rootMidi + SEMITONES_PER_OCTAVE, a4Hz);
    const delaySeconds =
      delaysByRootMidi.get(rootMidi) ??
      measureEvenPartialDelay(attack, rateHz, octaveHz);
    delaysByRootMidi.set(rootMidi, delaySeconds);
    return delaySeconds > MIN_TOP_STRING_DELAY_SECONDS;
  }
}
