import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/theme';
import { sizes, type ColorName } from '../theme';

interface ProgressBarProps {
  /** The screen-reader label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
}: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: palette[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: sizes.borderRadius,
    overflow: 'hidden',
  },
});
