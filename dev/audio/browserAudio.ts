import type { AudioOutput } from '../../services/AudioOutput';
import type { AudioSource } from '../../services/AudioSource';
import { createBrowserAudioOutput } from './browserAudioOutput';
import { BrowserAudioSource } from './BrowserAudioSource';
import { createSourceNode } from './sourceNode';

export interface BrowserAudio {
  audioSource: AudioSource;
  audioOutput: AudioOutput;
  /** Plays `samples` into the AudioSource in real time. Resolves once they are queued. */
  feedInput(samples: Float32Array, sampleRate: number): Promise<void>;
  /**
   * Switches the AudioSource to recorded mode, which states a round-trip delay
   * of 0, and starts `samples` on the frame of the next sound to be scheduled.
   */
  feedInputAtFirstClick(
    samples: Float32Array,
    sampleRate: number,
  ): Promise<void>;
}

async function convertSampleRate(
  samples: Float32Array,
  sourceRate: number,
  targetRate: number,
): Promise<Float32Array> {
  const length = Math.ceil((samples.length * targetRate) / sourceRate);
  const context = new OfflineAudioContext({ length, sampleRate: targetRate });
  createSourceNode(context, samples, sourceRate).start();
  return (await context.startRendering()).getChannelData(0);
}

export function createBrowserAudio(): BrowserAudio {
  let context: AudioContext | null = null;
  const getContext = () => (context ??= new AudioContext());
  const audioSource = new BrowserAudioSource(getContext);
  let samplesAwaitingClick: Float32Array | null = null;

  function prepareInput(samples: Float32Array, sampleRate: number) {
    getContext().resume();
    return convertSampleRate(samples, sampleRate, getContext().sampleRate);
  }

  return {
    audioSource,
    audioOutput: createBrowserAudioOutput(getContext, startFrame => {
      if (samplesAwaitingClick) {
        audioSource.feedBuffer(samplesAwaitingClick, startFrame);
        samplesAwaitingClick = null;
      }
    }),
    async feedInput(samples, sampleRate) {
      audioSource.feedBuffer(await prepareInput(samples, sampleRate));
    },
    async feedInputAtFirstClick(samples, sampleRate) {
      await audioSource.enableRecordedMode();
      samplesAwaitingClick = await prepareInput(samples, sampleRate);
    },
  };
}
