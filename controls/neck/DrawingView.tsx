import {
  Canvas,
  DashPathEffect,
  Line,
  RoundedRect,
} from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/theme';
import { fonts, type Palette } from '../../theme';
import { Text } from '../Text';
import type { Dot, Drawing, Label, Segment } from './drawing';

const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 26;
const OUTLINE_WIDTH = 1.5;
const SQUARE_CORNER_RATIO = 0.4;

// React context does not reach into a Skia canvas, so the palette is passed down.
function renderDot(
  { center, radius, color, isOutlined, isSquare }: Dot,
  key: number,
  palette: Palette,
) {
  const halfSize = isOutlined ? radius - OUTLINE_WIDTH : radius;
  return (
    <RoundedRect
      key={key}
      x={center.x - halfSize}
      y={center.y - halfSize}
      width={2 * halfSize}
      height={2 * halfSize}
      r={isSquare ? halfSize * SQUARE_CORNER_RATIO : halfSize}
      color={palette[color]}
      style={isOutlined ? 'stroke' : 'fill'}
      strokeWidth={OUTLINE_WIDTH}
    />
  );
}

function renderSegment(
  { from, to, width, color, isDashed }: Segment,
  key: number,
  palette: Palette,
) {
  return (
    <Line
      key={key}
      p1={from}
      p2={to}
      strokeWidth={width}
      color={palette[color]}
    >
      {isDashed && <DashPathEffect intervals={[4, 4]} />}
    </Line>
  );
}

function renderLabel({ center, text, fontSize, color }: Label, key: number) {
  const left = center.x - LABEL_WIDTH / 2;
  const top = center.y - LABEL_HEIGHT / 2;
  return (
    <Text
      key={key}
      color={color}
      align="center"
      allowFontScaling={false}
      style={[styles.label, { left, top, fontSize }]}
    >
      {text}
    </Text>
  );
}

/**
 * Fills its parent with `drawings` on one canvas. Labels are native text, which
 * falls back to system fonts for ♯ and ♭. The parent supplies the accessible name.
 */
export function DrawingView({ drawings }: { drawings: Drawing[] }) {
  const palette = usePalette();
  const inlays = drawings.flatMap(drawing => drawing.inlays);
  const segments = drawings.flatMap(drawing => drawing.segments);
  const dots = drawings.flatMap(drawing => drawing.dots);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Canvas style={styles.canvas}>
        {inlays.map((inlay, index) => renderDot(inlay, index, palette))}
        {segments.map((segment, index) =>
          renderSegment(segment, index, palette),
        )}
        {dots.map((dot, index) => renderDot(dot, index, palette))}
      </Canvas>
      {drawings.flatMap(drawing => drawing.labels).map(renderLabel)}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  canvas: { flex: 1 },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    lineHeight: LABEL_HEIGHT,
    fontFamily: fonts.semiBold,
  },
});
