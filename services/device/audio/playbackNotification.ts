import { PlaybackNotificationManager } from 'react-native-audio-api';
import { displayName } from '../../../app.json';
import { createTaskQueue } from '../../taskQueue';

const STOP_EVENTS = [
  'playbackNotificationPause',
  'playbackNotificationStop',
  'playbackNotificationDismissed',
] as const;

/** Android starts with no control enabled, and iOS with all of these. */
const UNUSED_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;

// `enableControl` also shows the notification, so it must not overtake `hide`.
const enqueueTask = createTaskQueue();

/** Playback continues in the foreground without the notification. */
function logNotificationError(error: unknown) {
  console.warn('Playback notification update failed', error);
}

/**
 * Shows the lock-screen controls, which also starts Android's foreground
 * service. Returns the function that hides them.
 */
export function showPlaybackNotification(
  title: string,
  onStopRequest: () => void,
): () => void {
  const subscriptions = STOP_EVENTS.map(eventName =>
    PlaybackNotificationManager.addEventListener(eventName, onStopRequest),
  );
  enqueueTask(async () => {
    await PlaybackNotificationManager.show({
      title,
      artist: displayName,
      state: 'playing',
    });
    await PlaybackNotificationManager.enableControl('pause', true);
    for (const control of UNUSED_CONTROLS) {
      await PlaybackNotificationManager.enableControl(control, false);
    }
  }).catch(logNotificationError);

  return () => {
    subscriptions.forEach(subscription => subscription.remove());
    enqueueTask(() => PlaybackNotificationManager.hide()).catch(
      logNotificationError,
    );
  };
}
