import type { ComponentType } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSettings } from '../../../contexts/settings';
import type { StringTarget } from '../../../model/tuner/stringTargets';
import { sizes, spacing } from '../../../theme';
import { useTunerValue } from './tunerContext';

const MIN_CELL_WIDTH = 44;

export interface StringCellProps {
  target: StringTarget;
  stringIndex: number;
}

interface StringGridProps {
  Cell: ComponentType<StringCellProps>;
  style?: StyleProp<ViewStyle>;
}

/** One cell per string, in as few equal rows as keep each cell wide enough to tap. */
export function StringGrid({ Cell, style }: StringGridProps) {
  const { isLeftHanded } = useSettings();
  const targets = useTunerValue(state => state.targets);
  const { width: windowWidth } = useWindowDimensions();
  const gridWidth =
    Math.min(windowWidth, sizes.maxContentWidth) - 2 * spacing.lg;
  const rowCount = Math.ceil(
    targets.length / Math.floor(gridWidth / MIN_CELL_WIDTH),
  );
  const columnCount = Math.ceil(targets.length / rowCount);
  const cells = targets.map((target, stringIndex) => (
    <View key={stringIndex} style={{ width: `${100 / columnCount}%` }}>
      <Cell target={target} stringIndex={stringIndex} />
    </View>
  ));
  return (
    <View role="group" aria-label="Strings" style={[styles.grid, style]}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, isLeftHanded && styles.mirroredRow]}
        >
          {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center' },
  mirroredRow: { flexDirection: 'row-reverse' },
});
