import { setImmediate as flushPromises } from 'node:timers/promises';

type ConnectivityModule =
  typeof import('../../services/device/deviceConnectivity');

/** Loads a fresh copy of netinfo over a native module that, like iOS, reports no reachability. */
function createFixture(isConnected: boolean) {
  jest.resetModules();
  const {
    AppState,
    DeviceEventEmitter,
    NativeModules,
  } = require('react-native');
  const nativeState = { type: 'wifi', isConnected };
  NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => ({ ...nativeState }),
  };
  const {
    createDeviceConnectivity,
  }: ConnectivityModule = require('../../services/device/deviceConnectivity');

  return {
    connectivity: createDeviceConnectivity(),
    nativeState,
    emitChange: (change: Partial<typeof nativeState>) =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        ...nativeState,
        ...change,
      }),
    enterForeground: () => AppState.addEventListener.mock.lastCall[1]('active'),
  };
}

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));

test('sends no reachability request', async () => {
  createFixture(true);
  await flushPromises();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('is online before the first native state arrives', () => {
  expect(createFixture(false).connectivity.isOnline()).toBe(true);
});

test.each([true, false])(
  'adopts the initial isConnected value %s',
  async isConnected => {
    const { connectivity } = createFixture(isConnected);
    await flushPromises();
    expect(connectivity.isOnline()).toBe(isConnected);
  },
);

test('notifies a subscriber only when isOnline changes', () => {
  const { connectivity, emitChange } = createFixture(true);
  const observedValues: boolean[] = [];
  connectivity.subscribe(() => observedValues.push(connectivity.isOnline()));

  emitChange({ type: 'cellular' });
  emitChange({ isConnected: false });
  emitChange({ isConnected: true });

  expect(observedValues).toEqual([false, true]);
});

test('does not notify after unsubscribing', () => {
  const { connectivity, emitChange } = createFixture(true);
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);

  unsubscribe();
  emitChange({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});

test('detects a change that occurred in the background', async () => {
  const { connectivity, nativeState, enterForeground } = createFixture(false);
  await flushPromises();

  nativeState.isConnected = true;
  enterForeground();
  await flushPromises();

  expect(connectivity.isOnline()).toBe(true);
});
