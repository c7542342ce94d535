import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_HEIGHT = 740;

/** True on a short screen, where live screens use a denser layout to avoid scrolling. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
}
