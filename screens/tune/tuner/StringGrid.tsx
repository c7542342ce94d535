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
  const cellWidth = Math.floor(
    gridWidth / Math.ceil(targets.length / rowCount),
  );
  return (
    <View
      role="group"
      aria-label="Strings"
      style={[styles.grid, isLeftHanded && styles.mirrored, style]}
    >
      {targets.map((target, stringIndex) => (
        <View key={stringIndex} style={{ width: cellWidth }}>
          <Cell target={target} stringIndex={stringIndex} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    justifyContent: 'center',
    rowGap: spacing.xs,
  },
  mirrored: { flexDirection: 'row-reverse' },
});
