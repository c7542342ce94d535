import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { AudioProvider } from '../../contexts/audio';
import { createQueryClient } from '../../contexts/queryClient';
import { ServicesContext } from '../../contexts/services';
import { SettingsContext } from '../../contexts/settings';
import { useMicrophone } from '../../contexts/useMicrophone';
import { usePlayback } from '../../contexts/usePlayback';
import { settingsSchema } from '../../model/settings';
import { flushPromises } from '../support/flushPromises';
import {
  createFakePermissions,
  createTestServices,
} from '../support/testServices';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

function runAction(action: () => unknown) {
  return act(async () => {
    action();
    await flushPromises();
  });
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return runAction(() =>
    appStateListeners.forEach(listener => listener(state)),
  );
}

/** Renders `useHook` in the Tune route of a stack that also has a More route. */
async function renderScreenHook<Result>(useHook: () => Result, overrides = {}) {
  const services = await createTestServices(overrides);
  const queryClient = createQueryClient();
  const settings = settingsSchema.parse({});
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SettingsContext value={settings}>
          <AudioProvider>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator>
                <Stack.Screen name="Tune">{() => children}</Stack.Screen>
                <Stack.Screen name="More">{() => null}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </AudioProvider>
        </SettingsContext>
      </QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useHook, { wrapper });
  await act(flushPromises);
  return { ...services, result };
}

describe('useMicrophone', () => {
  async function renderMicrophone({
    isEnabled = true,
    permissions = createFakePermissions(),
  } = {}) {
    const callbacks = {
      onStream: jest.fn(() => jest.fn()),
      onStreamEnd: jest.fn(),
    };
    const rendered = await renderScreenHook(
      () => useMicrophone({ isEnabled, ...callbacks }),
      { permissions },
    );
    return { ...rendered, ...callbacks };
  }

  test('listens and keeps the screen awake when permitted', async () => {
    const { result, keepAwake } = await renderMicrophone();

    expect(result.current.status).toBe('listening');
    expect(keepAwake.isActive()).toBe(true);
  });

  test('does not prompt while disabled', async () => {
    const permissions = createFakePermissions('requestable');

    await renderMicrophone({ isEnabled: false, permissions });

    expect(permissions.request).not.toHaveBeenCalled();
  });

  test.each([
    ['screen', () => runAction(() => navigation.navigate('More'))],
    ['app', () => setAppState('background')],
  ])('releases everything on leaving the %s', async (_name, leave) => {
    const { audioSource, keepAwake, onStreamEnd } = await renderMicrophone();

    await leave();

    expect(audioSource.isCapturing()).toBe(false);
    expect(keepAwake.isActive()).toBe(false);
    expect(onStreamEnd).toHaveBeenCalledTimes(1);
  });

  test('starts a new stream on returning to the foreground', async () => {
    const { onStream } = await renderMicrophone();

    await setAppState('background');
    await setAppState('active');

    expect(onStream).toHaveBeenCalledTimes(2);
  });

  test('an interruption ends the stream', async () => {
    const { audioSource, result, onStreamEnd } = await renderMicrophone();

    await runAction(audioSource.interrupt);

    expect(result.current.status).toBe('interrupted');
    expect(onStreamEnd).toHaveBeenCalledTimes(1);
  });

  test('a route change ends one stream and starts another', async () => {
    const { audioSource, onStream, onStreamEnd } = await renderMicrophone();

    await runAction(audioSource.restart);

    expect(onStreamEnd).toHaveBeenCalledTimes(1);
    expect(onStream).toHaveBeenCalledTimes(2);
  });

  test('retry recovers from a failure', async () => {
    const { audioSource, result } = await renderMicrophone();
    await runAction(audioSource.fail);
    expect(result.current.status).toBe('failed');

    await runAction(result.current.retry);

    expect(result.current.status).toBe('listening');
  });

  test.each([
    ['granted', 'granted', 'listening'],
    ['requestable', 'requestable', 'denied'],
    ['blocked', 'requestable', 'denied'],
  ])(
    'a prompt that backgrounds the app and resolves %s is shown once',
    async (requestedStatus, checkedStatus, status) => {
      const permissions = createFakePermissions('requestable');
      let resolveRequest: (status: string) => void;
      permissions.request.mockReturnValue(
        new Promise(resolve => (resolveRequest = resolve)),
      );
      const { result } = await renderMicrophone({ permissions });

      await setAppState('background');
      permissions.check.mockResolvedValue(checkedStatus);
      await runAction(() => resolveRequest(requestedStatus));
      await setAppState('active');

      expect(permissions.request).toHaveBeenCalledTimes(1);
      expect(result.current).toMatchObject({
        status,
        permission: { status: requestedStatus },
      });
    },
  );

  test('listens after the permission is granted in the system settings', async () => {
    const permissions = createFakePermissions('blocked');
    const { result } = await renderMicrophone({ permissions });

    await setAppState('background');
    permissions.check.mockResolvedValue('granted');
    await setAppState('active');

    expect(result.current.status).toBe('listening');
  });
});

describe('usePlayback', () => {
  const ONE_SECOND_TONE = {
    samples: new Float32Array(16000),
    sampleRate: 16000,
  };

  async function renderPlayingHook() {
    const rendered = await renderScreenHook(usePlayback);
    await runAction(() => rendered.result.current.play(ONE_SECOND_TONE));
    return rendered;
  }

  test('isPlaying is true until the sound ends', async () => {
    const { audioOutput, result } = await renderPlayingHook();
    await runAction(() => audioOutput.advance(0.9));
    expect(result.current.isPlaying).toBe(true);

    await runAction(() => audioOutput.advance(0.1));

    expect(result.current.isPlaying).toBe(false);
  });

  test('a second sound replaces the first', async () => {
    const { audioOutput, result } = await renderPlayingHook();

    await runAction(() => result.current.play(ONE_SECOND_TONE));

    expect(audioOutput.openStreams.size).toBe(1);
  });

  test('leaving the screen stops the sound', async () => {
    const { audioOutput } = await renderPlayingHook();

    await runAction(() => navigation.navigate('More'));

    expect(audioOutput.openStreams.size).toBe(0);
  });

  test('stop cancels a file that is still loading', async () => {
    const { audioOutput, result } = await renderScreenHook(usePlayback);

    await runAction(() => {
      result.current.play({ uri: 'file:///clip.wav' });
      result.current.stop();
    });

    expect(audioOutput.openStreams.size).toBe(0);
  });

  test('a failure resets isPlaying', async () => {
    const { audioOutput, result } = await renderScreenHook(usePlayback);
    audioOutput.failNextOpen();

    await runAction(() => result.current.play(ONE_SECOND_TONE));

    expect(result.current.isPlaying).toBe(false);
  });
});
