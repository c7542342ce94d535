import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { spacing } from '../../../theme';
import { computeScalePosition, OffsetScale } from './OffsetScale';
import { getOffsetColor } from './takeAppearance';

const DOT_COUNT = 8;
/** At the end of the scale, half of the dot fits in the screen's padding. */
const LATEST_DOT_SIZE = 2 * spacing.lg;
const TRAIL_DOT_SIZE = 12;
const TRAIL_ROW_HEIGHT = 16;
const PLOT_HEIGHT = spacing.sm + LATEST_DOT_SIZE + DOT_COUNT * TRAIL_ROW_HEIGHT;

/** `age` is the number of later hits. */
function OffsetDot({ offsetMs, age }: { offsetMs: number; age: number }) {
  const palette = usePalette();
  const size = age === 0 ? LATEST_DOT_SIZE : TRAIL_DOT_SIZE;
  const dotStyle = {
    width: size,
    height: size,
    left: computeScalePosition(offsetMs),
    marginLeft: -size / 2,
    top: spacing.sm + LATEST_DOT_SIZE - size + age * TRAIL_ROW_HEIGHT,
    opacity: 1 - age / DOT_COUNT,
    backgroundColor: palette[getOffsetColor(offsetMs)],
  };
  return <View style={[styles.dot, dotStyle]} />;
}

/** The latest hit as a large dot, above a fading trail of earlier ones. */
export function OffsetDots({ offsetsMs }: { offsetsMs: readonly number[] }) {
  const palette = usePalette();
  const newestFirst = offsetsMs.slice(-DOT_COUNT).reverse();
  return (
    <OffsetScale label="Timing of your latest notes" height={PLOT_HEIGHT}>
      <View style={[styles.centerLine, { backgroundColor: palette.line }]} />
      {newestFirst.map((offsetMs, age) => (
        <OffsetDot key={age} offsetMs={offsetMs} age={age} />
      ))}
    </OffsetScale>
  );
}

const styles = StyleSheet.create({
  centerLine: { flex: 1, width: 1, alignSelf: 'center' },
  dot: { position: 'absolute', borderRadius: LATEST_DOT_SIZE / 2 },
});
