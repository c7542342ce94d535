import type { Peak } from '../tuner/peakFinder';
import { BarreDetector } from './barreDetector';
import { getNameKey, type ChordReading } from './chordReading';
import { identifySound } from './identifySound';
import { computeSemitoneSpectrum } from './semitoneSpectrum';
import { SoundGate } from './soundGate';
import { StrumAverager } from './strumAverager';

export interface ChordUpdate {
  reading: ChordReading;
  /** True once the name has lasted too long to be a transition between two chords. */
  isStable: boolean;
}

const MIN_REPORTED_FRAME_COUNT = 2;
const MIN_STABLE_FRAME_COUNT = 3;
// A less confident name waits until it is stable, which a voice rarely is.
const MIN_EARLY_CONFIDENCE = 0.8;

/** Follows the peaks of successive frames and reports the names on which they agree. */
export class ChordTracker {
  private readonly a4Hz: number;
  private readonly gate: SoundGate;
  private readonly averager = new StrumAverager();
  private readonly barreDetector: BarreDetector;
  private lastKey: string | null = null;
  private agreeingFrameCount = 0;

  constructor(rateHz: number, hopSeconds: number, a4Hz: number) {
    this.a4Hz = a4Hz;
    this.gate = new SoundGate(hopSeconds);
    this.barreDetector = new BarreDetector(rateHz, a4Hz);
  }

  /**
   * `history` holds the frame's samples and those just before it. Returns null
   * when the frame gives no reason to change the last reading.
   */
  addFrame(peaks: readonly Peak[], history: Float64Array): ChordUpdate | null {
    const reading = this.identifyFrame(peaks, history);
    const key = reading && getNameKey(reading);
    this.agreeingFrameCount =
      key === this.lastKey ? this.agreeingFrameCount + 1 : 1;
    this.lastKey = key;
    if (!reading || this.agreeingFrameCount < MIN_REPORTED_FRAME_COUNT) {
      return null;
    }
    const isStable = this.agreeingFrameCount >= MIN_STABLE_FRAME_COUNT;
    const isConfident =
      reading.kind !== 'unknown' && reading.confidence >= MIN_EARLY_CONFIDENCE;
    return isStable || isConfident ? { reading, isStable } : null;
  }

  private identifyFrame(
    framePeaks: readonly Peak[],
    history: Float64Array,
  ): ChordReading | null {
    const { gate, averager, barreDetector, a4Hz } = this;
    const peaks = gate.filterPeaks(framePeaks);
    if (!peaks) {
      averager.reset();
      return null;
    }
    const { isOnset } = averager.addSpectrum(
      computeSemitoneSpectrum(peaks, a4Hz),
    );
    if (isOnset) {
      barreDetector.setAttack(history);
      return null;
    }
    const levelsDb = averager.computeLevelsDb();
    return barreDetector.refineReading(identifySound(levelsDb), levelsDb);
  }
}
