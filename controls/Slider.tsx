import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { usePalette } from '../contexts/theme';
import type { NumberSpec } from '../text/units';
import { sizes } from '../theme';

interface SliderProps {
  /** The screen-reader label. */
  label: string;
  spec: NumberSpec;
  value: number;
  onChange(value: number): void;
}

/** Selects a whole number within the range of `spec`. */
export function Slider({ label, spec, value, onChange }: SliderProps) {
  const palette = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={spec.min}
      aria-valuemax={spec.max}
      aria-valuenow={value}
      minimumValue={spec.min}
      maximumValue={spec.max}
      step={1}
      value={value}
      onValueChange={onChange}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.line}
      thumbTintColor={palette.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: 'auto',
  },
});
