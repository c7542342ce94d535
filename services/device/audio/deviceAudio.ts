import type { Services } from '../../Services';
import { AudioSession } from './AudioSession';
import { createDeviceAudioOutput } from './deviceAudioOutput';
import { createDeviceAudioSource } from './deviceAudioSource';

export function createDeviceAudio(): Pick<
  Services,
  'audioSource' | 'audioOutput'
> {
  const session = new AudioSession();
  return {
    audioSource: createDeviceAudioSource(session),
    audioOutput: createDeviceAudioOutput(session),
  };
}
