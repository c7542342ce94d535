import type { TakeSettings } from '../../audio/lockIn/takePlan';
import {
  createLockInSession,
  type LockInSession,
} from '../../model/lockInSession';
import type { AudioOutput, OutputStream } from '../AudioOutput';
import type { BlockHandler, CaptureStream } from '../AudioSource';
import type { IdleReason, LockInState, RunningState } from './lockInState';
import {
  createCaptureClock,
  startTakeRun,
  type CaptureClock,
  type TakeRun,
} from './takeRun';

/** A calibration is a take that ends after its count-in. */
const CALIBRATION_SETTINGS: TakeSettings = {
  bpm: 80,
  subdivision: 'quarter',
  barCount: 0,
};

interface ActiveRun extends TakeRun {
  settings: TakeSettings;
  startedAt: number;
}

/**
 * Runs takes and calibrations. The output stream stays open as long as the
 * capture stream, because a calibration is void once either restarts.
 */
export class LockInTrainer {
  private capture: CaptureClock | null = null;
  private outputStream: Promise<OutputStream> | null = null;
  private run: ActiveRun | null = null;
  /** Set from the request for a run, which precedes `run`, until it ends. */
  private runningState: RunningState | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly onStateChange: (state: LockInState) => void,
    private readonly onSession: (session: LockInSession) => void,
  ) {}

  attachCapture = (stream: CaptureStream): BlockHandler => {
    const capture = createCaptureClock(stream);
    this.capture = capture;
    return block => {
      capture.sampleCount += block.length;
      this.processBlock(block);
    };
  };

  detachCapture = (): void => {
    this.closeOutput('interrupted');
    this.capture = null;
  };

  startTake = (settings: TakeSettings): Promise<void> =>
    this.startRun(settings, false);

  startCalibration = (): Promise<void> =>
    this.startRun(CALIBRATION_SETTINGS, true);

  /** Ends the run early. Notes played so far are scored. */
  stop = (): void => this.endRun('ready');

  private async startRun(settings: TakeSettings, isCalibration: boolean) {
    const { capture } = this;
    if (!capture || this.runningState) {
      return;
    }
    const initialState: RunningState = {
      phase: 'running',
      isCalibration,
      beat: null,
      hits: [],
    };
    this.runningState = initialState;
    this.onStateChange(initialState);

    const stream = await this.openOutput().catch(() => null);
    if (!stream) {
      this.closeOutput('outputFailed');
    } else if (this.runningState === initialState) {
      const run = startTakeRun(settings, stream, capture, beat =>
        this.updateRunningState({ beat }),
      );
      this.run = { ...run, settings, startedAt: Date.now() };
    }
  }

  private processBlock(block: Float32Array) {
    const { run } = this;
    if (!run) {
      return;
    }
    const hasNewOnset = run.pushBlock(block);
    if (run.take.status !== 'running') {
      this.endRun('ready');
    } else if (hasNewOnset) {
      this.updateRunningState({ hits: run.take.computeResult()?.hits ?? [] });
    }
  }

  private updateRunningState(changes: Partial<RunningState>) {
    if (this.runningState) {
      this.runningState = { ...this.runningState, ...changes };
      this.onStateChange(this.runningState);
    }
  }

  /** `reason` is reported if the run ends without an outcome of its own. */
  private endRun(reason: IdleReason) {
    const { run, runningState } = this;
    if (!runningState) {
      return;
    }
    this.run = null;
    this.runningState = null;
    run?.stop();
    const outcome =
      run &&
      (runningState.isCalibration
        ? this.completeCalibration(run)
        : this.completeTake(run, reason));
    this.onStateChange(outcome ?? { phase: 'idle', reason });
  }

  private completeCalibration(run: ActiveRun): LockInState | null {
    if (!this.capture || run.take.status === 'running') {
      return null;
    }
    this.capture.calibratedOffset = run.measureClockOffset();
    return this.capture.calibratedOffset
      ? { phase: 'idle', reason: 'calibrated' }
      : { phase: 'needsCalibration', hasCalibrationFailed: true };
  }

  private completeTake(
    { take, settings, startedAt }: ActiveRun,
    reason: IdleReason,
  ): LockInState | null {
    if (take.status === 'unknownDelay') {
      return { phase: 'needsCalibration', hasCalibrationFailed: false };
    }
    const result = take.computeResult();
    if (!result || !take.hasPassedCountIn()) {
      return null;
    }
    const session = createLockInSession(settings, result, startedAt);
    if (session) {
      this.onSession(session);
      return { phase: 'scored', session, delaySource: result.delaySource };
    }
    return reason === 'ready'
      ? { phase: 'noHits', ignoredCount: result.ignoredCount }
      : null;
  }

  private openOutput(): Promise<OutputStream> {
    const handleInterruption = () => this.closeOutput('interrupted');
    this.outputStream ??= this.output.openStream({
      onInterruption: handleInterruption,
      onClose: handleInterruption,
      onResume: () => {},
    });
    return this.outputStream;
  }

  private closeOutput(reason: IdleReason) {
    this.endRun(reason);
    // `startRun` reports a failure to open.
    this.outputStream?.then(
      stream => stream.close(),
      () => {},
    );
    this.outputStream = null;
    if (this.capture) {
      this.capture.calibratedOffset = null;
    }
  }
}
