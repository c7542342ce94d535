import Svg, { Circle, Rect } from 'react-native-svg';
import { usePalette } from '../../contexts/theme';
import type { PedalCategory } from '../../model/pedal';
import type { ColorName } from '../../theme';

const CATEGORY_COLORS: Record<PedalCategory, ColorName> = {
  tuner: 'text',
  filter: 'caution',
  compressor: 'bad',
  pitch: 'caution',
  drive: 'good',
  modulation: 'humid',
  delay: 'accent',
  reverb: 'violet',
  looper: 'bad',
  other: 'dim',
};

/** A stompbox with two knobs and a footswitch. */
export function PedalIcon({ category }: { category: PedalCategory }) {
  const color = usePalette()[CATEGORY_COLORS[category]];
  return (
    <Svg aria-hidden width={30} height={42}>
      <Rect
        x={1}
        y={1}
        width={28}
        height={40}
        rx={3}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      <Circle cx={10.5} cy={10} r={2.5} fill={color} />
      <Circle cx={19.5} cy={10} r={2.5} fill={color} />
      <Circle cx={15} cy={30} r={4.5} fill="none" stroke={color} />
      <Circle cx={15} cy={30} r={2.5} fill={color} />
    </Svg>
  );
}
