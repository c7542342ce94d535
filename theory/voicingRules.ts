import { getChordPitchClasses, type DictionaryChord } from './chords';
import {
  getCourseMidis,
  getLowestMidi,
  getNutFret,
  hasBassCourse,
  MAX_FRET,
  type Course,
} from './courses';
import { PITCH_CLASSES, toPitchClass } from './pitch';
import {
  computeMutingCost,
  SHAPE_COSTS,
  type MutingContext,
} from './shapeCost';

/** A fret at which a course sounds only notes of the chord. */
export interface FretOption {
  fret: number;
  lowestMidi: number;
  pitchClasses: number[];
  /** A slash chord's bass that is not a chord tone, as in C/D. */
  isBassOnly: boolean;
  cost: number;
}

/** Adjacent courses that are strummed together. */
interface CourseRange {
  firstCourse: number;
  lastCourse: number;
  cost: number;
}

export interface VoicingRules {
  /** Per course, in ascending order of fret. */
  fretOptions: FretOption[][];
  /** Indexed by pitch class. */
  isEssential: boolean[];
  /** 1, unless a custom tuning pairs two different notes. */
  maxTonesPerCourse: number;
  optionalFifth: number | null;
  /** Indexed by the lowest note's pitch class; Infinity forbids it. */
  bassCosts: number[];
  minCourseCount: number;
  /** Cheapest first, so that the search tightens its bound early. */
  courseRanges: CourseRange[];
}

const PERFECT_FIFTH_SEMITONES = 7;
const TRIAD_SIZE = 3;
const MAX_STRUMMED_COURSES = 6;
const MAX_POWER_CHORD_COURSES = 3;
/** A2. Below it, only roots and fifths sound clear within a chord. */
const LOW_INTERVAL_LIMIT_MIDI = 45;
/** E3, the same limit for seconds, fourths and sixths. */
const ADDED_TONE_LIMIT_MIDI = 52;
const ADDED_TONE_SEMITONES = [2, 5, 9];

function isTooLow(midi: number, { root, bass }: DictionaryChord): boolean {
  const semitones = toPitchClass(midi - root);
  if (
    semitones === 0 ||
    semitones === PERFECT_FIFTH_SEMITONES ||
    toPitchClass(midi) === bass
  ) {
    return false;
  }
  return ADDED_TONE_SEMITONES.includes(semitones)
    ? midi < ADDED_TONE_LIMIT_MIDI
    : midi < LOW_INTERVAL_LIMIT_MIDI;
}

function listFretOptions(
  course: Course,
  chord: Required<DictionaryChord>,
  chordTones: number[],
): FretOption[] {
  const isChordTone = (pitchClass: number) => chordTones.includes(pitchClass);
  const isBass = (pitchClass: number) => pitchClass === chord.bass;
  // A short string is a drone: it rings open or not at all.
  const maxFret = getNutFret(course) > 0 ? 0 : MAX_FRET;
  const options: FretOption[] = [];
  for (let fret = 0; fret <= maxFret; fret++) {
    const pitchClasses = getCourseMidis(course, fret).map(toPitchClass);
    const isInChord = pitchClasses.every(isChordTone);
    if (isInChord || pitchClasses.every(isBass)) {
      const lowestMidi = getLowestMidi(course, fret);
      const cost = isTooLow(lowestMidi, chord)
        ? SHAPE_COSTS.lowRegisterTone
        : 0;
      options.push({
        fret,
        lowestMidi,
        pitchClasses,
        isBassOnly: !isInChord,
        cost,
      });
    }
  }
  return options;
}

function listCourseRanges(
  minCourseCount: number,
  context: MutingContext,
): CourseRange[] {
  const ranges: CourseRange[] = [];
  for (let size = minCourseCount; size <= context.maxCourseCount; size++) {
    for (
      let lastCourse = size - 1;
      lastCourse < context.courseCount;
      lastCourse++
    ) {
      const firstCourse = lastCourse - size + 1;
      const cost = computeMutingCost(firstCourse, lastCourse, context);
      ranges.push({ firstCourse, lastCourse, cost });
    }
  }
  return ranges.sort((a, b) => a.cost - b.cost);
}

function listBassCosts(
  bass: number,
  fifth: number,
  isInvertible: boolean,
): number[] {
  return PITCH_CLASSES.map(pitchClass => {
    if (pitchClass === bass) {
      return 0;
    }
    if (!isInvertible) {
      return Infinity;
    }
    return pitchClass === fifth
      ? SHAPE_COSTS.fifthInBass
      : SHAPE_COSTS.otherInversion;
  });
}

/** An extended chord keeps its root, third, seventh and highest extension. */
function selectEssentialTones(
  chordTones: number[],
  optionalFifth: number | null,
): number[] {
  return chordTones
    .filter(tone => tone !== optionalFifth)
    .filter(
      (_, index, tones) => index < TRIAD_SIZE || index === tones.length - 1,
    );
}

function countDistinctTones(course: Course): number {
  return new Set(getCourseMidis(course, 0).map(toPitchClass)).size;
}

export function createVoicingRules(
  chord: DictionaryChord,
  courses: Course[],
): VoicingRules {
  const { root } = chord;
  const hasBassRegister = hasBassCourse(courses);
  // Without a bass register, chords invert freely and slash basses are ignored.
  const bass = hasBassRegister ? (chord.bass ?? root) : root;
  const fifth = toPitchClass(root + PERFECT_FIFTH_SEMITONES);
  const chordTones = getChordPitchClasses(chord);
  const optionalFifth =
    chordTones.length > TRIAD_SIZE && chordTones.includes(fifth) ? fifth : null;
  const essentialTones = selectEssentialTones(chordTones, optionalFifth);
  const isPowerChord = chord.type === '5';
  const courseCount = courses.length;
  const minCourseCount = Math.min(TRIAD_SIZE, chordTones.length, courseCount);
  const maxCourseCount = Math.min(
    isPowerChord ? MAX_POWER_CHORD_COURSES : MAX_STRUMMED_COURSES,
    courseCount,
  );
  return {
    fretOptions: courses.map(course =>
      listFretOptions(course, { ...chord, bass }, chordTones),
    ),
    isEssential: PITCH_CLASSES.map(tone => essentialTones.includes(tone)),
    maxTonesPerCourse: Math.max(...courses.map(countDistinctTones)),
    optionalFifth,
    bassCosts: hasBassRegister
      ? listBassCosts(bass, fifth, bass === root && !isPowerChord)
      : PITCH_CLASSES.map(() => 0),
    minCourseCount,
    courseRanges: listCourseRanges(minCourseCount, {
      courseCount,
      maxCourseCount,
      hasBassRegister,
      isPowerChord,
    }),
  };
}
