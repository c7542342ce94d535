import {
  BUILT_IN_TUNINGS,
  STANDARD_TUNING,
} from '../../../theory/builtInTunings';
import { getCourseMidis, getCourses } from '../../../theory/courses';
import { isValidNote } from '../../../theory/notes';
import { getBuiltInTuning } from '../../support/tunings';

test('the default tuning is E standard', () => {
  expect(STANDARD_TUNING.notes.join(' ')).toBe('E2 A2 D3 G3 B3 E4');
});

test('the table has at least 40 tunings with unique ids', () => {
  const ids = new Set(BUILT_IN_TUNINGS.map(tuning => tuning.id));
  expect(ids.size).toBe(BUILT_IN_TUNINGS.length);
  expect(ids.size).toBeGreaterThanOrEqual(40);
});

test('the table covers exactly the string counts 4 to 12', () => {
  const stringCounts = BUILT_IN_TUNINGS.map(tuning => tuning.notes.length);
  expect(new Set(stringCounts)).toEqual(
    new Set([4, 5, 6, 7, 8, 9, 10, 11, 12]),
  );
});

test('every note in the table is valid', () => {
  const notes = BUILT_IN_TUNINGS.flatMap(tuning => tuning.notes);
  expect(notes.filter(note => !isValidNote(note))).toEqual([]);
});

test('every built-in course is a single string, a unison or an octave', () => {
  const intervals = BUILT_IN_TUNINGS.flatMap(getCourses).map(
    course => course[0].openMidi - course[course.length - 1].openMidi,
  );
  expect(new Set(intervals)).toEqual(new Set([0, 12]));
});

test('an odd count of paired strings leaves the bass course single', () => {
  const notes = ['C2', 'F2', 'F2', 'A2', 'A2'];
  const courses = getCourses({
    ...STANDARD_TUNING,
    notes,
    hasPairedCourses: true,
  });
  expect(courses.map(course => course.length)).toEqual([1, 2, 2]);
});

test('a short string counts semitones from its start fret', () => {
  const [drone] = getCourses(getBuiltInTuning('5-string banjo', 'Open G'));
  expect([0, 7].flatMap(fret => getCourseMidis(drone, fret))).toEqual([67, 69]);
});
