import { Path } from 'react-native-svg';
import { usePalette } from '../../../../contexts/theme';
import type { ColorName } from '../../../../theme';

interface PathProps {
  /** SVG path data. */
  d: string;
  color?: ColorName;
}

export function Shape({ d, color = 'line' }: PathProps) {
  const palette = usePalette();
  return <Path d={d} fill={palette[color]} stroke={palette.dim} />;
}

export function Stroke({
  d,
  color = 'dim',
  width = 1,
}: PathProps & { width?: number }) {
  const palette = usePalette();
  return <Path d={d} stroke={palette[color]} strokeWidth={width} />;
}
