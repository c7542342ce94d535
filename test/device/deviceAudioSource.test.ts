import { Platform } from 'react-native';
import type { CaptureProfile } from '../../services/AudioSource';
import { createDeviceAudio } from '../../services/device/audio/deviceAudio';
import { createMockCaptureListener } from '../support/captureListener';
import { flushPromises } from '../support/flushPromises';
import {
  beginInterruption,
  emitNativeEvent,
  endInterruption,
  nativeAudio,
  resetNativeAudio,
} from '../support/nativeModules/audioApi';

jest.mock('react-native-audio-api', () =>
  require('../support/nativeModules/audioApi'),
);

const RELEASED_STATE = {
  activeRecorder: null,
  isSessionActive: false,
  isObservingInterruptions: false,
  listeners: new Set(),
};

async function startCapture(profile: CaptureProfile = 'measurement') {
  const { audioSource } = createDeviceAudio();
  const listener = createMockCaptureListener();
  await audioSource.start(profile, listener);
  return { audioSource, listener };
}

beforeEach(resetNativeAudio);

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('requests 48 kHz mono and reports that rate', async () => {
  const { listener } = await startCapture();

  expect(nativeAudio.activeRecorder?.callbackOptions).toMatchObject({
    sampleRate: 48000,
    channelCount: 1,
  });
  expect(listener.onStream).toHaveBeenCalledWith({ sampleRate: 48000 });
});

test.each([
  ['measurement', 'measurement'],
  ['playAlong', 'default'],
] as const)('profile %s selects iOS mode %s', async (profile, iosMode) => {
  await startCapture(profile);

  expect(nativeAudio.sessionOptions).toEqual({
    iosCategory: 'playAndRecord',
    iosMode,
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  });
});

test('delivers blocks until stop, without the final flush', async () => {
  const { audioSource, listener } = await startCapture();

  nativeAudio.activeRecorder?.emitBlock(Float32Array.of(0.25, -0.5));
  await audioSource.stop();

  expect(listener.blocks).toEqual([Float32Array.of(0.25, -0.5)]);
});

test('stop releases the recorder, the session and all listeners', async () => {
  const { audioSource } = await startCapture();

  await audioSource.stop();

  expect(nativeAudio).toMatchObject(RELEASED_STATE);
});

test.each(['activation', 'recorder'] as const)(
  'a failure of the %s rejects start and releases everything',
  async failure => {
    nativeAudio.failures.add(failure);

    await expect(startCapture()).rejects.toThrow('Failed to');

    expect(nativeAudio).toMatchObject(RELEASED_STATE);
  },
);

test('a recorder error event is reported', async () => {
  const { listener } = await startCapture();

  nativeAudio.activeRecorder?.errorListener?.({ message: 'ErrorTimeout' });

  expect(listener.onError).toHaveBeenCalledWith(new Error('ErrorTimeout'));
});

test('an interruption is reported once and stops the recorder', async () => {
  const { listener } = await startCapture();

  beginInterruption();
  beginInterruption();
  await flushPromises();

  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  expect(nativeAudio.activeRecorder).toBeNull();
});

test.each([true, false])(
  'a new stream starts when an interruption ends with shouldResume=%s',
  async shouldResume => {
    const { listener } = await startCapture();

    beginInterruption();
    endInterruption({ shouldResume });
    await flushPromises();

    expect(listener.onStream).toHaveBeenCalledTimes(2);
  },
);

test('a failed restart is reported', async () => {
  const { listener } = await startCapture();
  beginInterruption();
  nativeAudio.failures.add('activation');

  endInterruption({ shouldResume: true });
  await flushPromises();

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test('stop cancels a pending restart', async () => {
  const { audioSource, listener } = await startCapture();
  beginInterruption();
  endInterruption({ shouldResume: true });

  await audioSource.stop();

  expect(listener.onStream).toHaveBeenCalledTimes(1);
  expect(nativeAudio).toMatchObject(RELEASED_STATE);
});

test.each([
  ['NewDeviceAvailable', 2],
  ['OldDeviceUnavailable', 2],
  ['CategoryChange', 1],
])('iOS route change %s gives %i streams', async (reason, streamCount) => {
  const { listener } = await startCapture();

  emitNativeEvent('routeChange', { reason });
  await flushPromises();

  expect(listener.onStream).toHaveBeenCalledTimes(streamCount);
});

test('a route change during an interruption starts no stream', async () => {
  const { listener } = await startCapture();
  beginInterruption();

  emitNativeEvent('routeChange', { reason: 'NewDeviceAvailable' });
  await flushPromises();

  expect(listener.onStream).toHaveBeenCalledTimes(1);
});

test.each([
  [['1'], 1],
  [['1', '2'], 2],
  [['2'], 2],
])(
  'Android device list ["1"] to %j gives %i streams',
  async (ids, streamCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
    const { audioSource, listener } = await startCapture();

    nativeAudio.deviceIds = ids;
    await jest.advanceTimersByTimeAsync(5000);
    await audioSource.stop();

    expect(listener.onStream).toHaveBeenCalledTimes(streamCount);
    expect(jest.getTimerCount()).toBe(0);
  },
);
