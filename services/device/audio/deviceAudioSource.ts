import { AudioRecorder } from 'react-native-audio-api';
import type {
  AudioSource,
  BlockHandler,
  CaptureListener,
  CaptureProfile,
} from '../../AudioSource';
import type { AudioSession, SessionClient } from './AudioSession';

/** Android's resampler shifts the pitch by up to 27 cents at lower rates. */
const SAMPLE_RATE = 48000;
const BLOCK_FRAME_COUNT = 2048;

function assertSuccess(
  result: { status: 'success' } | { status: 'error'; message: string },
) {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder failed: ${result.message}`);
  }
}

function createRecorderClient(
  recorder: AudioRecorder,
  profile: CaptureProfile,
  listener: CaptureListener,
): SessionClient {
  let handleBlock: BlockHandler | null = null;

  function clearCallbacks() {
    handleBlock = null;
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  }

  function reportError(error: unknown) {
    handleBlock = null;
    listener.onError(error);
  }

  async function start() {
    recorder.onError(({ message }) => reportError(new Error(message)));
    try {
      assertSuccess(
        recorder.onAudioReady(
          {
            sampleRate: SAMPLE_RATE,
            bufferLength: BLOCK_FRAME_COUNT,
            channelCount: 1,
          },
          ({ buffer, numFrames }) =>
            handleBlock?.(buffer.getChannelData(0).subarray(0, numFrames)),
        ),
      );
      assertSuccess(await recorder.start());
    } catch (error) {
      clearCallbacks();
      throw error;
    }
    handleBlock = listener.onStream({ sampleRate: SAMPLE_RATE });
  }

  return {
    usage: profile,
    start,
    async stop() {
      clearCallbacks();
      // Without file output, an error status means that it had already stopped.
      await recorder.stop();
    },
    onInterruption() {
      handleBlock = null;
      listener.onInterruption();
    },
    onTermination: reportError,
  };
}

export function createDeviceAudioSource(session: AudioSession): AudioSource {
  let recorder: AudioRecorder | null = null;
  let client: SessionClient | null = null;

  return {
    async start(profile, listener) {
      recorder ??= new AudioRecorder();
      const newClient = createRecorderClient(recorder, profile, listener);
      await session.addClient(newClient);
      client = newClient;
    },
    async stop() {
      if (client) {
        await session.removeClient(client);
        client = null;
      }
    },
  };
}
