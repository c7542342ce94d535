import { SingleTuner } from '../../audio/tuner/singleTuner';
import { StrumTuner } from '../../audio/tuner/strumTuner';
import {
  applyConfig,
  applySingleReading,
  applyStrumReading,
  createTunerState,
  holdMeasurements,
  selectMode,
  toggleLock,
  type TunerConfig,
  type TunerMode,
  type TunerState,
} from './tunerState';

type BlockReducer = (state: TunerState, block: Float32Array) => TunerState;

function connectEngine<Reading>(
  engine: { push(block: Float32Array): Reading },
  applyReading: (state: TunerState, reading: Reading) => TunerState,
): BlockReducer {
  let previousReading: Reading | undefined;
  return (state, block) => {
    const reading = engine.push(block);
    const hasChanged = reading !== previousReading;
    previousReading = reading;
    return hasChanged ? applyReading(state, reading) : state;
  };
}

function createBlockReducer(
  { mode, targets, lockedIndex, settledCents }: TunerState,
  sampleRateHz: number,
): BlockReducer {
  const targetsHz = targets.map(target => target.frequencyHz);
  if (mode === 'strum') {
    return connectEngine(
      new StrumTuner(sampleRateHz, targetsHz, settledCents),
      applyStrumReading,
    );
  }
  const lockHz = lockedIndex === null ? undefined : targetsHz[lockedIndex];
  return connectEngine(
    new SingleTuner(sampleRateHz, lockHz),
    applySingleReading,
  );
}

/**
 * Runs the engine of the current mode. The state changes up to 30 times a second,
 * so it lives outside React and each component subscribes to the value it shows.
 */
export class TunerStore {
  private state: TunerState;
  private reduceBlock: BlockReducer | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(config: TunerConfig) {
    this.state = createTunerState(config);
  }

  getState(): TunerState {
    return this.state;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  pushBlock(block: Float32Array, sampleRateHz: number): void {
    this.reduceBlock ??= createBlockReducer(this.state, sampleRateHz);
    this.setState(this.reduceBlock(this.state, block));
  }

  /** Must be called before a block that does not continue the previous one. */
  endStream(): void {
    this.resetEngine(holdMeasurements(this.state));
  }

  /** Clears all measurements. */
  reset(config: TunerConfig = this.state): void {
    this.resetEngine(applyConfig(this.state, config));
  }

  selectMode(mode: TunerMode): void {
    if (mode !== this.state.mode) {
      this.resetEngine(selectMode(this.state, mode));
    }
  }

  toggleLock(stringIndex: number): void {
    this.resetEngine(toggleLock(this.state, stringIndex));
  }

  private resetEngine(state: TunerState): void {
    this.reduceBlock = null;
    this.setState(state);
  }

  private setState(state: TunerState): void {
    if (state !== this.state) {
      this.state = state;
      this.listeners.forEach(listener => listener());
    }
  }
}
