import { SvgLabel } from '../../../../controls/SvgLabel';
import { DrawingFrame } from './DrawingFrame';
import { Shape, Stroke } from './primitives';

export function TunerPostDrawing() {
  return (
    <DrawingFrame
      height={150}
      label="A tuner post from the side. The string starts at the top, coils downwards and leaves for the nut from the lowest turn."
    >
      <Shape d="M14 120 H306 V138 H14 Z M128 120 V112 H192 V120 Z" />
      <Shape d="M145 112 V28 Q145 16 160 16 Q175 16 175 28 V112 Z" />
      <Stroke d="M160 42 h0.1" color="ground" width={13} />
      <Stroke
        d="M160 42 L177 48 M143 56 L177 62 M143 70 L177 76 M143 84 L177 90 L304 80"
        color="accent"
        width={5}
      />
      <SvgLabel x={14} y={40} anchor="start" text="Start at the top" />
      <SvgLabel x={14} y={72} anchor="start" text="Each turn" />
      <SvgLabel x={14} y={88} anchor="start" text="below the last" />
      <Stroke d="M124 54 V90 m-5 -7 l5 7 l5 -7" width={1.5} />
      <SvgLabel x={306} y={66} anchor="end" text="To the nut" />
    </DrawingFrame>
  );
}
