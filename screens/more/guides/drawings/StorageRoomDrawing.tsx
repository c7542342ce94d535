import { SvgLabel } from '../../../../controls/SvgLabel';
import { DrawingFrame } from './DrawingFrame';
import { Shape, Stroke } from './primitives';

export function StorageRoomDrawing() {
  return (
    <DrawingFrame
      height={170}
      label="A room with a window and a radiator on one side. The closed case stands on its edge by the inside wall, away from both."
    >
      <Stroke d="M14 16 V122 H306 V16" width={2} />
      <Stroke d="M34 20 H98 V68 H34 Z M66 20 V68 M34 44 H98" width={2} />
      <Stroke
        d="M38 86 V112 M52 86 V112 M66 86 V112 M80 86 V112 M94 86 V112"
        color="bad"
        width={8}
      />
      <Stroke
        d="M106 28 L136 46 M106 44 L136 62 M106 60 L136 78"
        color="caution"
        width={2}
      />
      <Shape d="M170 88 H226 Q230 76 242 77 Q250 77 254 80 Q262 72 276 72 Q298 74 298 96 Q298 120 276 120 Q262 120 254 114 Q250 118 242 118 Q230 118 226 104 H170 Q164 96 170 88 Z" />
      <Stroke d="M240 76 V69 H258 V76" width={2} />
      <Stroke d="M232 40 l9 9 l17 -19" color="good" width={4} />
      <SvgLabel x={14} y={142} color="bad" anchor="start" text="Not here" />
      <SvgLabel x={14} y={158} anchor="start" text="Sun, heat, outside wall" />
      <SvgLabel x={306} y={142} anchor="end" color="good" text="Here" />
      <SvgLabel x={306} y={158} anchor="end" text="Shade, inside wall" />
    </DrawingFrame>
  );
}
