const FINGER_COUNT = 4;
export const REACH_FRETS = 4;

/** One fret per course from the bass side: 0 is open and null is muted. */
export type Frets = (number | null)[];

/** One finger on one fret; a barre when it covers more than one course. */
export interface FingerPlacement {
  /** 1 (index) to 4 (little finger). */
  finger: number;
  fret: number;
  firstCourse: number;
  lastCourse: number;
}

type Stop = Omit<FingerPlacement, 'finger'>;

const MIN_UPPER_BARRE_COURSES = 3;
/** Adjacent fingers can leave at most one empty fret between them. */
const MAX_STRETCH_FRETS = 1;

function listStops(frets: Frets): Stop[] {
  const stops: Stop[] = [];
  frets.forEach((fret, course) => {
    if (fret) {
      stops.push({ fret, firstCourse: course, lastCourse: course });
    }
  });
  return stops.sort((a, b) => a.fret - b.fret || a.firstCourse - b.firstCourse);
}

function mergeStops(stops: Stop[]): Stop {
  const { fret, firstCourse } = stops[0];
  return { fret, firstCourse, lastCourse: stops[stops.length - 1].lastCourse };
}

/** A flat finger also presses every course on its treble side. */
function isBarrePossible(barre: Stop, frets: Frets): boolean {
  return frets.every(
    (fret, course) =>
      course < barre.firstCourse ||
      (fret === null ? course > barre.lastCourse : fret >= barre.fret),
  );
}

function isContiguous(barre: Stop, stopCount: number): boolean {
  return barre.lastCourse - barre.firstCourse + 1 === stopCount;
}

function applyIndexBarre(stops: Stop[], frets: Frets): Stop[] {
  const lowestStops = stops.filter(stop => stop.fret === stops[0].fret);
  if (lowestStops.length < 2) {
    return stops;
  }
  const barre = mergeStops(lowestStops);
  const isUseful =
    stops.length > FINGER_COUNT || isContiguous(barre, lowestStops.length);
  return isUseful && isBarrePossible(barre, frets)
    ? [barre].concat(stops.slice(lowestStops.length))
    : stops;
}

/** The ring-finger barre of shapes such as x32333. */
function applyUpperBarre(stops: Stop[], frets: Frets): Stop[] {
  if (stops.length <= FINGER_COUNT) {
    return stops;
  }
  const highestFret = stops[stops.length - 1].fret;
  const highestStops = stops.filter(stop => stop.fret === highestFret);
  const barre = mergeStops(highestStops);
  const lowerStops = stops.slice(0, -highestStops.length);
  const isPossible =
    highestStops.length >= MIN_UPPER_BARRE_COURSES &&
    lowerStops.length < FINGER_COUNT - 1 &&
    isContiguous(barre, highestStops.length) &&
    isBarrePossible(barre, frets);
  return isPossible ? lowerStops.concat(barre) : stops;
}

/** The most frets by which two consecutive fingers exceed one finger per fret. */
export function measureStretch(placements: FingerPlacement[]): number {
  let stretch = 0;
  for (let index = 1; index < placements.length; index++) {
    const lower = placements[index - 1];
    const upper = placements[index];
    const excess = upper.fret - lower.fret - (upper.finger - lower.finger);
    stretch = Math.max(stretch, excess);
  }
  return stretch;
}

export function isBarre(placement: FingerPlacement): boolean {
  return placement.lastCourse > placement.firstCourse;
}

/**
 * Moves each preferred finger just enough that the sequence ascends within 1 to
 * 4. With more than four notes, the index finger takes the surplus.
 */
export function distributeFingers(preferredFingers: number[]): number[] {
  let finger = 0;
  return preferredFingers.map((preferredFinger, index) => {
    const remainingCount = preferredFingers.length - 1 - index;
    const lastAvailableFinger = Math.max(1, FINGER_COUNT - remainingCount);
    finger = Math.min(
      Math.max(finger + 1, preferredFinger),
      lastAvailableFinger,
    );
    return finger;
  });
}

/** Returns placements in finger order, or null when one hand cannot hold `frets`. */
export function assignFingers(frets: Frets): FingerPlacement[] | null {
  const stops = applyUpperBarre(
    applyIndexBarre(listStops(frets), frets),
    frets,
  );
  if (stops.length > FINGER_COUNT) {
    return null;
  }
  const fingers = distributeFingers(
    stops.map(({ fret }) => fret - stops[0].fret + 1),
  );
  const placements = stops.map(({ fret, firstCourse, lastCourse }, index) => ({
    finger: fingers[index],
    fret,
    firstCourse,
    lastCourse,
  }));
  return measureStretch(placements) <= MAX_STRETCH_FRETS ? placements : null;
}
