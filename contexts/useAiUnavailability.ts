import { useSyncExternalStore } from 'react';
import { useServices } from './services';
import { useSettings } from './settings';

interface AiUnavailability {
  title: string;
  /** A second line, when `title` does not state the cause. */
  cause?: string;
  advice: string;
}

/** Returns why nothing may be sent to the AI, in the player's words, or null if it is available. */
export function useAiUnavailability(): AiUnavailability | null {
  const { aiClient, connectivity } = useServices();
  const { aiEnabled } = useSettings();
  const isOnline = useSyncExternalStore(
    connectivity.subscribe,
    connectivity.isOnline,
  );
  if (!aiEnabled) {
    return {
      title: 'Needs a connection',
      cause: 'AI is off in Settings',
      advice: 'AI is off. Turn it on under More, then Settings.',
    };
  }
  if (!isOnline) {
    return {
      title: 'Needs a connection',
      advice: 'You’re offline. Connect to Wi-Fi or mobile data to ask.',
    };
  }
  if (!aiClient.isConfigured) {
    return {
      title: 'Not in this version',
      advice:
        'This version of the app has no AI server. Everything else works without one.',
    };
  }
  return null;
}
