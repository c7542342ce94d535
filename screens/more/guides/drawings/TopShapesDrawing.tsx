import { G } from 'react-native-svg';
import { SvgLabel } from '../../../../controls/SvgLabel';
import { capitalizeFirst } from '../../../../text/formatText';
import { FLAG_APPEARANCES } from '../../room/flagAppearance';
import { DrawingFrame } from './DrawingFrame';
import { Shape, Stroke } from './primitives';

const TOPS = [
  { flag: 'dry', centerY: 43, caption: 'Sunken' },
  { flag: 'stable', centerY: 33, caption: 'Slight dome' },
  { flag: 'humid', centerY: 23, caption: 'Bulging' },
] as const;

export function TopShapesDrawing() {
  return (
    <DrawingFrame
      height={130}
      label="Three guitar bodies from the end. A dry top is sunken, a stable top is slightly domed and a humid top bulges."
    >
      {TOPS.map(({ flag, centerY, caption }, index) => {
        const { color } = FLAG_APPEARANCES[flag];
        const topPath = `M0 36 Q22 ${centerY} 44 ${centerY} T88 36`;
        return (
          <G key={flag} transform={`translate(${14 + index * 102} 0)`}>
            <Shape d={`${topPath} V76 Q44 82 0 76 Z`} />
            <Shape d={`M30 ${centerY} v-7 h28 v7 Z`} color="dim" />
            <Stroke d={topPath} color={color} width={3} />
            <SvgLabel
              x={44}
              y={100}
              color={color}
              text={capitalizeFirst(flag)}
            />
            <SvgLabel x={44} y={117} text={caption} />
          </G>
        );
      })}
    </DrawingFrame>
  );
}
