import { AudioContext } from 'react-native-audio-api';
import {
  createDriverOutput,
  type SourceNodeOptions,
} from '../../audio/driverOutput';
import type { AudioOutput } from '../../AudioOutput';
import type { AudioSession, SessionClient } from './AudioSession';
import { showPlaybackNotification } from './playbackNotification';

/** Fixed, because the context outlives routes whose preferred rates differ. */
const SAMPLE_RATE = 48000;

function startSourceNode(
  context: AudioContext,
  { samples, playbackRate, startTimeS, onEnded }: SourceNodeOptions,
): () => void {
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  // `copyToChannel` would copy the whole ArrayBuffer behind a subarray.
  buffer.getChannelData(0).set(samples);
  const node = context.createBufferSource();
  node.buffer = buffer;
  node.playbackRate.value = playbackRate;
  node.onEnded = () => {
    // The native event registry holds the callback, and through it the node.
    node.onEnded = null;
    onEnded();
  };
  node.connect(context.destination);
  node.start(startTimeS);
  return () => {
    node.onEnded = null;
    // The node stays connected: it is freed only after rendering its stop.
    node.stop();
  };
}

export function createDeviceAudioOutput(session: AudioSession): AudioOutput {
  // One context serves every driver, because starting another restarts the iOS engine.
  let sharedContext: AudioContext | null = null;
  let startedClientCount = 0;

  return createDriverOutput(async options => {
    sharedContext ??= new AudioContext({ sampleRate: SAMPLE_RATE });
    const context = sharedContext;
    const client: SessionClient = {
      usage: 'playback',
      async start() {
        await context.resume();
        startedClientCount++;
      },
      async stop() {
        startedClientCount--;
        if (startedClientCount === 0) {
          await context.suspend();
        }
      },
      onInterruption: options.onInterruption,
      onRestart: options.onResume,
      onTermination: options.onClose,
    };
    await session.addClient(client);
    const hideNotification = options.notificationTitle
      ? showPlaybackNotification(options.notificationTitle, options.onClose)
      : undefined;

    return {
      sampleRate: SAMPLE_RATE,
      getCurrentTimeS: () => context.currentTime,
      decodeFile: async uri =>
        (await context.decodeAudioData(uri)).getChannelData(0),
      startSourceNode: nodeOptions => startSourceNode(context, nodeOptions),
      close() {
        hideNotification?.();
        session.removeClient(client);
      },
    };
  });
}
