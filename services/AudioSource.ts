/**
 * `measurement` turns off the system's gain control and high-pass filter, which
 * also lowers the iOS speaker volume. `playAlong` keeps the speaker loud.
 */
export type CaptureProfile = 'measurement' | 'playAlong';

/** One continuous run of captured samples. */
export interface CaptureStream {
  sampleRate: number;
  /**
   * Present only if the source runs on the AudioOutput clock, which a microphone
   * does not. A sound scheduled at output time `t` is then captured
   * `t - startTimeS + roundTripDelayS` seconds into the stream.
   */
  outputSync?: { startTimeS: number; roundTripDelayS: number };
}

/** Receives consecutive mono blocks of any length. It may keep `samples`. */
export type BlockHandler = (samples: Float32Array) => void;

export interface CaptureListener {
  /**
   * Called before the first block, and again whenever capture restarts after an
   * interruption or a route change. Returns the handler for that stream's blocks.
   */
  onStream(stream: CaptureStream): BlockHandler;
  /** A call or another app has the microphone. `onStream` follows if it is returned. */
  onInterruption(): void;
  /** Capture has failed and delivers no more blocks. `stop` must still be called. */
  onError(error: unknown): void;
}

/** The one recorder. Calls must not overlap; `createMicrophone` serializes them. */
export interface AudioSource {
  /** Rejects if capture cannot start, in which case nothing is left to stop. */
  start(profile: CaptureProfile, listener: CaptureListener): Promise<void>;
  /** Releases the microphone. Never rejects. */
  stop(): Promise<void>;
}
