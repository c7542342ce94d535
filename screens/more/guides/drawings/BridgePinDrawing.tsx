import { SvgLabel } from '../../../../controls/SvgLabel';
import { DrawingFrame } from './DrawingFrame';
import { Shape, Stroke } from './primitives';

export function BridgePinDrawing() {
  return (
    <DrawingFrame
      height={164}
      label="A cut through the bridge. The ball end rests under the top, beside the pin and not on its tip."
    >
      <Shape d="M14 88 H306 V98 H14 Z M110 98 H250 V106 H110 Z" />
      <Shape d="M90 88 V68 H230 Q256 70 262 88 Z" />
      <Shape d="M112 76 V48 Q117 40 122 48 V76 Z" color="dim" />
      <Shape d="M182 64 A14 14 0 1 1 200 64 L196 146 H188 Z" color="dim" />
      <Stroke d="M16 44 L118 42 L178 68 L180 108" color="accent" width={3} />
      <Stroke d="M176 115 h0.1" color="accent" width={17} />
      <SvgLabel x={14} y={30} anchor="start" text="To the neck" />
      <SvgLabel x={214} y={52} anchor="start" text="Pin" />
      <SvgLabel
        x={14}
        y={132}
        anchor="start"
        text="Ball tight under the top,"
      />
      <SvgLabel x={14} y={148} anchor="start" text="not on the pin’s tip" />
    </DrawingFrame>
  );
}
