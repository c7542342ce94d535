import {
  createDriverOutput,
  type OutputDriver,
} from '../../services/audio/driverOutput';
import type { AudioOutput } from '../../services/AudioOutput';
import { createSourceNode } from './sourceNode';

function createDriver(
  context: AudioContext,
  onSchedule: (startFrame: number) => void,
): OutputDriver {
  const { sampleRate } = context;
  return {
    sampleRate,
    getCurrentTimeS: () => context.currentTime,
    async decodeFile(uri) {
      const bytes = await (await fetch(uri)).arrayBuffer();
      return (await context.decodeAudioData(bytes)).getChannelData(0);
    },
    startSourceNode({ samples, playbackRate, startTimeS, onEnded }) {
      const node = createSourceNode(context, samples, sampleRate);
      node.playbackRate.value = playbackRate;
      node.onended = onEnded;
      node.start(startTimeS);
      onSchedule(Math.round(startTimeS * sampleRate));
      return () => {
        node.onended = null;
        node.stop();
      };
    },
    // The context keeps running, because the AudioSource shares its clock.
    close() {},
  };
}

/** `onSchedule` receives the start frame of every sound. */
export function createBrowserAudioOutput(
  getContext: () => AudioContext,
  onSchedule: (startFrame: number) => void,
): AudioOutput {
  return createDriverOutput(async () => {
    await getContext().resume();
    return createDriver(getContext(), onSchedule);
  });
}
