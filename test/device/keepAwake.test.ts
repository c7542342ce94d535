import { createDeviceKeepAwake } from '../../services/device/deviceKeepAwake';

let mockIsAwake = false;

// The library sets one flag and does not count calls.
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake() {
    mockIsAwake = true;
  },
  deactivateKeepAwake() {
    mockIsAwake = false;
  },
}));

beforeEach(() => {
  mockIsAwake = false;
});

test('keeps the screen on until the last lock is released', () => {
  const keepAwake = createDeviceKeepAwake();
  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();

  releaseFirst();
  expect(mockIsAwake).toBe(true);
  releaseSecond();
  expect(mockIsAwake).toBe(false);
});

test('releasing one lock twice does not release another', () => {
  const keepAwake = createDeviceKeepAwake();
  const releaseFirst = keepAwake.acquire();
  keepAwake.acquire();

  releaseFirst();
  releaseFirst();

  expect(mockIsAwake).toBe(true);
});
