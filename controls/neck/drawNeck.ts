import { clamp } from '../../audio/statistics';
import { getCourses, type Course } from '../../theory/courses';
import type { Dot, Drawing, Point, Segment } from './drawing';
import type { Marker, NeckContent } from './neckContent';

export const INLAY_FRETS = [3, 5, 7, 9, 12, 15];

const OCTAVE_FRET = 12;
const NUT_WIDTH = 5;
const FRET_WIDTH = 1.5;
/** In courses: how far frets extend past the outer strings, and the gap within a pair. */
const FRET_OVERHANG = 0.25;
const PAIR_GAP = 0.16;

export interface NeckGeometry {
  firstFret: number;
  lastFret: number;
  dotRadius: number;
  /** Takes fractional values; `fret` n is the wire, and n - 0.5 is where a finger goes. */
  locatePoint(course: number, fret: number): Point;
}

export function listFrets({ firstFret, lastFret }: NeckGeometry): number[] {
  return Array.from(
    { length: lastFret - firstFret + 1 },
    (_, index) => firstFret + index,
  );
}

function drawFrets(
  geometry: NeckGeometry,
  courseCount: number,
  isFretless: boolean,
): Segment[] {
  return [geometry.firstFret - 1, ...listFrets(geometry)].map(fret => ({
    from: geometry.locatePoint(-FRET_OVERHANG, fret),
    to: geometry.locatePoint(courseCount - 1 + FRET_OVERHANG, fret),
    width: fret === 0 ? NUT_WIDTH : FRET_WIDTH,
    color: fret === 0 ? 'text' : 'line',
    isDashed: isFretless && fret > 0,
  }));
}

function drawStrings(
  { firstFret, lastFret, locatePoint }: NeckGeometry,
  courses: Course[],
): Segment[] {
  return courses.flatMap((course, courseIndex) =>
    course.flatMap(({ nutFret }, index): Segment[] => {
      const across = courseIndex + (index - (course.length - 1) / 2) * PAIR_GAP;
      const start = locatePoint(across, firstFret - 1);
      const nut = locatePoint(across, clamp(nutFret, firstFret - 1, lastFret));
      const end = locatePoint(across, lastFret);
      const string: Segment = { from: nut, to: end, width: 1.25, color: 'dim' };
      // A dashed line leads from a short string's open marker to its nut.
      return nutFret >= firstFret
        ? [
            { from: start, to: nut, width: 1, color: 'line', isDashed: true },
            string,
          ]
        : [string];
    }),
  );
}

function drawInlays(geometry: NeckGeometry, courseCount: number): Dot[] {
  const middle = (courseCount - 1) / 2;
  return listFrets(geometry)
    .filter(fret => INLAY_FRETS.includes(fret))
    .flatMap(fret =>
      (fret === OCTAVE_FRET ? [middle - 1, middle + 1] : [middle]).map(
        across => ({
          center: geometry.locatePoint(across, fret - 0.5),
          radius: Math.max(3, geometry.dotRadius / 3),
          color: 'panel',
        }),
      ),
    );
}

/** An open course is marked before the first fret shown. */
export function locateMarker(
  geometry: NeckGeometry,
  { courseIndex, fret }: Pick<Marker, 'courseIndex' | 'fret'>,
): Point {
  return geometry.locatePoint(
    courseIndex,
    (fret || geometry.firstFret - 1) - 0.5,
  );
}

export function getMarkerColor(marker: Marker) {
  return marker.isRoot ? 'accent' : 'text';
}

/** Everything but the labels, in whichever orientation `geometry` maps to. */
export function drawNeck(
  { tuning, markers, barres }: NeckContent,
  geometry: NeckGeometry,
): Omit<Drawing, 'labels'> {
  const courses = getCourses(tuning);
  const barreSegments = barres.map(
    ({ fret, firstCourse, lastCourse }): Segment => ({
      from: geometry.locatePoint(firstCourse, fret - 0.5),
      to: geometry.locatePoint(lastCourse, fret - 0.5),
      width: geometry.dotRadius * 1.1,
      color: 'text',
    }),
  );
  return {
    inlays: drawInlays(geometry, courses.length),
    segments: [
      ...drawFrets(geometry, courses.length, tuning.isFretless),
      ...drawStrings(geometry, courses),
      ...barreSegments,
    ],
    dots: markers.map(marker => ({
      center: locateMarker(geometry, marker),
      radius: geometry.dotRadius,
      color: getMarkerColor(marker),
      isOutlined: marker.fret === 0,
      isSquare: marker.isRoot,
    })),
  };
}
