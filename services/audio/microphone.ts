import type {
  AudioSource,
  CaptureListener,
  CaptureProfile,
} from '../AudioSource';
import { createTaskQueue } from '../taskQueue';

/** The only caller of the AudioSource. */
export interface Microphone {
  /**
   * Captures for `listener` until the returned release function is called. The
   * latest request has the recorder; earlier ones are interrupted until it ends.
   */
  acquire(profile: CaptureProfile, listener: CaptureListener): () => void;
}

interface CaptureRequest {
  profile: CaptureProfile;
  listener: CaptureListener;
}

/** Drops the events that arrive between a release and the recorder stopping. */
function guardListener(
  listener: CaptureListener,
  isCurrent: () => boolean,
): CaptureListener {
  return {
    onStream(stream) {
      const handleBlock = isCurrent() ? listener.onStream(stream) : undefined;
      return samples => {
        if (isCurrent()) {
          handleBlock?.(samples);
        }
      };
    },
    onInterruption() {
      if (isCurrent()) {
        listener.onInterruption();
      }
    },
    onError(error) {
      if (isCurrent()) {
        listener.onError(error);
      }
    },
  };
}

export function createMicrophone(source: AudioSource): Microphone {
  const enqueueTask = createTaskQueue();
  /** Ordered from the latest request to the earliest. */
  let requests: CaptureRequest[] = [];
  let isSourceStarted = false;
  let latestGeneration = 0;

  function switchToLatestRequest() {
    const generation = ++latestGeneration;
    const isCurrent = () => generation === latestGeneration;
    enqueueTask(async () => {
      if (isSourceStarted) {
        isSourceStarted = false;
        await source.stop();
      }
      if (!isCurrent() || requests.length === 0) {
        return;
      }
      const listener = guardListener(requests[0].listener, isCurrent);
      try {
        await source.start(requests[0].profile, listener);
        isSourceStarted = true;
      } catch (error) {
        listener.onError(error);
      }
    });
  }

  return {
    acquire(profile, listener) {
      const request = { profile, listener };
      requests[0]?.listener.onInterruption();
      requests = [request, ...requests];
      switchToLatestRequest();
      return () => {
        const wasLatest = requests[0] === request;
        requests = requests.filter(other => other !== request);
        if (wasLatest) {
          switchToLatestRequest();
        }
      };
    },
  };
}
