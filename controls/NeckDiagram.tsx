import { View } from 'react-native';
import { useSettings } from '../contexts/settings';
import {
  computeBoxHeight,
  drawBox,
  fitFretRange,
  type FretRange,
} from './neck/drawBox';
import { DrawingView } from './neck/DrawingView';
import {
  describeNeck,
  type DotLabelMode,
  type NeckContent,
} from './neck/neckContent';
import { useLayoutSize } from './useLayoutSize';

const FRET_SPACING = 38;
const ORIGIN = { x: 0, y: 0 };

interface NeckDiagramProps {
  /** Starts the screen-reader label; it is not drawn. */
  title: string;
  content: NeckContent;
  labelMode: DotLabelMode;
  fretRange?: FretRange;
}

/** An upright, labeled section of the neck, as wide as its parent. */
export function NeckDiagram({
  title,
  content,
  labelMode,
  fretRange = fitFretRange(content),
}: NeckDiagramProps) {
  const { accidentals, isLeftHanded } = useSettings();
  const { width, onLayout } = useLayoutSize();
  const options = {
    ...fretRange,
    fretSpacing: FRET_SPACING,
    hasCaptions: true,
    origin: ORIGIN,
    width,
    labelMode,
    accidentals,
    isLeftHanded,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={describeNeck(title, content, labelMode)}
      style={{ height: computeBoxHeight(options) }}
      onLayout={onLayout}
    >
      {width > 0 && <DrawingView drawings={[drawBox(content, options)]} />}
    </View>
  );
}
