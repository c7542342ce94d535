import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../../contexts/theme';
import { Icon } from '../../../controls/Icon';
import {
  getOffsetColor,
  getOffsetIcon,
} from '../../../controls/offsetAppearance';
import { useLayoutSize } from '../../../controls/useLayoutSize';
import { TOLERANCE_CENTS } from '../../../model/cents';
import { sizes } from '../../../theme';
import { computeDeflection } from './centsScale';

const MARKER_HEIGHT = 26;
const TRACK_WIDTH = 4;
const TRANSITION_MS = 140;

interface MarkerProps {
  cents: number;
  /** The distance from the center to full scale. */
  travel: number;
}

function Marker({ cents, travel }: MarkerProps) {
  const backgroundColor = usePalette()[getOffsetColor(cents)];
  const targetDeflection = computeDeflection(cents, 'meter');
  const deflection = useDerivedValue(() =>
    withTiming(targetDeflection, { duration: TRANSITION_MS }),
  );
  const stemStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (-deflection.get() * travel) / 2 },
      { scaleY: Math.abs(deflection.get()) },
    ],
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -deflection.get() * travel }],
  }));
  return (
    <>
      <Animated.View
        style={[styles.track, { backgroundColor, height: travel }, stemStyle]}
      />
      <Animated.View style={[styles.marker, { backgroundColor }, markerStyle]}>
        <Icon name={getOffsetIcon(cents)} color="ground" size={16} />
      </Animated.View>
    </>
  );
}

/** A vertical scale with sharp at the top. It has no marker if `cents` is null. */
export function MeterGauge({ cents }: { cents: number | null }) {
  const palette = usePalette();
  const { height, onLayout } = useLayoutSize();
  const travel = Math.max(0, height - MARKER_HEIGHT) / 2;
  const bandHeight = 2 * travel * computeDeflection(TOLERANCE_CENTS, 'meter');
  return (
    <View style={styles.gauge} onLayout={onLayout}>
      <View
        style={[
          styles.band,
          { backgroundColor: palette.goodBand, height: bandHeight },
        ]}
      />
      <View style={[styles.track, { backgroundColor: palette.line, height }]} />
      {cents !== null && <Marker cents={cents} travel={travel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: { position: 'absolute', width: '100%' },
  track: {
    position: 'absolute',
    width: TRACK_WIDTH,
    borderRadius: TRACK_WIDTH / 2,
  },
  marker: {
    width: 40,
    height: MARKER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.borderRadius,
  },
});
