import {
  useMicrophone,
  type MicrophoneState,
} from '../../../contexts/useMicrophone';
import type { TunerStore } from '../../../model/tuner/TunerStore';

function discardBlock() {}

/** Feeds the microphone to `store`, except while the reference tone plays. */
export function useTunerMicrophone(
  store: TunerStore,
  isTonePlaying: boolean,
): MicrophoneState {
  return useMicrophone({
    isEnabled: true,
    // `playAlong` keeps the tone loud. Each change of profile starts a new stream.
    profile: isTonePlaying ? 'playAlong' : 'measurement',
    onStream: ({ sampleRate }) =>
      isTonePlaying
        ? discardBlock
        : block => store.pushBlock(block, sampleRate),
    onStreamEnd: () => store.endStream(),
  });
}
