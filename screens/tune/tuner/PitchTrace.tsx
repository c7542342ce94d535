import { Canvas, Points, Rect } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { getOffsetColor } from '../../../controls/offsetAppearance';
import { useLayoutSize } from '../../../controls/useLayoutSize';
import { TOLERANCE_CENTS } from '../../../model/cents';
import { TRACE_LENGTH, type TunerState } from '../../../model/tuner/tunerState';
import { computeDeflection } from './centsScale';
import { useTunerSharedValue, useTunerValue } from './tunerContext';

const STROKE_WIDTH = 2.5;

/** The last few seconds of pitch, newest on the right, over the in-tune band. */
export function PitchTrace() {
  const palette = usePalette();
  const { width, height, onLayout } = useLayoutSize();
  const centerY = height / 2;
  const amplitude = Math.max(0, centerY - STROKE_WIDTH);
  const computePoints = useCallback(
    ({ traceCents }: TunerState) =>
      traceCents.map((cents, index) => ({
        x:
          (width * (TRACE_LENGTH - traceCents.length + index)) /
          (TRACE_LENGTH - 1),
        y: centerY - amplitude * computeDeflection(cents, 'trace'),
      })),
    [width, centerY, amplitude],
  );
  const points = useTunerSharedValue(computePoints);
  const color = useTunerValue(({ pitch }) =>
    getOffsetColor(pitch && pitch.cents),
  );
  const bandHeight =
    2 * amplitude * computeDeflection(TOLERANCE_CENTS, 'trace');
  return (
    <View aria-hidden style={styles.trace} onLayout={onLayout}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Rect
          x={0}
          y={centerY - bandHeight / 2}
          width={width}
          height={bandHeight}
          color={palette.goodBand}
        />
        <Points
          points={points}
          mode="polygon"
          style="stroke"
          strokeCap="round"
          strokeWidth={STROKE_WIDTH}
          color={palette[color]}
        />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  trace: { flexGrow: 1, minHeight: 40 },
});
