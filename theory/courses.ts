import { noteToMidi } from './notes';
import { getStartFret, type TuningLayout } from './tuning';

export const MAX_FRET = 15;

const C3_MIDI = 48;

interface CourseString {
  openMidi: number;
  /** 0, except on a short string. */
  nutFret: number;
}

/** The strings that one fingertip stops together: one, or two when paired. */
export type Course = CourseString[];

export interface NeckNote {
  courseIndex: number;
  /** 0 is the open course, also on a short string. */
  fret: number;
  midi: number;
  /** 1 to 4, or 0 for an open course; absent when no fingering applies. */
  finger?: number;
}

export function getCourses(tuning: TuningLayout): Course[] {
  const { notes, hasPairedCourses } = tuning;
  const courses: Course[] = [];
  notes.forEach((note, stringIndex) => {
    const isPairStart = (notes.length - stringIndex) % 2 === 0;
    if (!hasPairedCourses || isPairStart || stringIndex === 0) {
      courses.push([]);
    }
    courses[courses.length - 1].push({
      openMidi: noteToMidi(note),
      nutFret: getStartFret(tuning, stringIndex),
    });
  });
  return courses;
}

export function getNutFret(course: Course): number {
  return Math.max(...course.map(string => string.nutFret));
}

export function hasFret(course: Course, fret: number): boolean {
  return fret === 0 || fret > getNutFret(course);
}

/** One MIDI number per string of the course. */
export function getCourseMidis(course: Course, fret: number): number[] {
  return course.map(({ openMidi, nutFret }) =>
    fret === 0 ? openMidi : openMidi + fret - nutFret,
  );
}

export function getLowestMidi(course: Course, fret: number): number {
  return Math.min(...getCourseMidis(course, fret));
}

/** False for small, high instruments such as the ukulele and the mandolin. */
export function hasBassCourse(courses: Course[]): boolean {
  return courses.some(course => getLowestMidi(course, 0) < C3_MIDI);
}
