import type { BlockHandler } from '../../services/AudioSource';

const PROCESSOR_URL = new URL('./captureProcessor.js', import.meta.url);

/** Resolves with null if the computer has no microphone or the browser denies it. */
export async function openMicrophone(
  context: AudioContext,
): Promise<MediaStream | null> {
  try {
    await context.audioWorklet.addModule(PROCESSOR_URL);
    return await navigator.mediaDevices.getUserMedia({
      audio: {
        autoGainControl: false,
        echoCancellation: false,
        noiseSuppression: false,
      },
    });
  } catch (error) {
    console.info(`No microphone (${error}); capturing fed buffers only.`);
    return null;
  }
}

/** Delivers the blocks of `mediaStream`. Returns the function that closes it. */
export function startMicrophoneInput(
  context: AudioContext,
  mediaStream: MediaStream,
  handleBlock: BlockHandler,
): () => void {
  const source = context.createMediaStreamSource(mediaStream);
  const processor = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  processor.port.onmessage = event => handleBlock(event.data);
  source.connect(processor);
  return () => {
    processor.port.onmessage = null;
    processor.port.postMessage('stop');
    source.disconnect();
    mediaStream.getTracks().forEach(track => track.stop());
  };
}
