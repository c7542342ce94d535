import { useIsFocused } from '@react-navigation/native';
import { useIsAppInForeground } from './useIsAppInForeground';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  return isFocused && isInForeground;
}
