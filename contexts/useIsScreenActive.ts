import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** On iOS an `inactive` app is still visible, under a dialog or Control Center. */
function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  return isFocused && isVisible;
}
