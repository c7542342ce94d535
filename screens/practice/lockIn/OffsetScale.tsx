import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../../audio/statistics';
import { usePalette } from '../../../contexts/theme';
import { Text } from '../../../controls/Text';
import { POCKET_MS } from '../../../model/lockInSession';
import { OFFSET_RANGE_MS } from '../../../model/offsetHistogram';
import { formatSigned } from '../../../text/formatNumber';
import { spacing } from '../../../theme';

const TICK_WIDTH = 80;
const TICKS = [
  { offsetMs: -POCKET_MS, label: formatSigned(-POCKET_MS) },
  { offsetMs: 0, label: '0' },
  { offsetMs: POCKET_MS, label: `${formatSigned(POCKET_MS)} ms` },
];

/** The horizontal position of `offsetMs` within an OffsetScale. */
export function computeScalePosition(offsetMs: number): `${number}%` {
  return `${50 + 50 * clamp(offsetMs / OFFSET_RANGE_MS, -1, 1)}%`;
}

interface OffsetScaleProps {
  /** Describes the plot for screen readers. */
  label: string;
  height: number;
  children: ReactNode;
}

/** A plot area that runs from ahead to behind, with the pocket shaded. */
export function OffsetScale({ label, height, children }: OffsetScaleProps) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={label}>
      <View style={[styles.plot, { height, borderColor: palette.line }]}>
        <View style={[styles.pocket, { backgroundColor: palette.goodBand }]} />
        {children}
      </View>
      <View style={styles.axis}>
        <Text variant="annotation" color="dim">
          Ahead
        </Text>
        {TICKS.map(tick => (
          <Text
            key={tick.offsetMs}
            variant="annotation"
            color="dim"
            align="center"
            style={[styles.tick, { left: computeScalePosition(tick.offsetMs) }]}
          >
            {tick.label}
          </Text>
        ))}
        <Text variant="annotation" color="dim">
          Behind
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderBottomWidth: 1 },
  pocket: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: computeScalePosition(-POCKET_MS),
    right: computeScalePosition(-POCKET_MS),
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
});
