import { getCourses, getLowestMidi } from '../../theory/courses';
import { REACH_FRETS } from '../../theory/fingering';
import { formatPitchClass, type Accidentals } from '../../theory/notes';
import type { Drawing, Label, Point } from './drawing';
import {
  drawNeck,
  getMarkerColor,
  listFrets,
  locateMarker,
  type NeckGeometry,
} from './drawNeck';
import {
  getMarkerText,
  type DotLabelMode,
  type NeckContent,
} from './neckContent';

const GUTTER_WIDTH = 22;
const CAPTION_HEIGHT = 26;
const MAX_COURSE_SPACING = 52;
const MAX_DOT_RADIUS = 17;
const MAX_FONT_SIZE = 15;
/** The × glyph is about two thirds the height of a letter. */
const MUTE_FONT_SCALE = 1.5;

export interface FretRange {
  firstFret: number;
  lastFret: number;
}

interface BoxSize extends FretRange {
  fretSpacing: number;
  hasCaptions: boolean;
}

interface BoxOptions extends BoxSize {
  origin: Point;
  width: number;
  labelMode: DotLabelMode;
  accidentals: Accidentals;
  isLeftHanded: boolean;
}

/** At least four frets around the markers, from the nut when they fit. */
export function fitFretRange({ markers }: NeckContent): FretRange {
  const frets = markers.map(marker => marker.fret).filter(fret => fret > 0);
  const highestFret = Math.max(...frets);
  const firstFret = highestFret <= REACH_FRETS ? 1 : Math.min(...frets);
  return {
    firstFret,
    lastFret: Math.max(highestFret, firstFret + REACH_FRETS - 1),
  };
}

export function computeBoxHeight({
  firstFret,
  lastFret,
  fretSpacing,
  hasCaptions,
}: BoxSize): number {
  // One extra row holds the open and muted markers.
  const rowCount = lastFret - firstFret + 2;
  return rowCount * fretSpacing + (hasCaptions ? CAPTION_HEIGHT : 0);
}

function createGeometry(
  courseCount: number,
  options: BoxOptions,
): NeckGeometry {
  const { origin, width, firstFret, lastFret, fretSpacing, isLeftHanded } =
    options;
  const courseSpacing = Math.min(
    MAX_COURSE_SPACING,
    (width - GUTTER_WIDTH) / courseCount,
  );
  const left = Math.max(
    GUTTER_WIDTH,
    (width - courseSpacing * courseCount) / 2,
  );
  return {
    firstFret,
    lastFret,
    dotRadius: Math.min(
      MAX_DOT_RADIUS,
      courseSpacing / 2 - 0.5,
      fretSpacing / 2 - 3,
    ),
    locatePoint(course, fret) {
      const x = left + (course + 0.5) * courseSpacing;
      return {
        x: origin.x + (isLeftHanded ? width - x : x),
        y: origin.y + (fret - firstFret + 2) * fretSpacing,
      };
    },
  };
}

type UnsizedLabel = Omit<Label, 'fontSize'>;

function listMarkerLabels(
  { markers }: NeckContent,
  geometry: NeckGeometry,
  mode: DotLabelMode,
): UnsizedLabel[] {
  return markers.map(marker => ({
    center: locateMarker(geometry, marker),
    text: getMarkerText(marker, mode),
    color: marker.fret === 0 ? getMarkerColor(marker) : 'ground',
  }));
}

function listFretLabels(
  geometry: NeckGeometry,
  isLeftHanded: boolean,
): UnsizedLabel[] {
  const offsetX = (isLeftHanded ? GUTTER_WIDTH : -GUTTER_WIDTH) / 2;
  return listFrets(geometry).map(fret => {
    const { x, y } = geometry.locatePoint(-0.5, fret - 0.5);
    return { center: { x: x + offsetX, y }, text: String(fret), color: 'dim' };
  });
}

function listMuteLabels(
  { kind, tuning, markers }: NeckContent,
  geometry: NeckGeometry,
): UnsizedLabel[] {
  return getCourses(tuning).flatMap((_, courseIndex) =>
    kind === 'chord' &&
    markers.every(marker => marker.courseIndex !== courseIndex)
      ? {
          center: locateMarker(geometry, { courseIndex, fret: 0 }),
          text: '×',
          color: 'dim',
        }
      : [],
  );
}

/** Below a chord, what its dots do not say; below a scale, the open strings' names. */
function listCaptions(
  { kind, tuning, markers }: NeckContent,
  geometry: NeckGeometry,
  { labelMode, accidentals }: BoxOptions,
): UnsizedLabel[] {
  const locateCaption = (courseIndex: number) => {
    const { x, y } = geometry.locatePoint(courseIndex, geometry.lastFret);
    return { x, y: y + CAPTION_HEIGHT - MAX_FONT_SIZE * 0.7 };
  };
  if (kind === 'scale') {
    return getCourses(tuning).map((course, courseIndex) => ({
      center: locateCaption(courseIndex),
      text: formatPitchClass(getLowestMidi(course, 0), accidentals),
      color: 'dim',
    }));
  }
  return markers.map(marker => ({
    center: locateCaption(marker.courseIndex),
    text: getMarkerText(marker, labelMode === 'note' ? 'interval' : 'note'),
    color: marker.isRoot ? 'accent' : 'dim',
  }));
}

/** An upright neck with the nut at the top, as in a chord book. */
export function drawBox(content: NeckContent, options: BoxOptions): Drawing {
  const geometry = createGeometry(getCourses(content.tuning).length, options);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.round(geometry.dotRadius) + 1);
  const labels = [
    ...listMarkerLabels(content, geometry, options.labelMode),
    ...listFretLabels(geometry, options.isLeftHanded),
    ...(options.hasCaptions ? listCaptions(content, geometry, options) : []),
  ];
  return {
    ...drawNeck(content, geometry),
    labels: [
      ...labels
        .filter(label => label.text !== '')
        .map(label => ({ ...label, fontSize })),
      ...listMuteLabels(content, geometry).map(label => ({
        ...label,
        fontSize: fontSize * MUTE_FONT_SCALE,
      })),
    ],
  };
}
