import { DecimatedStream } from '../dsp/decimatedStream';
import { AttackDetector } from './attackDetector';
import { measureBackground, type Background } from './background';
import { BANDWIDTH_HZ, PeakFinder } from './peakFinder';

/** A pluck, or the run of plucks that makes a strum. */
export interface Attack {
  startSeconds: number;
  /** When the sound was damped or the next attack came; null until then. */
  endSeconds: number | null;
  /** Null when the stream began with this sound. */
  background: Background | null;
}

/** About a quarter of a second: resolves the partials of A0, yet follows a peg. */
export const SHORT_FRAME_LENGTH = 2048;

const HOP_SECONDS = 1 / 30;
const HISTORY_SECONDS = 2;
const MAX_STRING_DELAY_SECONDS = 0.3;
// A rise this large means that the sound before it was only handling noise.
const NEW_ATTACK_POWER_RISE = 10;
const MIN_BACKGROUND_SECONDS = 0.15;
const DAMPED_POWER_RATIO = 0.05;

/** The decimated microphone signal and its latest attack, shared by both tuner modes. */
export class TunerInput {
  readonly rateHz: number;
  readonly hopSeconds: number;
  attack: Attack | null = null;
  private readonly stream: DecimatedStream;
  private readonly detector = new AttackDetector();
  private readonly backgroundFinder: PeakFinder;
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
    this.backgroundFinder = new PeakFinder(SHORT_FRAME_LENGTH, this.rateHz);
  }

  push(block: Float32Array, onHop: () => void): void {
    this.stream.push(block, () => {
      this.updateAttack();
      if (this.isDamped()) {
        this.endAttack();
      }
      onHop();
    });
  }

  getTimeSeconds(): number {
    return this.stream.history.writtenCount / this.rateHz;
  }

  /** The samples between two times, or the last `maxLength` of them. */
  getFrame(
    startSeconds: number,
    endSeconds: number,
    maxLength: number,
  ): Float64Array {
    const length = Math.round((endSeconds - startSeconds) * this.rateHz);
    return this.stream.history.getView(
      Math.min(length, maxLength),
      Math.round(endSeconds * this.rateHz),
    );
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
      this.endAttack();
      this.attack = {
        startSeconds: riseSeconds,
        endSeconds: null,
        background:
          riseSeconds < MIN_BACKGROUND_SECONDS
            ? null
            : this.measureBackground(),
      };
    }
  }

  private endAttack(): void {
    if (this.attack) {
      this.attack.endSeconds ??= this.getTimeSeconds() - 2 * this.hopSeconds;
    }
  }

  private measureBackground(): Background {
    const { history, hopLength } = this.stream;
    // The attack may have begun late in the hop before the one that revealed it.
    const endIndex = history.writtenCount - 2 * hopLength;
    return measureBackground(
      this.backgroundFinder,
      history.getView(Math.min(SHORT_FRAME_LENGTH, endIndex), endIndex),
    );
  }
}
