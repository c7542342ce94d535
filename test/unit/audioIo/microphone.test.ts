import { createMicrophone } from '../../../services/audio/microphone';
import { createMockCaptureListener } from '../../support/captureListener';
import { createFakeAudioSource } from '../../support/fakeAudio';
import { flushPromises } from '../../support/flushPromises';

function setUpMicrophone() {
  const source = createFakeAudioSource();
  const microphone = createMicrophone(source);
  async function acquireMicrophone() {
    const listener = createMockCaptureListener();
    const release = microphone.acquire('measurement', listener);
    await flushPromises();
    return { ...listener, release };
  }
  return { source, microphone, acquireMicrophone };
}

test('release stops the source', async () => {
  const { source, acquireMicrophone } = setUpMicrophone();
  const client = await acquireMicrophone();

  client.release();
  await flushPromises();

  expect(source.isCapturing()).toBe(false);
});

test('no block is delivered after release', async () => {
  const { source, acquireMicrophone } = setUpMicrophone();
  const client = await acquireMicrophone();
  source.feed(Float32Array.of(1));

  client.release();
  source.feed(Float32Array.of(2));

  expect(client.blocks).toEqual([Float32Array.of(1)]);
});

test('a request released at once never starts the source', async () => {
  const { source, microphone } = setUpMicrophone();
  const start = jest.spyOn(source, 'start');

  microphone.acquire('measurement', createMockCaptureListener())();
  await flushPromises();

  expect(start).not.toHaveBeenCalled();
});

test('a start waits for the previous stop to resolve', async () => {
  const { source, acquireMicrophone } = setUpMicrophone();
  const first = await acquireMicrophone();
  const start = jest.spyOn(source, 'start');
  jest.spyOn(source, 'stop').mockReturnValue(new Promise(() => {}));

  first.release();
  await acquireMicrophone();

  expect(start).not.toHaveBeenCalled();
});

test('a second request interrupts the first', async () => {
  const { source, acquireMicrophone } = setUpMicrophone();
  const first = await acquireMicrophone();
  const second = await acquireMicrophone();

  source.feed(Float32Array.of(1));

  expect(first.onInterruption).toHaveBeenCalledTimes(1);
  expect([first.blocks.length, second.blocks.length]).toEqual([0, 1]);
});

test('the first request gets a new stream when the second ends', async () => {
  const { acquireMicrophone } = setUpMicrophone();
  const first = await acquireMicrophone();
  const second = await acquireMicrophone();

  second.release();
  await flushPromises();

  expect(first.onStream).toHaveBeenCalledTimes(2);
});

test('releasing an interrupted request does not restart the source', async () => {
  const { acquireMicrophone } = setUpMicrophone();
  const first = await acquireMicrophone();
  const second = await acquireMicrophone();

  first.release();
  await flushPromises();

  expect(second.onStream).toHaveBeenCalledTimes(1);
});

test('a failed start is reported through onError', async () => {
  const { source, acquireMicrophone } = setUpMicrophone();
  source.failNextStart();

  const client = await acquireMicrophone();

  expect(client.onError).toHaveBeenCalledWith(expect.any(Error));
});
