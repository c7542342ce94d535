export interface OutputStreamOptions {
  /** If set, the stream plays in the background under a notification with this title. */
  notificationTitle?: string;
  /** A call or another app has the output. Everything scheduled is canceled. */
  onInterruption(): void;
  /** The interruption has ended and the stream accepts sounds again. */
  onResume(): void;
  /** The system closed the stream: a notification control or unplugged headphones. */
  onClose(): void;
}

/** An open connection to the speaker. Its clock runs until it is closed. */
export interface OutputStream {
  readonly sampleRate: number;
  /** The index of the next frame to be rendered. It need not start at 0. */
  getCurrentFrame(): number;
  /**
   * Plays mono `samples`, which must not change afterwards, from exactly
   * `startFrame`. `onEnded` is an audio event, so it fires while Android has
   * suspended timers. Returns a function that cancels the sound and `onEnded`.
   */
  schedule(
    samples: Float32Array,
    startFrame: number,
    onEnded?: () => void,
  ): () => void;
  /** Cancels everything scheduled. Does not call `onClose`. */
  close(): void;
}

/** Mono samples at any sample rate, or the URI of a WAV file. */
export type Sound =
  { samples: Float32Array; sampleRate: number } | { uri: string };

export interface Playback {
  readonly durationS: number;
  getPositionS(): number;
  /** Does not call `onEnded`. */
  stop(): void;
}

export interface AudioOutput {
  openStream(options: OutputStreamOptions): Promise<OutputStream>;
  /**
   * Plays `sound` once. `onEnded` fires when it finishes or is interrupted.
   * Rejects if the output is unavailable or the file cannot be decoded.
   */
  play(sound: Sound, onEnded: () => void): Promise<Playback>;
}
