import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../contexts/theme';
import { POCKET_MS } from '../../../model/lockInSession';
import { computeOffsetHistogram } from '../../../model/offsetHistogram';
import { OffsetScale } from './OffsetScale';

const TALLEST_BAR_RATIO = 0.9;
const MIN_BAR_HEIGHT = 4;

function describeOffsets(offsetsMs: readonly number[]): string {
  const aheadCount = offsetsMs.filter(offsetMs => offsetMs < -POCKET_MS).length;
  const behindCount = offsetsMs.filter(offsetMs => offsetMs > POCKET_MS).length;
  const inPocketCount = offsetsMs.length - aheadCount - behindCount;
  return `Timing histogram: ${aheadCount} ahead, ${inPocketCount} in the pocket, ${behindCount} behind`;
}

interface OffsetHistogramProps {
  offsetsMs: readonly number[];
  height: number;
}

export function OffsetHistogram({ offsetsMs, height }: OffsetHistogramProps) {
  const palette = usePalette();
  const bins = computeOffsetHistogram(offsetsMs);
  const heightPerHit =
    (TALLEST_BAR_RATIO * height) / Math.max(...bins.map(bin => bin.count));
  return (
    <OffsetScale label={describeOffsets(offsetsMs)} height={height}>
      <View style={styles.bars}>
        {bins.map(({ count, isInPocket }, index) => {
          const barStyle = {
            height:
              count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, count * heightPerHit),
            backgroundColor: isInPocket ? palette.good : palette.caution,
          };
          return <View key={index} style={[styles.bar, barStyle]} />;
        })}
      </View>
    </OffsetScale>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  bar: {
    flex: 1,
    marginHorizontal: 2,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
  },
});
