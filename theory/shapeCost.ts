import {
  isBarre,
  measureStretch,
  REACH_FRETS,
  type FingerPlacement,
  type Frets,
} from './fingering';

/** Penalties that rank chord shapes; the lowest total comes first. */
export const SHAPE_COSTS = {
  perFretFromNut: 0.35,
  perFinger: 0.4,
  barre: 0.4,
  fullReach: 0.7,
  crossNeckReach: 1.5,
  bassSideReach: 1.3,
  straddle: 0.4,
  stretch: 0.8,
  splitLowestFret: 1.2,
  perCrowdedFinger: 0.6,
  openCourseAwayFromNut: 1.8,
  unusedCourse: 0.6,
  unusedCourseWithoutBass: 2.5,
  thinVoicing: 1.8,
  mutedTrebleCourse: 0.5,
  mutedInnerCourse: 2.6,
  powerChordPerCourseFromBass: 0.4,
  omittedFifth: 0.5,
  unison: 0.5,
  fifthInBass: 1.2,
  otherInversion: 3.2,
  lowRegisterTone: 2,
};

const MIN_SPLIT_DISTANCE = 3;
const MIN_CROSS_NECK_DISTANCE = 5;
const MIN_STRADDLE_DISTANCE = 4;
const MIN_STRADDLE_FRETS = 2;

/** The cost of separate fingers far apart on the lowest fret, as in 102210 or 101011. */
function computeSplitCost(placements: FingerPlacement[]): number {
  const lowest = placements.filter(({ fret }) => fret === placements[0].fret);
  const bassCourse = lowest[0].firstCourse;
  const trebleCourse = lowest[lowest.length - 1].firstCourse;
  if (trebleCourse - bassCourse < MIN_SPLIT_DISTANCE) {
    return 0;
  }
  if (lowest.length > 2) {
    return (lowest.length - 2) * SHAPE_COSTS.perCrowdedFinger;
  }
  const hasFingerBetween = placements.some(
    ({ firstCourse }) => firstCourse > bassCourse && firstCourse < trebleCourse,
  );
  return hasFingerBetween ? SHAPE_COSTS.splitLowestFret : 0;
}

function isAtFullReach(placements: FingerPlacement[]): boolean {
  const fretSpan = placements[placements.length - 1].fret - placements[0].fret;
  return fretSpan + 1 === REACH_FRETS;
}

/** A barre with the little finger across the neck from another finger, as in 431112. */
function hasCrossNeckReach(placements: FingerPlacement[]): boolean {
  const { firstCourse } = placements[placements.length - 1];
  return (
    isBarre(placements[0]) &&
    isAtFullReach(placements) &&
    placements
      .slice(1)
      .some(
        other =>
          Math.abs(other.firstCourse - firstCourse) >= MIN_CROSS_NECK_DISTANCE,
      )
  );
}

/** The little finger at full reach on the bass side of the index finger, as in x43121. */
function hasBassSideReach(placements: FingerPlacement[]): boolean {
  const highest = placements[placements.length - 1];
  return (
    isAtFullReach(placements) && highest.firstCourse < placements[0].firstCourse
  );
}

/** The ring and little fingers far apart on either side of the others, as in x31013. */
function hasStraddle(placements: FingerPlacement[]): boolean {
  const [index, , ring, little] = placements;
  return (
    little !== undefined &&
    ring.fret - index.fret >= MIN_STRADDLE_FRETS &&
    little.firstCourse - ring.firstCourse >= MIN_STRADDLE_DISTANCE
  );
}

/** Open chords on four courses commonly use the fourth fret, as in 0432. */
function getOpenPositionLimit(courseCount: number): number {
  return courseCount > 4 ? 3 : 4;
}

/** The cost of the frets' spread, known before any finger is assigned. */
export function computeSpanCost(frets: Frets, baseFret: number): number {
  let highestFret = 0;
  for (let course = 0; course < frets.length; course++) {
    highestFret = Math.max(highestFret, frets[course] ?? 0);
  }
  const isFullReach = highestFret - baseFret + 1 === REACH_FRETS;
  const hasDistantOpenCourse =
    highestFret > getOpenPositionLimit(frets.length) && frets.includes(0);
  return (
    (isFullReach ? SHAPE_COSTS.fullReach : 0) +
    (hasDistantOpenCourse ? SHAPE_COSTS.openCourseAwayFromNut : 0)
  );
}

/** A lower bound of `computeFingeringCost`: each stopped fret needs a finger. */
export function computeMinFingeringCost(frets: Frets): number {
  const distinctFrets = frets.filter(
    (fret, course) => fret && frets.indexOf(fret) === course,
  );
  return distinctFrets.length * SHAPE_COSTS.perFinger;
}

export function computeFingeringCost(placements: FingerPlacement[]): number {
  if (placements.length === 0) {
    return 0;
  }
  return (
    placements.length * SHAPE_COSTS.perFinger +
    placements.filter(isBarre).length * SHAPE_COSTS.barre +
    measureStretch(placements) * SHAPE_COSTS.stretch +
    computeSplitCost(placements) +
    (hasCrossNeckReach(placements) ? SHAPE_COSTS.crossNeckReach : 0) +
    (hasBassSideReach(placements) ? SHAPE_COSTS.bassSideReach : 0) +
    (hasStraddle(placements) ? SHAPE_COSTS.straddle : 0)
  );
}

export interface MutingContext {
  courseCount: number;
  maxCourseCount: number;
  hasBassRegister: boolean;
  isPowerChord: boolean;
}

/** The cost of strumming only `firstCourse` to `lastCourse`. */
export function computeMutingCost(
  firstCourse: number,
  lastCourse: number,
  { courseCount, maxCourseCount, hasBassRegister, isPowerChord }: MutingContext,
): number {
  const strummedCount = lastCourse - firstCourse + 1;
  const unusedCount = maxCourseCount - strummedCount;
  const unusedCourseCost = hasBassRegister
    ? SHAPE_COSTS.unusedCourse
    : SHAPE_COSTS.unusedCourseWithoutBass;
  const sideCost = isPowerChord
    ? firstCourse * SHAPE_COSTS.powerChordPerCourseFromBass
    : (courseCount - 1 - lastCourse) * SHAPE_COSTS.mutedTrebleCourse;
  const thinCost = unusedCount >= strummedCount ? SHAPE_COSTS.thinVoicing : 0;
  return unusedCount * unusedCourseCost + sideCost + thinCost;
}
