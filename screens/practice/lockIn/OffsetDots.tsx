import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { useIsCompactHeight } from '../../../controls/useIsCompactHeight';
import { spacing } from '../../../theme';
import { computeScalePosition, OffsetScale } from './OffsetScale';
import { getHitColor } from './takeAppearance';

const DOT_COUNT = 8;
const COMPACT_DOT_COUNT = 4;
/** At the end of the scale, half of the dot fits in the screen's padding. */
const LATEST_DOT_SIZE = 2 * spacing.lg;
const TRAIL_DOT_SIZE = 12;
const TRAIL_ROW_HEIGHT = 16;

interface OffsetDotProps {
  offsetMs: number;
  /** The number of later hits. */
  age: number;
  opacity: number;
}

function OffsetDot({ offsetMs, age, opacity }: OffsetDotProps) {
  const palette = usePalette();
  const size = age === 0 ? LATEST_DOT_SIZE : TRAIL_DOT_SIZE;
  const dotStyle = {
    width: size,
    height: size,
    left: computeScalePosition(offsetMs),
    marginLeft: -size / 2,
    top: spacing.sm + LATEST_DOT_SIZE - size + age * TRAIL_ROW_HEIGHT,
    opacity,
    backgroundColor: palette[getHitColor(offsetMs)],
  };
  return <View style={[styles.dot, dotStyle]} />;
}

/** The latest hit as a large dot, above a fading trail of earlier ones. */
export function OffsetDots({ offsetsMs }: { offsetsMs: readonly number[] }) {
  const palette = usePalette();
  const dotCount = useIsCompactHeight() ? COMPACT_DOT_COUNT : DOT_COUNT;
  const height = LATEST_DOT_SIZE + dotCount * TRAIL_ROW_HEIGHT;
  const newestFirst = offsetsMs.slice(-dotCount).reverse();
  return (
    <OffsetScale label="Timing of your latest notes" height={height}>
      <View style={[styles.centerLine, { backgroundColor: palette.line }]} />
      {newestFirst.map((offsetMs, age) => (
        <OffsetDot
          key={age}
          offsetMs={offsetMs}
          age={age}
          opacity={1 - age / dotCount}
        />
      ))}
    </OffsetScale>
  );
}

const styles = StyleSheet.create({
  centerLine: { flex: 1, width: 1, alignSelf: 'center' },
  dot: { position: 'absolute', borderRadius: LATEST_DOT_SIZE / 2 },
});
