import {
  Canvas,
  DashPathEffect,
  Group,
  Line,
  Rect,
} from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { usePalette } from '../../../contexts/theme';
import { useIsScreenActive } from '../../../contexts/useIsScreenActive';
import { getOffsetColor } from '../../../controls/offsetAppearance';
import { getStrobeCents } from '../../../model/tuner/tunerSelectors';
import type { TunerState } from '../../../model/tuner/tunerState';
import { sizes } from '../../../theme';
import { computeStrobeVelocity } from './centsScale';
import { useTunerSharedValue, useTunerValue } from './tunerContext';

const PATTERN_WIDTH = 72;
const ROW_GAP = 2;
const ROWS = [
  { stripeWidth: PATTERN_WIDTH / 2, opacity: 1 },
  { stripeWidth: PATTERN_WIDTH / 4, opacity: 0.78 },
  { stripeWidth: PATTERN_WIDTH / 8, opacity: 0.56 },
];

function getVelocity(state: TunerState): number {
  return computeStrobeVelocity(getStrobeCents(state) ?? 0);
}

/** Integrates the velocity on the UI thread, and requests no frames while the strobe is still or hidden. */
function useStrobeTransform() {
  const isScreenActive = useIsScreenActive();
  const isMoving = useTunerValue(state => getVelocity(state) !== 0);
  const velocity = useTunerSharedValue(getVelocity);
  const offset = useSharedValue(0);
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedSeconds = (timeSincePreviousFrame ?? 0) / 1000;
    offset.set(
      (offset.get() + velocity.get() * elapsedSeconds) % PATTERN_WIDTH,
    );
  }, false);
  useEffect(
    () => frameCallback.setActive(isScreenActive && isMoving),
    [frameCallback, isScreenActive, isMoving],
  );
  return useDerivedValue(() => [{ translateX: offset.get() }]);
}

/** Stripes that drift left when the pitch is flat and right when it is sharp. */
export function Strobe({ rowHeight }: { rowHeight: number }) {
  const palette = usePalette();
  const color = useTunerValue(state => getOffsetColor(getStrobeCents(state)));
  const transform = useStrobeTransform();
  const rowPitch = rowHeight + ROW_GAP;
  return (
    <View
      aria-hidden
      testID="strobe"
      style={{ height: ROWS.length * rowPitch - ROW_GAP }}
    >
      <Canvas style={styles.canvas}>
        {ROWS.map(({ stripeWidth, opacity }, rowIndex) => (
          <Group
            key={rowIndex}
            transform={[{ translateY: rowIndex * rowPitch }]}
          >
            <Rect
              x={0}
              y={0}
              width={sizes.maxContentWidth}
              height={rowHeight}
              color={palette.panel}
            />
            <Group transform={transform} opacity={opacity}>
              <Line
                p1={{ x: -PATTERN_WIDTH, y: rowHeight / 2 }}
                p2={{
                  x: sizes.maxContentWidth + PATTERN_WIDTH,
                  y: rowHeight / 2,
                }}
                strokeWidth={rowHeight}
                color={palette[color === 'dim' ? 'line' : color]}
              >
                <DashPathEffect intervals={[stripeWidth, stripeWidth]} />
              </Line>
            </Group>
          </Group>
        ))}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
