import type { CaptureListener } from '../../services/AudioSource';

/** A CaptureListener of mocks that collects the blocks of every stream. */
export function createMockCaptureListener() {
  const blocks: Float32Array[] = [];
  const listener = {
    onStream: jest.fn(() => (samples: Float32Array) => blocks.push(samples)),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  } satisfies CaptureListener;
  return { ...listener, blocks };
}
