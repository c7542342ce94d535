import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks a view's size through `onLayout`. Both dimensions are 0 until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function onLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports zero width; keeping the last size avoids a redraw on return.
    if (width > 0) {
      setSize({ width, height });
    }
  }

  return { ...size, onLayout };
}
