import { RhythmDetector } from '../../audio/lockIn/rhythmDetector';
import { Take, type DelaySource } from '../../audio/lockIn/take';
import { createTakePlan, type TakeSettings } from '../../audio/lockIn/takePlan';
import type { Beat } from '../../audio/rhythm/clickTimeline';
import type { OutputStream } from '../AudioOutput';
import type { CaptureStream } from '../AudioSource';
import { startClickPlayer } from './clickPlayer';

/** Capture time minus output time of one sound. Valid while both streams stay open. */
interface ClockOffset {
  readonly offsetS: number;
  readonly source: DelaySource;
}

/** What is known about an open capture stream. */
export interface CaptureClock {
  readonly sampleRateHz: number;
  sampleCount: number;
  readonly statedOffset: ClockOffset | null;
  calibratedOffset: ClockOffset | null;
}

export interface TakeRun {
  readonly take: Take;
  /** Returns whether the block revealed a new onset. */
  pushBlock(block: Float32Array): boolean;
  /** The offset that this take's clicks show, or null if they were not detected. */
  measureClockOffset(): ClockOffset | null;
  /** Stops the click and leaves both streams open. */
  stop(): void;
}

export function createCaptureClock({
  sampleRate,
  outputSync,
}: CaptureStream): CaptureClock {
  return {
    sampleRateHz: sampleRate,
    sampleCount: 0,
    statedOffset: outputSync
      ? {
          offsetS: outputSync.roundTripDelayS - outputSync.startTimeS,
          source: 'stated',
        }
      : null,
    calibratedOffset: null,
  };
}

/** Starts the click on `output` and scores the capture blocks that follow. */
export function startTakeRun(
  settings: TakeSettings,
  output: OutputStream,
  capture: CaptureClock,
  onBeat: (beat: Beat) => void,
): TakeRun {
  const plan = createTakePlan(settings);
  const detector = new RhythmDetector(capture.sampleRateHz, plan.grid.pulseS);
  const player = startClickPlayer(output, plan.clickSettings, { onBeat });

  // The detector counts time from its first block, not from the start of the stream.
  const detectorStartS = capture.sampleCount / capture.sampleRateHz;
  const outputStartS = player.startFrame / output.sampleRate;
  const sentAtS = outputStartS - output.getCurrentFrame() / output.sampleRate;
  const knownOffset = capture.calibratedOffset ?? capture.statedOffset;
  const take = new Take(
    plan,
    sentAtS,
    knownOffset && {
      timeS: outputStartS + knownOffset.offsetS - detectorStartS,
      source: knownOffset.source,
    },
  );

  return {
    take,
    pushBlock(block) {
      const events = detector.push(block);
      take.addEvents(events);
      return events.onsetTimesS.length > 0;
    },
    measureClockOffset() {
      const { origin } = take;
      return origin?.source === 'click'
        ? {
            offsetS: detectorStartS + origin.timeS - outputStartS,
            source: 'calibration',
          }
        : null;
    },
    stop: player.stop,
  };
}
