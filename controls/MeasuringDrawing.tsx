import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../contexts/theme';
import { SvgLabel } from './SvgLabel';

// Coordinates are in viewBox units. The measured fret is at CENTER_X.
const WIDTH = 320;
const HEIGHT = 116;
const CENTER_X = WIDTH / 2;
const FRET_TOP_Y = 70;

/** A vertical double arrow from `topY` to the top of the measured fret. */
function GapArrow({ topY }: { topY: number }) {
  const palette = usePalette();
  const shaft = `M${CENTER_X} ${topY}V${FRET_TOP_Y}`;
  const topHead = `M${CENTER_X - 5} ${topY + 7}l5 -6l5 6`;
  const bottomHead = `M${CENTER_X - 5} ${FRET_TOP_Y - 7}l5 6l5 -6`;
  return (
    <Path
      d={shaft + topHead + bottomHead}
      fill="none"
      stroke={palette.accent}
      strokeWidth={2}
    />
  );
}

function TwelfthFret({ stringY }: { stringY: number }) {
  const palette = usePalette();
  return (
    <>
      {[44, CENTER_X, 270].map(x => (
        <Circle key={x} cx={x} cy={FRET_TOP_Y + 8} r={8} fill={palette.dim} />
      ))}
      <Rect y={FRET_TOP_Y + 8} width={WIDTH} height={18} fill={palette.line} />
      <Rect y={stringY - 4} width={WIDTH} height={4} fill={palette.text} />
      <SvgLabel x={CENTER_X} y={112} text="12th fret" />
    </>
  );
}

function ActionFigure() {
  return (
    <>
      <TwelfthFret stringY={32} />
      <GapArrow topY={32} />
      <SvgLabel x={44} y={20} text="Open string" />
      <SvgLabel x={194} y={56} text="Action" color="accent" />
    </>
  );
}

function ReliefFigure() {
  const palette = usePalette();
  return (
    <>
      {[28, 76, 120, CENTER_X, 197, 231, 263, 292].map(x => (
        // The frets follow the parabola of the neck's path.
        <Circle
          key={x}
          cx={x}
          cy={76 - 36 * (x / CENTER_X - 1) ** 2}
          r={6}
          fill={palette.dim}
        />
      ))}
      <Path d="M0 40Q160 112 320 40v18Q160 130 0 58z" fill={palette.line} />
      <Rect x={20} y={43} width={280} height={3} fill={palette.text} />
      <Rect
        x={21}
        y={23}
        width={14}
        height={20}
        rx={3}
        fill={palette.caution}
      />
      <Path d="M284 25h16l-8 18z" fill={palette.caution} />
      <GapArrow topY={46} />
      <SvgLabel x={48} y={14} text="Capo, 1st fret" />
      <SvgLabel x={262} y={14} text="Hold at the body" />
      <SvgLabel x={CENTER_X} y={35} text="Relief" color="accent" />
      <SvgLabel x={CENTER_X} y={112} text="7th or 8th fret" />
    </>
  );
}

function CoinFigure() {
  const palette = usePalette();
  return (
    <>
      <Circle
        cx={CENTER_X}
        cy={38}
        r={32}
        fill={palette.panel}
        stroke={palette.caution}
        strokeWidth={2}
      />
      <TwelfthFret stringY={54} />
      {[6, 54, FRET_TOP_Y].map(y => (
        <Circle key={y} cx={CENTER_X} cy={y} r={4} fill={palette.accent} />
      ))}
      <SvgLabel x={100} y={14} text="Coin top" color="accent" />
      <SvgLabel x={244} y={44} text="String bottom" color="accent" />
      <SvgLabel x={104} y={72} text="Fret top" color="accent" />
    </>
  );
}

const SUBJECTS = {
  action: {
    Figure: ActionFigure,
    description:
      'Action is the gap from the top of the 12th fret to the bottom of the open string',
  },
  relief: {
    Figure: ReliefFigure,
    description:
      'Relief is the gap over the 7th or 8th fret, with a capo on the first fret and the string held where the neck meets the body',
  },
  coin: {
    Figure: CoinFigure,
    description:
      'A coin stands upright on the 12th fret, touching the string and facing the camera',
  },
};

/** A side view of the neck that shows where a measurement is taken. */
export function MeasuringDrawing({
  subject,
}: {
  subject: keyof typeof SUBJECTS;
}) {
  const { Figure, description } = SUBJECTS[subject];
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Figure />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
});
