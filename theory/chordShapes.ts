import { getChordKey, type DictionaryChord } from './chords';
import {
  getCourseMidis,
  getCourses,
  getLowestMidi,
  MAX_FRET,
  type NeckNote,
} from './courses';
import { assignFingers, type FingerPlacement, type Frets } from './fingering';
import {
  computeFingeringCost,
  computeMinFingeringCost,
  computeSpanCost,
} from './shapeCost';
import type { TuningLayout } from './tuning';
import { createVoicingRules, type VoicingRules } from './voicingRules';
import { VoicingSearch } from './voicingSearch';

export interface ChordShape {
  frets: Frets;
  placements: FingerPlacement[];
  /** Lower is easier to play and closer to the usual voicing. */
  cost: number;
}

const MAX_SHAPE_COUNT = 8;
/** Keeps variations of one grip from crowding out the rest of the neck. */
const MAX_SHAPES_PER_BASE_FRET = 3;

function compareCosts(a: ChordShape, b: ChordShape): number {
  return a.cost - b.cost;
}

/** True when `shape` is `other` with some courses muted. */
function isSubset(shape: ChordShape, other: ChordShape): boolean {
  return shape.frets.every(
    (fret, course) => fret === null || fret === other.frets[course],
  );
}

/** Returns `shapes` with `candidate` ranked in; a subset of a better shape is dropped. */
function insertShape(
  shapes: ChordShape[],
  candidate: ChordShape,
): ChordShape[] {
  const better = shapes.filter(shape => shape.cost <= candidate.cost);
  if (better.some(shape => isSubset(candidate, shape))) {
    return shapes;
  }
  const worse = shapes
    .slice(better.length)
    .filter(shape => !isSubset(shape, candidate));
  return better.concat(candidate, worse).slice(0, MAX_SHAPES_PER_BASE_FRET);
}

/** Returns null when `frets` is unplayable or costs `costLimit` or more. */
function createShape(
  frets: Frets,
  voicingCost: number,
  costLimit: number,
): ChordShape | null {
  if (voicingCost + computeMinFingeringCost(frets) >= costLimit) {
    return null;
  }
  const placements = assignFingers(frets);
  if (!placements) {
    return null;
  }
  const cost = voicingCost + computeFingeringCost(placements);
  return cost < costLimit ? { frets: frets.slice(), placements, cost } : null;
}

function findShapesAtBaseFret(
  rules: VoicingRules,
  baseFret: number,
  maxCost: number,
): ChordShape[] {
  let shapes: ChordShape[] = [];
  let costLimit = maxCost;
  new VoicingSearch(rules, baseFret, maxCost, (frets, voicingCost) => {
    const shape = createShape(
      frets,
      voicingCost + computeSpanCost(frets, baseFret),
      costLimit,
    );
    if (shape) {
      shapes = insertShape(shapes, shape);
      costLimit = shapes[MAX_SHAPES_PER_BASE_FRET - 1]?.cost ?? maxCost;
    }
    return costLimit;
  }).run();
  return shapes;
}

/** Playable shapes, best first; empty when the tuning has none for `chord`. */
export function findChordShapes(
  chord: DictionaryChord,
  tuning: TuningLayout,
): ChordShape[] {
  const rules = createVoicingRules(chord, getCourses(tuning));
  let shapes: ChordShape[] = [];
  for (let baseFret = 0; baseFret <= MAX_FRET; baseFret++) {
    const maxCost = shapes[MAX_SHAPE_COUNT - 1]?.cost ?? Infinity;
    shapes = shapes
      .concat(findShapesAtBaseFret(rules, baseFret, maxCost))
      .sort(compareCosts)
      .slice(0, MAX_SHAPE_COUNT);
  }
  return shapes;
}

/** Returns a memoized lookup, so that editing a song searches only its new chords. */
export function createBestShapeLookup(tuning: TuningLayout) {
  const shapesByKey = new Map<string, ChordShape | undefined>();
  return (chord: DictionaryChord): ChordShape | undefined => {
    const key = getChordKey(chord);
    if (!shapesByKey.has(key)) {
      shapesByKey.set(key, findChordShapes(chord, tuning)[0]);
    }
    return shapesByKey.get(key);
  };
}

/** The MIDI numbers that `shape` sounds, in strumming order. */
export function getShapeMidis(
  shape: ChordShape,
  tuning: TuningLayout,
): number[] {
  return getCourses(tuning).flatMap((course, courseIndex) => {
    const fret = shape.frets[courseIndex];
    return fret === null ? [] : getCourseMidis(course, fret);
  });
}

/** One note per sounding course. */
export function getShapeNotes(
  shape: ChordShape,
  tuning: TuningLayout,
): NeckNote[] {
  return getCourses(tuning).flatMap((course, courseIndex) => {
    const fret = shape.frets[courseIndex];
    if (fret === null) {
      return [];
    }
    const placement = shape.placements.find(
      other =>
        other.fret === fret &&
        other.firstCourse <= courseIndex &&
        courseIndex <= other.lastCourse,
    );
    const midi = getLowestMidi(course, fret);
    return { courseIndex, fret, midi, finger: placement?.finger ?? 0 };
  });
}
