import { act } from '@testing-library/react-native';
import type { FakeAudioSource } from './fakeAudio';

export function feedAudio(
  { audioSource }: { audioSource: FakeAudioSource },
  ...tracks: Float32Array[]
) {
  return act(async () => tracks.forEach(track => audioSource.feed(track)));
}
