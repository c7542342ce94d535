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

const SAMPLES = Float32Array.of(0.25, 0.5, 0.75);
const TONE = { samples: SAMPLES, sampleRate: 24000 };
const CLIP_URI = 'file:///clip.wav';

let audio: ReturnType<typeof createDeviceAudio>;

const getContext = () => nativeAudio.contexts[0];

async function openStream(notificationTitle?: string) {
  const listener = {
    onInterruption: jest.fn(),
    onResume: jest.fn(),
    onClose: jest.fn(),
  };
  const stream = await audio.audioOutput.openStream({
    ...listener,
    notificationTitle,
  });
  return { stream, ...listener };
}

beforeEach(() => {
  resetNativeAudio();
  audio = createDeviceAudio();
});

afterEach(async () => {
  await flushPromises();
  jest.restoreAllMocks();
});

describe('stream', () => {
  test('start times truncate to the requested frames', async () => {
    const { stream } = await openStream();
    const frames = Array.from({ length: 2000 }, (_, index) => index * 86_413);

    frames.forEach(frame => stream.schedule(SAMPLES, frame));

    expect(
      getContext().nodes.map(node => Math.trunc(node.startTimeS! * 48000)),
    ).toEqual(frames);
  });

  test('a subarray plays only its own samples', async () => {
    const { stream } = await openStream();

    stream.schedule(SAMPLES.subarray(1, 2), 0);

    const [node] = getContext().nodes;
    expect(node.buffer?.getChannelData()).toEqual(Float32Array.of(0.5));
    expect(node.destination).toBe(getContext().destination);
  });

  test('a canceled sound stops without onEnded', async () => {
    const { stream } = await openStream();
    const onEnded = jest.fn();

    stream.schedule(SAMPLES, 100, onEnded)();

    expect(getContext().nodes[0].isStopped).toBe(true);
    expect(onEnded).not.toHaveBeenCalled();
  });

  test('an ended node unregisters its native callback', async () => {
    const { stream } = await openStream();
    stream.schedule(SAMPLES, 100);

    getContext().nodes[0].onEnded!();

    expect(getContext().nodes[0].onEnded).toBeNull();
  });

  test('close suspends the context and releases the session', async () => {
    const { stream } = await openStream();

    stream.close();
    await flushPromises();

    expect(getContext().state).toBe('suspended');
    expect(nativeAudio.isSessionActive).toBe(false);
  });

  test('an interruption cancels the scheduled sounds', async () => {
    const { stream, onInterruption } = await openStream();
    stream.schedule(SAMPLES, 100);

    beginInterruption();

    expect(getContext().nodes[0].isStopped).toBe(true);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test('it resumes after an interruption with shouldResume', async () => {
    const { onResume } = await openStream();

    beginInterruption();
    endInterruption({ shouldResume: true });
    await flushPromises();

    expect(getContext().state).toBe('running');
    expect(onResume).toHaveBeenCalledTimes(1);
  });

  test('it closes after an interruption without shouldResume', async () => {
    const { onClose } = await openStream();

    beginInterruption();
    endInterruption({ shouldResume: false });

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('it closes when headphones are unplugged', async () => {
    const { onClose } = await openStream();

    emitNativeEvent('routeChange', { reason: 'OldDeviceUnavailable' });

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a context that cannot resume rejects and releases the session', async () => {
    nativeAudio.failures.add('resume');

    await expect(openStream()).rejects.toThrow('Failed to resume');

    expect(nativeAudio.isSessionActive).toBe(false);
  });
});

describe('notification', () => {
  test('a background stream shows it with a pause control', async () => {
    await openStream('Metronome');
    await flushPromises();

    expect(nativeAudio.notification).toEqual({
      title: 'Metronome',
      controls: ['pause'],
    });
  });

  test('its pause control closes the stream', async () => {
    const { onClose } = await openStream('Metronome');

    emitNativeEvent('playbackNotificationPause');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('an immediate close leaves no notification or listener', async () => {
    const { stream } = await openStream('Metronome');

    stream.close();
    await flushPromises();

    expect(nativeAudio.notification).toBeNull();
    expect(nativeAudio.listeners.size).toBe(0);
  });

  test('a failure to show it is logged and playback continues', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    nativeAudio.failures.add('notification');

    await openStream('Metronome');
    await flushPromises();

    expect(warn).toHaveBeenCalledTimes(1);
    expect(getContext().state).toBe('running');
  });
});

describe('playback', () => {
  test('another sample rate is compensated by playbackRate', async () => {
    await audio.audioOutput.play(TONE, jest.fn());

    expect(getContext().nodes[0].playbackRate.value).toBe(0.5);
  });

  test('a file reports its duration and position', async () => {
    nativeAudio.files.set(CLIP_URI, new Float32Array(96000));
    const playback = await audio.audioOutput.play({ uri: CLIP_URI }, jest.fn());

    getContext().currentTime += 0.5;

    expect([playback.getPositionS(), playback.durationS]).toEqual([0.5, 2]);
  });

  test('an undecodable file rejects and releases the session', async () => {
    await expect(
      audio.audioOutput.play({ uri: CLIP_URI }, jest.fn()),
    ).rejects.toThrow('Failed to decode');
    await flushPromises();

    expect(nativeAudio.isSessionActive).toBe(false);
  });

  test('an interruption ends it', async () => {
    const onEnded = jest.fn();
    await audio.audioOutput.play(TONE, onEnded);

    beginInterruption();

    expect(onEnded).toHaveBeenCalledTimes(1);
  });
});

describe('shared session', () => {
  test('the end of a playback leaves an open stream running', async () => {
    await openStream();

    (await audio.audioOutput.play(TONE, jest.fn())).stop();
    await flushPromises();

    expect(nativeAudio.contexts).toMatchObject([{ state: 'running' }]);
  });

  test('a playback leaves the recorder and its mode unchanged', async () => {
    await audio.audioSource.start('measurement', createMockCaptureListener());

    (await audio.audioOutput.play(TONE, jest.fn())).stop();
    await flushPromises();

    expect(nativeAudio.activeRecorder).not.toBeNull();
    expect(nativeAudio.sessionOptions.iosMode).toBe('measurement');
  });

  test('the end of capture returns an open stream to the playback category', async () => {
    await openStream();
    await audio.audioSource.start('measurement', createMockCaptureListener());

    await audio.audioSource.stop();

    expect(nativeAudio.isSessionActive).toBe(true);
    expect(nativeAudio.sessionOptions.iosCategory).toBe('playback');
  });
});
