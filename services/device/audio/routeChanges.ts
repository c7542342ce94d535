import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

export type RouteChange = 'deviceAdded' | 'deviceRemoved';

type RouteChangeListener = (change: RouteChange) => void;

const POLL_INTERVAL_MS = 1000;

function subscribeToRouteEvents(listener: RouteChangeListener): () => void {
  // Other reasons include the app's own category changes, which would loop.
  const subscription = AudioManager.addSystemEventListener(
    'routeChange',
    ({ reason }) => {
      if (reason === 'NewDeviceAvailable') {
        listener('deviceAdded');
      } else if (reason === 'OldDeviceUnavailable') {
        listener('deviceRemoved');
      }
    },
  );
  return () => subscription.remove();
}

/** Resolves with null if the list is unavailable, so that the next poll retries. */
async function listDeviceIds(): Promise<string[] | null> {
  try {
    const { availableInputs, availableOutputs } =
      await AudioManager.getDevicesInfo();
    return [...availableInputs, ...availableOutputs].map(device => device.id);
  } catch {
    return null;
  }
}

function pollDeviceList(listener: RouteChangeListener): () => void {
  let knownIds: string[] | null = null;
  let isSubscribed = true;

  async function compareDeviceIds() {
    const currentIds = await listDeviceIds();
    if (!currentIds || !isSubscribed) {
      return;
    }
    const previousIds = knownIds ?? currentIds;
    knownIds = currentIds;
    if (previousIds.some(id => !currentIds.includes(id))) {
      listener('deviceRemoved');
    } else if (currentIds.length > previousIds.length) {
      listener('deviceAdded');
    }
  }

  compareDeviceIds();
  const timer = setInterval(compareDeviceIds, POLL_INTERVAL_MS);
  return () => {
    isSubscribed = false;
    clearInterval(timer);
  };
}

/**
 * Android emits no route event, and reopens a disconnected input without
 * reconfiguring its resampler, which can shift the pitch. Polling detects that.
 */
export function subscribeToRouteChanges(
  listener: RouteChangeListener,
): () => void {
  return Platform.OS === 'android'
    ? pollDeviceList(listener)
    : subscribeToRouteEvents(listener);
}
