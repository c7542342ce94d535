import { MAX_SHIFT_S } from './clickAlignment';
import { ClickTracker } from './clickTracker';
import type { RhythmEvents } from './rhythmDetector';
import { scoreOnsets, type TakeScore } from './scoreOnsets';
import type { TakePlan } from './takePlan';

/** The detectors report an event within this time. */
const DETECTION_DELAY_S = 0.2;

/**
 * Where a take's delay came from: its own clicks, an earlier calibration, or
 * the figure that the audio source states.
 */
export type DelaySource = 'click' | 'calibration' | 'stated';

/** The capture time of timeline zero, and how it is known. */
export interface Origin {
  readonly timeS: number;
  readonly source: DelaySource;
}

/** `unknownDelay` means that the count-in was not detected and there is no fallback. */
type TakeStatus = 'running' | 'complete' | 'unknownDelay';

interface TakeResult extends TakeScore {
  readonly delaySource: DelaySource;
}

/** Scores one run of the click against what the microphone captured. */
export class Take {
  private readonly tracker: ClickTracker;
  private readonly onsetTimesS: number[] = [];
  private readonly countInDeadlineS: number;
  private captureTimeS: number;

  /**
   * `sentAtS` is the capture time at which the first click is sent.
   * `fallbackOrigin` applies only while the click is not detected.
   */
  constructor(
    private readonly plan: TakePlan,
    sentAtS: number,
    private readonly fallbackOrigin: Origin | null = null,
  ) {
    const { countInClicks, grid } = plan;
    const lastCountInS = countInClicks[countInClicks.length - 1].timeS;
    this.tracker = new ClickTracker(
      [...countInClicks, ...grid.clicks],
      sentAtS,
    );
    this.countInDeadlineS = sentAtS + lastCountInS + MAX_SHIFT_S;
    this.captureTimeS = sentAtS;
  }

  get origin(): Origin | null {
    const timeS = this.tracker.originS;
    return timeS === null ? this.fallbackOrigin : { timeS, source: 'click' };
  }

  get status(): TakeStatus {
    const { captureTimeS, origin } = this;
    if (!origin) {
      return this.hasMissedCountIn() ? 'unknownDelay' : 'running';
    }
    const endS = origin.timeS + this.plan.grid.endS + DETECTION_DELAY_S;
    return captureTimeS > endS ? 'complete' : 'running';
  }

  hasPassedCountIn(): boolean {
    const { captureTimeS, origin } = this;
    return (
      origin !== null && captureTimeS > origin.timeS + this.plan.grid.startS
    );
  }

  /** Has no effect once the take has ended. */
  addEvents({ clicks, onsetTimesS, captureTimeS }: RhythmEvents): void {
    if (this.status !== 'running') {
      return;
    }
    // If the count-in was inaudible, anything that resembles a click is the guitar.
    if (!this.hasMissedCountIn()) {
      clicks.forEach(click => this.tracker.addClick(click));
    }
    this.onsetTimesS.push(...onsetTimesS);
    this.captureTimeS = captureTimeS;
  }

  /**
   * Null while the delay is unknown. Every onset is timed again on each call,
   * because a dropout is confirmed only a few clicks after it.
   */
  computeResult(): TakeResult | null {
    const { origin } = this;
    if (!origin) {
      return null;
    }
    const timesS = this.onsetTimesS.map(timeS => {
      const originS =
        origin.source === 'click'
          ? this.tracker.findOriginS(timeS)
          : origin.timeS;
      return originS === null ? null : timeS - originS;
    });
    return {
      ...scoreOnsets(timesS, this.plan.grid),
      delaySource: origin.source,
    };
  }

  private hasMissedCountIn(): boolean {
    return (
      this.tracker.originS === null && this.captureTimeS > this.countInDeadlineS
    );
  }
}
