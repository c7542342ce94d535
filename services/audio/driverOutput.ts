import type {
  AudioOutput,
  OutputStream,
  OutputStreamOptions,
  Playback,
  Sound,
} from '../AudioOutput';

export interface SourceNodeOptions {
  /** Mono samples, read at the driver's sample rate times `playbackRate`. */
  samples: Float32Array;
  playbackRate: number;
  startTimeS: number;
  onEnded(): void;
}

/** The Web Audio calls that differ between hosts, on a running audio context. */
export interface OutputDriver {
  readonly sampleRate: number;
  getCurrentTimeS(): number;
  /** Resolves with the first channel at the driver's sample rate. */
  decodeFile(uri: string): Promise<Float32Array>;
  /** Returns a function that stops the node without calling `onEnded`. */
  startSourceNode(options: SourceNodeOptions): () => void;
  close(): void;
}

type OpenDriver = (options: OutputStreamOptions) => Promise<OutputDriver>;

/** Hosts truncate `startTimeS * sampleRate`, so rounding error could lose a frame. */
const FRAME_EPSILON = 1e-4;

async function openStream(
  openDriver: OpenDriver,
  options: OutputStreamOptions,
): Promise<OutputStream> {
  // Also keeps the nodes referenced: garbage collection cancels their `onEnded`.
  const nodeStoppers = new Set<() => void>();
  let isClosed = false;

  function stopAllNodes() {
    nodeStoppers.forEach(stopNode => stopNode());
    nodeStoppers.clear();
  }

  function close() {
    if (!isClosed) {
      isClosed = true;
      stopAllNodes();
      driver.close();
    }
  }

  const driver = await openDriver({
    ...options,
    onInterruption() {
      stopAllNodes();
      options.onInterruption();
    },
    onClose() {
      close();
      options.onClose();
    },
  });
  const { sampleRate } = driver;

  return {
    sampleRate,
    getCurrentFrame: () => Math.round(driver.getCurrentTimeS() * sampleRate),
    schedule(samples, startFrame, onEnded) {
      const stopNode = driver.startSourceNode({
        samples,
        playbackRate: 1,
        startTimeS: (startFrame + FRAME_EPSILON) / sampleRate,
        onEnded() {
          if (nodeStoppers.delete(stopNode)) {
            onEnded?.();
          }
        },
      });
      nodeStoppers.add(stopNode);
      return () => {
        if (nodeStoppers.delete(stopNode)) {
          stopNode();
        }
      };
    },
    close,
  };
}

async function playSound(
  openDriver: OpenDriver,
  sound: Sound,
  onEnded: () => void,
): Promise<Playback> {
  let stopNode: (() => void) | undefined;
  let isStopped = false;

  function stop() {
    if (!isStopped) {
      isStopped = true;
      stopNode?.();
      driver.close();
    }
  }

  function handleEnd() {
    if (!isStopped) {
      stop();
      onEnded();
    }
  }

  const driver = await openDriver({
    onInterruption: handleEnd,
    onResume: () => {},
    onClose: handleEnd,
  });

  try {
    const { samples, sampleRate } =
      'uri' in sound
        ? {
            samples: await driver.decodeFile(sound.uri),
            sampleRate: driver.sampleRate,
          }
        : sound;
    const startTimeS = driver.getCurrentTimeS();
    const durationS = samples.length / sampleRate;
    if (!isStopped) {
      stopNode = driver.startSourceNode({
        samples,
        // react-native-audio-api ignores a buffer's own sample rate.
        playbackRate: sampleRate / driver.sampleRate,
        startTimeS,
        onEnded: handleEnd,
      });
    }
    return {
      durationS,
      getPositionS: () =>
        Math.min(durationS, driver.getCurrentTimeS() - startTimeS),
      stop,
    };
  } catch (error) {
    stop();
    throw error;
  }
}

/** Builds an AudioOutput that opens one driver per stream or playback. */
export function createDriverOutput(openDriver: OpenDriver): AudioOutput {
  return {
    openStream: options => openStream(openDriver, options),
    play: (sound, onEnded) => playSound(openDriver, sound, onEnded),
  };
}
