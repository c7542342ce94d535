import { DecimatedStream } from '../dsp/decimatedStream';
import { AttackDetector } from './attackDetector';
import { isMainsHarmonic } from './hum';
import { BANDWIDTH_HZ, PeakFinder, type Peak } from './peakFinder';

/** A pluck, or the run of plucks that makes a strum. */
export interface Attack {
  startSeconds: number;
  /** The spectrum just before the attack; null when the stream began with this sound. */
  priorPower: Float64Array | null;
  humPeaks: readonly Peak[];
}

/** About a quarter of a second: resolves the partials of A0, yet follows a peg. */
export const SHORT_FRAME_LENGTH = 2048;

const HOP_SECONDS = 1 / 30;
const HISTORY_SECONDS = 2;
const MAX_STRING_DELAY_SECONDS = 0.3;
// A rise this large means that the sound before it was only handling noise.
const NEW_ATTACK_POWER_RISE = 10;
const MIN_PRIOR_SECONDS = 0.15;
const DAMPED_POWER_RATIO = 0.05;

/** The decimated microphone signal and its latest attack, shared by both tuner modes. */
export class TunerInput {
  readonly rateHz: number;
  readonly hopSeconds: number;
  attack: Attack | null = null;
  private readonly stream: DecimatedStream;
  private readonly detector = new AttackDetector();
  private readonly priorFinder: PeakFinder;
  private lastRiseSeconds = -Infinity;

  constructor(sampleRateHz: number) {
    this.stream = new DecimatedStream({
      inputRateHz: sampleRateHz,
      bandwidthHz: BANDWIDTH_HZ,
      historySeconds: HISTORY_SECONDS,
      hopSeconds: HOP_SECONDS,
    });
    this.rateHz = this.stream.rateHz;
    this.hopSeconds = this.stream.hopLength / this.rateHz;
    this.priorFinder = new PeakFinder(SHORT_FRAME_LENGTH, this.rateHz);
  }

  push(block: Float32Array, onHop: () => void): void {
    this.stream.push(block, () => {
      this.updateAttack();
      onHop();
    });
  }

  getTimeSeconds(): number {
    return this.stream.history.writtenCount / this.rateHz;
  }

  /** The samples since `startSeconds`, or the latest `maxLength` of them. */
  getFrame(startSeconds: number, maxLength: number): Float64Array {
    const length = Math.round(
      (this.getTimeSeconds() - startSeconds) * this.rateHz,
    );
    return this.stream.history.getView(Math.min(length, maxLength));
  }

  /** Whether the level has just dropped faster than a free string decays. */
  isDamped(): boolean {
    return (
      this.detector.power < DAMPED_POWER_RATIO * this.detector.getRecentPower()
    );
  }

  private updateAttack(): void {
    const { detector, stream } = this;
    const recentPower = detector.getRecentPower();
    if (!detector.detectAttack(stream.history.getView(stream.hopLength))) {
      return;
    }
    const riseSeconds = this.getTimeSeconds() - this.hopSeconds;
    const gapSeconds = riseSeconds - this.lastRiseSeconds;
    this.lastRiseSeconds = riseSeconds;
    if (
      gapSeconds > MAX_STRING_DELAY_SECONDS ||
      detector.power > NEW_ATTACK_POWER_RISE * recentPower
    ) {
      this.attack = this.createAttack(riseSeconds);
    }
  }

  private createAttack(startSeconds: number): Attack {
    if (startSeconds < MIN_PRIOR_SECONDS) {
      return { startSeconds, priorPower: null, humPeaks: [] };
    }
    const { history, hopLength } = this.stream;
    // The attack may have begun late in the hop before the one that revealed it.
    const endIndex = history.writtenCount - 2 * hopLength;
    const peaks = this.priorFinder.findPeaks(
      history.getView(Math.min(SHORT_FRAME_LENGTH, endIndex), endIndex),
    );
    return {
      startSeconds,
      priorPower: this.priorFinder.spectrum.power,
      humPeaks: peaks.filter(peak => isMainsHarmonic(peak.frequencyHz)),
    };
  }
}
