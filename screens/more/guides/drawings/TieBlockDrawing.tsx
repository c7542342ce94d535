import { SvgLabel } from '../../../../controls/SvgLabel';
import { DrawingFrame } from './DrawingFrame';
import { Shape, Stroke } from './primitives';

export function TieBlockDrawing() {
  return (
    <DrawingFrame
      height={164}
      label="The tie block from the side. The string goes through it, back over the top and round itself, and the tail is trapped behind the back edge."
    >
      <Shape d="M14 122 H306 V130 H14 Z M50 122 V84 H92 V112 H150 V70 H240 V122 Z" />
      <Shape d="M66 92 V62 Q71 54 76 62 V92 Z" color="dim" />
      <Stroke d="M152 104 H238" color="ground" width={9} />
      <Stroke
        d="M16 57 L72 56 L148 104 H240 Q250 104 250 92 V74 Q250 62 236 62 H152 L118 78"
        color="accent"
        width={3.5}
      />
      <Stroke
        d="M118 78 C102 88 114 102 126 94 M132 87 Q146 66 162 66 M170 58 Q180 48 188 60 Q194 68 202 66 M210 58 Q220 48 228 60 Q244 68 244 84 L270 92"
        color="caution"
        width={3.5}
      />
      <SvgLabel x={14} y={42} anchor="start" text="To the neck" />
      <SvgLabel
        x={306}
        y={22}
        anchor="end"
        color="caution"
        text="The last wrap sits"
      />
      <SvgLabel
        x={306}
        y={38}
        anchor="end"
        color="caution"
        text="behind the back edge"
      />
      <Stroke d="M286 46 L262 80" />
      <SvgLabel x={71} y={150} text="Saddle" />
      <SvgLabel x={195} y={150} text="Tie block" />
    </DrawingFrame>
  );
}
