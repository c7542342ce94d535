import { FrameStream } from '../onset/frameStream';
import { OnsetDetector } from '../onset/onsetDetector';
import { ClickDetector, type PitchedClick } from './clickDetector';

/** What one block revealed. Times are seconds from the start of the capture stream. */
export interface RhythmEvents {
  readonly onsetTimesS: readonly number[];
  readonly clicks: readonly PitchedClick[];
  /** The end of the block. */
  readonly captureTimeS: number;
}

/** Separates a microphone stream into the player's onsets and the metronome's clicks. */
export class RhythmDetector {
  private readonly frames: FrameStream;
  private readonly onsetDetector: OnsetDetector;
  private readonly clickDetector: ClickDetector;
  private sampleCount = 0;

  /** `pulseS` is the shortest expected time between notes. */
  constructor(
    private readonly sampleRateHz: number,
    pulseS: number,
  ) {
    this.frames = new FrameStream(sampleRateHz);
    this.onsetDetector = new OnsetDetector(this.frames, pulseS);
    this.clickDetector = new ClickDetector(this.frames);
  }

  push(block: Float32Array): RhythmEvents {
    const onsetTimesS: number[] = [];
    const clicks: PitchedClick[] = [];
    this.frames.push(block, () => {
      const onsetTimeS = this.onsetDetector.processFrame();
      if (onsetTimeS !== null) {
        onsetTimesS.push(onsetTimeS);
      }
      const click = this.clickDetector.processFrame();
      if (click) {
        clicks.push(click);
      }
    });
    this.sampleCount += block.length;
    return {
      onsetTimesS,
      clicks,
      captureTimeS: this.sampleCount / this.sampleRateHz,
    };
  }
}
