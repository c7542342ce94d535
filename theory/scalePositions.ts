import {
  getCourseMidis,
  getCourses,
  getLowestMidi,
  getNutFret,
  hasBassCourse,
  hasFret,
  MAX_FRET,
  type Course,
  type NeckNote,
} from './courses';
import { REACH_FRETS } from './fingering';
import { toPitchClass } from './pitch';
import { assignScaleFingers } from './scaleFingering';
import { getScalePitchClasses, type Scale } from './scales';
import type { TuningLayout } from './tuning';

interface ScalePosition {
  firstFret: number;
  lastFret: number;
  notes: NeckNote[];
}

/** The hand's reach plus a one-fret shift covers every pitch between fourths. */
const WINDOW_FRETS = REACH_FRETS + 1;
/** Small instruments in fifths are played with two frets to a finger. */
const FIFTHS_WINDOW_FRETS = 7;
const MIN_POSITION_DISTANCE = 2;

function listCourseNotes(
  course: Course,
  courseIndex: number,
  pitchClasses: number[],
  lastFret: number,
): NeckNote[] {
  const isInScale = (midi: number) => pitchClasses.includes(toPitchClass(midi));
  return Array.from({ length: lastFret + 1 }, (_, fret) => fret)
    .filter(fret => hasFret(course, fret))
    .filter(fret => getCourseMidis(course, fret).every(isInScale))
    .map(fret => ({ courseIndex, fret, midi: getLowestMidi(course, fret) }));
}

/** Every note of the scale on frets 0 to 15. */
export function findScaleNotes(scale: Scale, tuning: TuningLayout): NeckNote[] {
  const pitchClasses = getScalePitchClasses(scale);
  return getCourses(tuning).flatMap((course, courseIndex) =>
    listCourseNotes(course, courseIndex, pitchClasses, MAX_FRET),
  );
}

function isTunedInFifths(courses: Course[]): boolean {
  const midis = courses.map(course => getLowestMidi(course, 0));
  return midis
    .slice(1)
    .every((midi, index) => midi - midis[index] === FIFTHS_WINDOW_FRETS);
}

function isStretch(row: NeckNote[]): boolean {
  return row[row.length - 1].fret - Math.max(row[0].fret, 1) >= REACH_FRETS;
}

/**
 * A pitch on two adjacent courses stays on the lower one, unless that needs a
 * stretch or the upper one sounds it open.
 */
function removeUnisons(rows: NeckNote[][]): NeckNote[][] {
  const result = rows.map(row => row.slice());
  for (let index = 1; index < result.length; index++) {
    const lower = result[index - 1];
    const upper = result[index];
    if (lower.length === 0 || upper[0].midi <= lower[0].midi) {
      continue;
    }
    const highestMidi = lower[lower.length - 1].midi;
    const duplicate = upper.find(note => note.midi === highestMidi);
    if (duplicate && (duplicate.fret === 0 || isStretch(lower))) {
      lower.pop();
    }
    result[index] = upper.filter(
      note => note.midi > lower[lower.length - 1].midi,
    );
  }
  return result.filter(row => row.length > 0);
}

function createPosition(rows: NeckNote[][], isCompact: boolean): ScalePosition {
  const frets = rows.flat().map(note => note.fret);
  return {
    firstFret: Math.min(...frets),
    lastFret: Math.max(...frets),
    notes: assignScaleFingers(rows, isCompact),
  };
}

/** For each start fret, the scale's notes within the window, one row per course. */
function listWindows(
  scale: Scale,
  courses: Course[],
  windowFrets: number,
): NeckNote[][][] {
  const pitchClasses = getScalePitchClasses(scale);
  const rows = courses
    .map((course, index) =>
      listCourseNotes(course, index, pitchClasses, MAX_FRET + windowFrets),
    )
    .filter((_, index) => getNutFret(courses[index]) === 0);
  return Array.from({ length: MAX_FRET }, (_, startFret) =>
    removeUnisons(
      rows
        .map(row =>
          row.filter(
            ({ fret }) => fret >= startFret && fret < startFret + windowFrets,
          ),
        )
        .filter(row => row.length > 0),
    ),
  ).filter(window => window.length > 0);
}

/**
 * Hand positions from the nut upward. Of overlapping candidates, the one with
 * the fewest stretches wins, which yields the usual boxes in standard tuning.
 */
export function findScalePositions(
  scale: Scale,
  tuning: TuningLayout,
): ScalePosition[] {
  const courses = getCourses(tuning);
  const isCompact = isTunedInFifths(courses) && !hasBassCourse(courses);
  const windowFrets = isCompact ? FIFTHS_WINDOW_FRETS : WINDOW_FRETS;
  const candidates = listWindows(scale, courses, windowFrets)
    .sort((a, b) => a.filter(isStretch).length - b.filter(isStretch).length)
    .map(rows => createPosition(rows, isCompact))
    .filter(position => position.lastFret <= MAX_FRET);
  const positions: ScalePosition[] = [];
  for (const candidate of candidates) {
    const isDistinct = positions.every(
      ({ firstFret }) =>
        Math.abs(firstFret - candidate.firstFret) >= MIN_POSITION_DISTANCE,
    );
    if (isDistinct) {
      positions.push(candidate);
    }
  }
  return positions.sort((a, b) => a.firstFret - b.firstFret);
}

/** The distinct pitches of `notes` in ascending order, from root to root if they span an octave. */
export function getScaleRunMidis(notes: NeckNote[], root: number): number[] {
  const midis = Array.from(new Set(notes.map(note => note.midi))).sort(
    (a, b) => a - b,
  );
  const roots = midis.filter(midi => toPitchClass(midi) === root);
  return roots.length < 2
    ? midis
    : midis.filter(midi => midi >= roots[0] && midi <= roots[roots.length - 1]);
}
