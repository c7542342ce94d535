import { G } from 'react-native-svg';
import { SvgLabel } from '../../../../controls/SvgLabel';
import { DrawingFrame } from './DrawingFrame';
import { Shape, Stroke } from './primitives';

const NECKS = [
  {
    endY: 35,
    centerY: 52,
    color: 'caution',
    state: 'Too much relief',
    remedy: 'Turn clockwise',
  },
  {
    endY: 35,
    centerY: 39,
    color: 'good',
    state: 'A slight curve',
    remedy: 'Leave it',
  },
  {
    endY: 44,
    centerY: 33,
    color: 'caution',
    state: 'Bowed back',
    remedy: 'Turn anticlockwise',
  },
] as const;

export function NeckShapesDrawing() {
  return (
    <DrawingFrame
      height={208}
      label="Three necks from the side. With too much relief, turn the rod clockwise. With a slight curve, leave it. With a backward bow, turn it anticlockwise."
    >
      {NECKS.map(({ endY, centerY, color, state, remedy }, index) => (
        <G key={state} transform={`translate(0 ${index * 68})`}>
          <SvgLabel x={14} y={22} anchor="start" text={state} />
          <SvgLabel x={306} y={22} anchor="end" color={color} text={remedy} />
          <Shape
            d={`M14 ${endY} Q87 ${centerY} 160 ${centerY} T306 ${endY} v12 Q233 ${centerY + 12} 160 ${centerY + 12} T14 ${endY + 12} Z`}
          />
          <Stroke d="M14 32 H306" color="accent" width={2} />
        </G>
      ))}
    </DrawingFrame>
  );
}
