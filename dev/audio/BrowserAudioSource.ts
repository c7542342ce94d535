import type {
  AudioSource,
  CaptureListener,
  CaptureProfile,
} from '../../services/AudioSource';
import { createTaskQueue } from '../../services/taskQueue';
import { openMicrophone, startMicrophoneInput } from './microphoneInput';
import { startSilentInput } from './silentInput';

/** The computer's microphone, or silence without one, overwritten by fed buffers. */
export class BrowserAudioSource implements AudioSource {
  private readonly enqueueTask = createTaskQueue();
  private listener: CaptureListener | null = null;
  private stopInput: (() => void) | null = null;
  private isRecordedMode = false;
  /** The frame of the next block; on the output clock in recorded mode. */
  private nextFrame = 0;
  private fedBuffer: { samples: Float32Array; startFrame?: number } | null =
    null;

  constructor(private readonly getContext: () => AudioContext) {}

  start(_profile: CaptureProfile, listener: CaptureListener): Promise<void> {
    this.listener = listener;
    return this.restartInput();
  }

  stop(): Promise<void> {
    this.listener = null;
    return this.restartInput();
  }

  /** Disconnects the microphone and states a round-trip delay of 0 from now on. */
  async enableRecordedMode(): Promise<void> {
    if (!this.isRecordedMode) {
      this.isRecordedMode = true;
      await this.restartInput();
    }
  }

  /** Replaces any earlier buffer. Without `startFrame` it starts with the next block. */
  feedBuffer(samples: Float32Array, startFrame?: number) {
    this.fedBuffer = { samples, startFrame };
  }

  private restartInput(): Promise<void> {
    return this.enqueueTask(async () => {
      this.stopInput?.();
      this.stopInput = null;
      if (this.listener) {
        this.stopInput = await this.startInput(this.listener);
      }
    });
  }

  private async startInput(listener: CaptureListener): Promise<() => void> {
    const context = this.getContext();
    const { isRecordedMode } = this;
    const mediaStream = isRecordedMode ? null : await openMicrophone(context);
    // Not awaited: without a microphone it stays pending until a user gesture.
    context.resume();

    const { sampleRate, currentTime } = context;
    this.nextFrame = Math.round(currentTime * sampleRate);
    const handleBlock = listener.onStream({
      sampleRate,
      outputSync: isRecordedMode
        ? { startTimeS: currentTime, roundTripDelayS: 0 }
        : undefined,
    });
    const deliverBlock = (block: Float32Array) => {
      this.copyFedSamples(block);
      this.nextFrame += block.length;
      handleBlock(block);
    };
    return mediaStream
      ? startMicrophoneInput(context, mediaStream, deliverBlock)
      : startSilentInput(context, this.nextFrame, deliverBlock);
  }

  private copyFedSamples(block: Float32Array) {
    if (!this.fedBuffer) {
      return;
    }
    this.fedBuffer.startFrame ??= this.nextFrame;
    const { samples, startFrame } = this.fedBuffer;
    const offset = this.nextFrame - startFrame;
    if (offset + block.length > 0) {
      block.set(
        samples.subarray(Math.max(0, offset), offset + block.length),
        Math.max(0, -offset),
      );
    }
  }
}
