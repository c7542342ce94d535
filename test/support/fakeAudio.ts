import { splitIntoBlocks } from '../../dev/signals/blocks';
import {
  createDriverOutput,
  type SourceNodeOptions,
} from '../../services/audio/driverOutput';
import type {
  AudioOutput,
  OutputStreamOptions,
  Sound,
} from '../../services/AudioOutput';
import type {
  AudioSource,
  BlockHandler,
  CaptureListener,
  CaptureProfile,
  CaptureStream,
} from '../../services/AudioSource';

export const FAKE_SAMPLE_RATE = 48000;
const BLOCK_FRAME_COUNT = 2048;
const FILE_DURATION_S = 2;

export interface FakeAudioSource extends AudioSource {
  isCapturing(): boolean;
  getProfile(): CaptureProfile | null;
  /** Delivers `samples` synchronously in blocks. Throws if no stream is open. */
  feed(samples: Float32Array): void;
  interrupt(): void;
  /** Starts a new stream, as after an interruption or a route change. */
  restart(): void;
  fail(): void;
  failNextStart(): void;
}

export function createFakeAudioSource(
  stream: CaptureStream = { sampleRate: FAKE_SAMPLE_RATE },
): FakeAudioSource {
  let capture: { profile: CaptureProfile; listener: CaptureListener } | null =
    null;
  let handleBlock: BlockHandler | undefined;
  let shouldFailStart = false;

  return {
    async start(profile, listener) {
      if (capture) {
        throw new Error('AudioSource.start called while capturing');
      }
      if (shouldFailStart) {
        shouldFailStart = false;
        throw new Error('Simulated start failure');
      }
      capture = { profile, listener };
      handleBlock = listener.onStream(stream);
    },
    async stop() {
      capture = null;
      handleBlock = undefined;
    },
    isCapturing: () => capture !== null,
    getProfile: () => capture?.profile ?? null,
    feed(samples) {
      if (!handleBlock) {
        throw new Error('feed called without an open capture stream');
      }
      for (const block of splitIntoBlocks(samples, BLOCK_FRAME_COUNT)) {
        handleBlock?.(block.slice());
      }
    },
    interrupt() {
      handleBlock = undefined;
      capture?.listener.onInterruption();
    },
    restart() {
      handleBlock = capture?.listener.onStream(stream);
    },
    fail() {
      handleBlock = undefined;
      capture?.listener.onError(new Error('Simulated capture failure'));
    },
    failNextStart() {
      shouldFailStart = true;
    },
  };
}

interface ScheduledSound {
  samples: Float32Array;
  startFrame: number;
}

interface FakeAudioOutput extends AudioOutput {
  /** The argument of every `play` call. A URI plays for 2 seconds. */
  readonly playedSounds: Sound[];
  /** Every sound that has started or is still due to, in scheduling order. */
  readonly scheduledSounds: ScheduledSound[];
  /** The options of each open stream or playback. */
  readonly openStreams: Set<OutputStreamOptions>;
  /** Moves the clock, which starts at 0, and fires each `onEnded` on time. */
  advance(durationS: number): void;
  /** Moves the clock and only then fires `onEnded`, as after a JavaScript stall. */
  stall(durationS: number): void;
  interrupt(): void;
  resume(): void;
  /** Closes every stream, as the notification's pause control does. */
  closeStreams(): void;
  failNextOpen(): void;
}

export function createFakeAudioOutput(
  sampleRate = FAKE_SAMPLE_RATE,
): FakeAudioOutput {
  const playedSounds: Sound[] = [];
  const scheduledSounds: ScheduledSound[] = [];
  const openStreams = new Set<OutputStreamOptions>();
  const endEvents = new Set<{ frame: number; onEnded(): void }>();
  let currentFrame = 0;
  let shouldFailOpen = false;

  function startSourceNode(options: SourceNodeOptions) {
    const { samples, playbackRate, startTimeS, onEnded } = options;
    // Like the native node, this truncates the time and plays late if it is past.
    const startFrame = Math.max(
      currentFrame,
      Math.floor(startTimeS * sampleRate),
    );
    const sound = { samples, startFrame };
    const frame = startFrame + Math.round(samples.length / playbackRate);
    const endEvent = { frame, onEnded };
    scheduledSounds.push(sound);
    endEvents.add(endEvent);
    return () => {
      if (endEvents.delete(endEvent) && startFrame > currentFrame) {
        scheduledSounds.splice(scheduledSounds.indexOf(sound), 1);
      }
    };
  }

  function advance(durationS: number) {
    const endFrame = currentFrame + Math.round(durationS * sampleRate);
    while (endEvents.size > 0) {
      const [event] = [...endEvents].sort((a, b) => a.frame - b.frame);
      if (event.frame > endFrame) {
        break;
      }
      endEvents.delete(event);
      currentFrame = Math.max(currentFrame, event.frame);
      event.onEnded();
    }
    currentFrame = endFrame;
  }

  const output = createDriverOutput(async options => {
    if (shouldFailOpen) {
      shouldFailOpen = false;
      throw new Error('Simulated output failure');
    }
    openStreams.add(options);
    return {
      sampleRate,
      getCurrentTimeS: () => currentFrame / sampleRate,
      decodeFile: async () => new Float32Array(FILE_DURATION_S * sampleRate),
      startSourceNode,
      close: () => openStreams.delete(options),
    };
  });

  return {
    openStream: output.openStream,
    play(sound, onEnded) {
      playedSounds.push(sound);
      return output.play(sound, onEnded);
    },
    playedSounds,
    scheduledSounds,
    openStreams,
    advance,
    stall(durationS) {
      currentFrame += Math.round(durationS * sampleRate);
      advance(0);
    },
    interrupt: () => openStreams.forEach(stream => stream.onInterruption()),
    resume: () => openStreams.forEach(stream => stream.onResume()),
    closeStreams: () => openStreams.forEach(stream => stream.onClose()),
    failNextOpen() {
      shouldFailOpen = true;
    },
  };
}
