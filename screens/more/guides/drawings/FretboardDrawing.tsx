import { SvgLabel } from '../../../../controls/SvgLabel';
import { DrawingFrame } from './DrawingFrame';
import { Shape, Stroke } from './primitives';

export function FretboardDrawing() {
  return (
    <DrawingFrame
      height={150}
      label="A fretboard from above, with tape on both sides of one fret. Clean the wood along the grain, and polish along the fret."
    >
      <Shape d="M14 40 H306 V112 H14 Z" />
      <Shape
        d="M204 34 H222 V118 H204 Z M230 34 H248 V118 H230 Z"
        color="caution"
      />
      <Stroke
        d="M40 42 V110 M138 42 V110 M226 42 V110 M298 42 V110"
        color="text"
        width={4}
      />
      <Stroke
        d="M58 76 H120 m-8 -6 l8 6 l-8 6 M66 70 l-8 6 l8 6"
        color="accent"
        width={2.5}
      />
      <Stroke
        d="M266 52 V100 m-6 -8 l6 8 l6 -8 M260 60 l6 -8 l6 8"
        color="accent"
        width={2.5}
      />
      <SvgLabel x={226} y={24} color="caution" text="Tape on both sides" />
      <SvgLabel x={14} y={138} anchor="start" text="Clean along the grain" />
      <SvgLabel x={306} y={138} anchor="end" text="Polish along the fret" />
    </DrawingFrame>
  );
}
