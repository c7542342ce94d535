import { Text } from 'react-native-svg';
import { usePalette } from '../contexts/theme';
import { fonts, typography, type ColorName } from '../theme';

interface SvgLabelProps {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
}

/** Themed text inside an SVG drawing. `y` is the baseline. */
export function SvgLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'dim',
}: SvgLabelProps) {
  const palette = usePalette();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={palette[color]}
      fontFamily={fonts.medium}
      fontSize={typography.annotation.fontSize}
    >
      {text}
    </Text>
  );
}
