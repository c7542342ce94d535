import { View } from 'react-native';
import { useSettings } from '../contexts/settings';
import { getCourses, MAX_FRET } from '../theory/courses';
import type { Drawing } from './neck/drawing';
import { DrawingView } from './neck/DrawingView';
import { drawNeck, INLAY_FRETS, type NeckGeometry } from './neck/drawNeck';
import type { NeckContent } from './neck/neckContent';
import { useLayoutSize } from './useLayoutSize';

const NECK_HEIGHT = 72;
const FRET_NUMBER_HEIGHT = 16;
const MAX_DOT_RADIUS = 6;

function drawOverview(
  content: NeckContent,
  width: number,
  isLeftHanded: boolean,
): Drawing {
  const courseSpacing = NECK_HEIGHT / getCourses(content.tuning).length;
  // One extra column holds the open markers, and the last wire needs a pixel.
  const fretSpacing = (width - 1) / (MAX_FRET + 1);
  const geometry: NeckGeometry = {
    firstFret: 1,
    lastFret: MAX_FRET,
    dotRadius: Math.min(MAX_DOT_RADIUS, courseSpacing * 0.45),
    locatePoint(course, fret) {
      const x = (fret + 1) * fretSpacing;
      return {
        x: isLeftHanded ? width - x : x,
        y: NECK_HEIGHT - (course + 0.5) * courseSpacing,
      };
    },
  };
  return {
    ...drawNeck(content, geometry),
    labels: [0, ...INLAY_FRETS].map(fret => ({
      center: {
        x: geometry.locatePoint(0, fret - 0.5).x,
        y: NECK_HEIGHT + FRET_NUMBER_HEIGHT / 2,
      },
      text: String(fret),
      fontSize: 12,
      color: 'dim',
    })),
  };
}

/** Frets 0 to 15 as the player looks down at them, showing where `content` lies. */
export function NeckOverview({ content }: { content: NeckContent }) {
  const { isLeftHanded } = useSettings();
  const { width, onLayout } = useLayoutSize();
  const frets = content.markers.map(marker => marker.fret);
  return (
    <View
      accessible
      role="img"
      aria-label={`Neck, marked from fret ${Math.min(...frets)} to fret ${Math.max(...frets)}`}
      style={{ height: NECK_HEIGHT + FRET_NUMBER_HEIGHT }}
      onLayout={onLayout}
    >
      {width > 0 && (
        <DrawingView drawings={[drawOverview(content, width, isLeftHanded)]} />
      )}
    </View>
  );
}
